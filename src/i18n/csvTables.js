/* Each function returns the translated columns of one CSV export; see docs/file-formats.md. */
import {formatIsoTimeWithOffset} from '../domain/dates.js';
import {roundToDecimals} from '../domain/decimal.js';
import {convertFromNm} from '../domain/units.js';

// 4 decimals keep the 0.001 Nm resolution in every unit.
const convertTorque = (torqueNm, units) =>
  torqueNm === null ? null : roundToDecimals(convertFromNm(torqueNm, units), 4);

const createResultsTable = ({t, units, formatOption, getUnitSymbol}) => ({
  header: [
    t('csv.seq'),
    t('csv.time'),
    t('csv.slot'),
    `${formatOption('stepType', 'torque')} (${getUnitSymbol('torque')})`,
    `${formatOption('stepType', 'angle')} (${getUnitSymbol('angle')})`,
    t('csv.status'),
    t('csv.nokReason'),
  ],
  convertRow: ([seq, timestamp, slot, torque, angle, status, nokReason]) => [
    seq,
    formatIsoTimeWithOffset(timestamp * 1000),
    slot,
    convertTorque(torque, units),
    angle,
    formatOption('status', status),
    nokReason && formatOption('nokReason', nokReason),
  ],
});

const createEventsTable = ({t, describeErrorCode, formatOption}) => ({
  header: [
    t('csv.seq'),
    t('csv.time'),
    t('csv.code'),
    t('errorEvents.severity'),
    t('csv.description'),
  ],
  convertRow: ([seq, timestamp, code, severity]) => [
    seq,
    formatIsoTimeWithOffset(timestamp * 1000),
    code,
    formatOption('severity', severity),
    describeErrorCode(code).description,
  ],
});

export const createLogTable = (formatters, {toolSerial, kind}) => {
  const {header, convertRow} = (kind === 'results' ? createResultsTable : createEventsTable)(
    formatters,
  );
  return {
    nameParts: [toolSerial, kind],
    decimalMark: formatters.decimalMark,
    header: [formatters.t('toolInfo.serial'), ...header],
    getRows: logRow => [[toolSerial, ...convertRow(logRow)]],
  };
};
