/* Each function returns the translated columns of one CSV export; see docs/file-formats.md. */
import {joinDetails} from './valueFormatters.js';
import {computeRatio} from '../domain/calibration.js';
import {formatIsoTimeWithOffset} from '../domain/dates.js';
import {roundToDecimals} from '../domain/decimal.js';
import {diffPsets} from '../domain/diff.js';
import {hasUnfinishedWrite} from '../domain/rollout.js';
import {QUANTITIES, convertFromNm} from '../domain/units.js';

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
    t('common.status'),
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
    decimalMark: formatters.csvDecimalMark,
    header: [formatters.t('toolInfo.serial'), ...header],
    getRows: logRow => [[toolSerial, ...convertRow(logRow)]],
  };
};

export const createCalibrationTable = ({t, units, csvDecimalMark, getUnitSymbol}, serial) => ({
  nameParts: [serial, 'calibration'],
  decimalMark: csvDecimalMark,
  header: [
    t('toolInfo.serial'),
    t('toolInfo.model'),
    t('csv.time'),
    t('common.status'),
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

/** Returns the value and the unit of a field of diffPsets. */
const convertField = ({units, formatField, getUnitSymbol}, field) => {
  if (field === null) {
    return [null, null];
  }
  const {kind, value} = field;
  return QUANTITIES.includes(kind)
    ? [kind === 'torque' ? convertTorque(value, units) : value, getUnitSymbol(kind)]
    : [formatField(field), null];
};

const listChangeRows = (formatters, entry) => {
  const {formatFieldPath, describeValueChanges} = formatters;
  const fieldRows = entry.slotChanges.flatMap(({slot, oldPset, newPset}) =>
    diffPsets(oldPset, newPset).map(({path, oldField, newField}) => [
      slot,
      formatFieldPath(path),
      ...convertField(formatters, oldField),
      ...convertField(formatters, newField),
    ]),
  );
  const convertValue = value =>
    typeof value === 'number' ? value : formatters.formatSettingValue(value);
  const valueRows = describeValueChanges(entry).map(({label, oldValue, newValue}) => [
    null,
    label,
    convertValue(oldValue),
    null,
    convertValue(newValue),
    null,
  ]);
  return [...fieldRows, ...valueRows];
};

export const createHistoryTable = (formatters, serial) => {
  const {t, csvDecimalMark, formatOption} = formatters;
  const changeHeader = [
    t('csv.slot'),
    t('csv.field'),
    t('csv.oldValue'),
    t('csv.oldUnit'),
    t('csv.newValue'),
    t('csv.newUnit'),
  ];
  return {
    nameParts: [serial, 'history'],
    decimalMark: csvDecimalMark,
    header: [
      t('toolInfo.serial'),
      t('csv.time'),
      t('csv.since'),
      t('fields.type'),
      t('csv.source'),
      ...changeHeader,
    ],
    getRows: entry => {
      const entryCells = [
        serial,
        convertIsoTime(entry.recordedAt),
        convertIsoTime(entry.since),
        joinDetails(
          formatOption('historyType', entry.type),
          entry.isIncomplete && t('lock.unfinished'),
        ),
        entry.sourceName,
      ];
      const changeRows = listChangeRows(formatters, entry);
      return (changeRows.length > 0 ? changeRows : [changeHeader.map(() => null)]).map(cells => [
        ...entryCells,
        ...cells,
      ]);
    },
  };
};

export const createRolloutTable = ({t, csvDecimalMark}, {sourceName}, recordsBySerial) => ({
  nameParts: [sourceName, 'rollout'],
  decimalMark: csvDecimalMark,
  header: [
    t('toolInfo.serial'),
    t('knownTools.stationLabel'),
    t('csv.outcome'),
    t('csv.changedSlotCount'),
    t('csv.differingSlots'),
    t('csv.verifiedAt'),
    t('library.types.virtual'),
  ],
  getRows: entry => {
    const {serial, status, plan, verifiedAt} = entry;
    const slotNames = plan?.slotChanges.map(({slot}) => t('psets.slot', {slot})) ?? [];
    const changedCount = status === 'programmed' ? slotNames.length : 0;
    return [
      [
        serial,
        recordsBySerial[serial]?.stationLabel,
        joinDetails(
          t(`rollout.statuses.${status}`),
          hasUnfinishedWrite(entry) && t('lock.unfinished'),
        ),
        // After an interrupted write the count is unknown.
        hasUnfinishedWrite(entry) ? null : changedCount,
        joinDetails(...slotNames),
        convertIsoTime(verifiedAt),
        sourceName,
      ],
    ];
  },
});
