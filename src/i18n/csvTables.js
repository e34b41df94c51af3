/* Each function returns the translated columns of one CSV export; see docs/file-formats.md. */
import {computeRatio} from '../domain/calibration.js';
import {formatIsoTimeWithOffset} from '../domain/dates.js';
import {roundToDecimals} from '../domain/decimal.js';
import {convertFromNm} from '../domain/units.js';

// 4 decimals keep the 0.001 Nm resolution in every unit.
const convertTorque = (torqueNm, units) =>
  torqueNm === null ? null : roundToDecimals(convertFromNm(torqueNm, units), 4);

const convertIsoTime = time => time && formatIsoTimeWithOffset(Date.parse(time));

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

export const createCalibrationTable = ({t, units, decimalMark, getUnitSymbol}, serial) => ({
  nameParts: [serial, 'calibration'],
  decimalMark,
  header: [
    t('toolInfo.serial'),
    t('toolInfo.model'),
    t('csv.time'),
    t('csv.status'),
    t('calibration.transducerSerial'),
    t('csv.slot'),
    t('fields.name'),
    t('csv.seq'),
    `${t('calibration.sources.tool')} (${getUnitSymbol('torque')})`,
    `${t('calibration.sources.reference')} (${getUnitSymbol('torque')})`,
    t('calibration.ratio'),
    t('calibration.oldFactor'),
    t('calibration.newFactor'),
  ],
  getRows: run =>
    run.readings.map((reading, index) => [
      serial,
      run.toolModel,
      convertIsoTime(run.date),
      t(`calibration.states.${run.state}`),
      run.transducerSerial,
      run.slot,
      run.pset.name,
      index + 1,
      convertTorque(reading.tool, units),
      convertTorque(reading.reference, units),
      computeRatio(reading) && roundToDecimals(computeRatio(reading), 6),
      run.oldFactor,
      run.newFactor,
    ]),
});
