export const LOG_KINDS = ['results', 'events'];

export const parseResultRow = ([seq, timestamp, slot, torque, angle, status, nokReason]) => ({
  seq,
  timestamp,
  slot,
  torque,
  angle,
  status,
  nokReason,
});

export const parseEventRow = ([seq, timestamp, code, severity]) => ({
  seq,
  timestamp,
  code,
  severity,
});
