import {z} from 'zod';

import {LOG_KINDS} from './logRows.js';

export const logFileSchema = z.object({
  id: z.uuid(),
  toolSerial: z.string(),
  kind: z.enum(LOG_KINDS),
  from: z.iso.datetime(),
  to: z.iso.datetime(),
  rowCount: z.int(),
  path: z.string(),
  pageCount: z.int(),
  nextSeq: z.int(),
  gaps: z.array(z.object({fromSeq: z.int(), rowCount: z.int(), after: z.iso.datetime()})),
});

const convertTimestamp = timestamp => new Date(timestamp * 1000).toISOString();

/** Advances `logFile` to `seq`, and records the rows before it, which the tool lost, as a gap. */
export const skipToSeq = (logFile, seq) => {
  if (seq <= logFile.nextSeq) {
    return logFile;
  }
  const gap = {fromSeq: logFile.nextSeq, rowCount: seq - logFile.nextSeq, after: logFile.to};
  return {...logFile, nextSeq: seq, gaps: [...logFile.gaps, gap]};
};

/** Returns a log file without rows that starts at `firstRow`. */
export const createLogFile = (fields, [seq, timestamp]) => ({
  ...fields,
  from: convertTimestamp(timestamp),
  to: convertTimestamp(timestamp),
  rowCount: 0,
  pageCount: 0,
  nextSeq: seq,
  gaps: [],
});

/** Returns `logFile` with one more page of `rows`, which are in ascending seq. */
export const addLogPage = (logFile, rows) => {
  let advancedFile = {...logFile};
  for (const [seq] of rows) {
    advancedFile = skipToSeq(advancedFile, seq);
    advancedFile.nextSeq = seq + 1;
  }
  // The tool's clock can be set back, so the first and last rows need not bound the range.
  const timestamps = rows.map(([, timestamp]) => timestamp);
  return {
    ...advancedFile,
    from: convertTimestamp(Math.min(Date.parse(logFile.from) / 1000, ...timestamps)),
    to: convertTimestamp(Math.max(Date.parse(logFile.to) / 1000, ...timestamps)),
    rowCount: logFile.rowCount + rows.length,
    pageCount: logFile.pageCount + 1,
  };
};
