import {MISSING_VALUE, joinDetails} from './valueFormatters.js';
import {getVersionKey} from '../domain/firmwareFile.js';
import {getFinalStep} from '../domain/pset.js';
import {UNKNOWN_RATING, getSpeedRange, getTorqueRange} from '../domain/psetValidation.js';
import {QUANTITIES, UNIT_SYMBOLS, convertRangeFromNm} from '../domain/units.js';

/** Creates the formatters that describe Psets, validation issues and errors. */
export const createTextFormatters = (
  t,
  {units, formatFileSize, formatFixed, formatNumber, formatQuantity, getUnitSuffix},
) => {
  // Translated once, because an export looks up several labels for each of its rows.
  const optionLabels = t('options', {returnObjects: true});
  const catalogueEntries = new Map();

  /** Returns the `{description, remedy}` of an error event's `code`. */
  const describeErrorCode = code => {
    if (!catalogueEntries.has(code)) {
      const translateField = (field, defaultValue) =>
        t(`${code}.${field}`, {ns: 'errorCatalogue', defaultValue});
      catalogueEntries.set(code, {
        description: translateField('description', t('errorEvents.unknownDescription')),
        remedy: translateField('remedy', t('errorEvents.unknownRemedy')),
      });
    }
    return catalogueEntries.get(code);
  };

  /** Translates a value of the enum `group`. A value that only the tool knows is shown as sent. */
  const formatOption = (group, value) =>
    Object.hasOwn(optionLabels[group], value) ? optionLabels[group][value] : value;

  const formatFieldPath = path => {
    const [, stepIndex, key] = path.match(/^(?:steps\.(\d+)\.)?(.+)$/);
    const stepLabel = stepIndex && t('editor.step', {number: Number(stepIndex) + 1});
    return joinDetails(stepLabel, t(`fields.${key}`));
  };

  /** Formats a field of diffPsets. */
  const formatField = (field, options) => {
    if (field === null) {
      return MISSING_VALUE;
    }
    const {kind, value} = field;
    if (QUANTITIES.includes(kind)) {
      return formatQuantity(value, kind, options);
    }
    if (kind === 'units') {
      return UNIT_SYMBOLS[value] ?? value;
    }
    return ['strategy', 'stepType', 'direction'].includes(kind)
      ? formatOption(kind, value)
      : String(value);
  };

  const formatTarget = step => formatField({kind: step.type, value: step.target});

  const formatPsetSummary = pset => {
    const shownSteps =
      pset.strategy === 'torqueAngle' || pset.steps.length === 0
        ? pset.steps
        : [getFinalStep(pset)];
    return joinDetails(
      formatOption('strategy', pset.strategy),
      shownSteps.map(formatTarget).join(' + '),
    );
  };

  /** Formats both limits so that each is accepted when typed. */
  const formatRange = (range, torqueUnits) => {
    const isTorque = range.quantity === 'torque';
    // With Nm the factor is 1, so angles and speeds are only rounded inward.
    const {min, max} = convertRangeFromNm(range, isTorque ? torqueUnits : 'Nm');
    const formatLimit = limit => (isTorque ? formatFixed(limit, 2) : formatNumber(limit));
    return {
      min: formatLimit(min),
      max: formatLimit(max),
      unit: getUnitSuffix(range.quantity, torqueUnits),
    };
  };

  /** Describes an issue of validatePset. */
  const formatIssue = ({code, range}, torqueUnits = units) => {
    if (code !== 'range') {
      return t(`issues.${code}`);
    }
    return t(
      Number.isFinite(range.max) ? 'issues.range' : 'issues.atLeast',
      formatRange(range, torqueUnits),
    );
  };

  const formatRating = (rating, torqueUnits = units) => {
    const formatInterval = range => {
      const {min, max, unit} = formatRange(range, torqueUnits);
      // The word joiner prevents a line break after the dash.
      return `${min}–\u2060${max}${unit}`;
    };
    return rating === UNKNOWN_RATING
      ? t('common.unknown')
      : joinDetails(formatInterval(getTorqueRange(rating)), formatInterval(getSpeedRange(rating)));
  };

  const formatLabelled = (label, value) => t('common.labelled', {label, value});

  /** Describes an issue together with its field, and with its slot when it has one. */
  const formatLocatedIssue = (issue, torqueUnits) => {
    const slotLabel = issue.slot && t('psets.slot', {slot: issue.slot});
    return formatLabelled(
      joinDetails(slotLabel, formatFieldPath(issue.path)),
      formatIssue(issue, torqueUnits),
    );
  };

  /** Describes an error from serializeError. */
  const formatError = ({code, params: {issue, maxBytes, ...params}}) =>
    t([`errors.${code}`, 'errors.UNKNOWN_TOOL_ERROR'], {
      ...params,
      code,
      issue: issue && formatLocatedIssue(issue),
      maxSize: maxBytes && formatFileSize(maxBytes),
    });

  const formatSettingValue = value => {
    if (typeof value === 'boolean') {
      return value ? t('common.on') : t('common.off');
    }
    return typeof value === 'number' ? formatNumber(value, 6) : value;
  };

  /** Returns `{label, oldValue, newValue}` for each changed setting and info field. */
  const describeValueChanges = ({settingChanges, infoChanges}) => [
    ...settingChanges.map(change => ({...change, label: formatOption('setting', change.key)})),
    ...infoChanges.map(change => ({...change, label: t(`toolInfo.${change.key}`)})),
  ];

  const formatImageName = ({kind, version}) => `${t(`toolInfo.${getVersionKey(kind)}`)} ${version}`;

  return {
    formatImageName,
    formatSettingValue,
    describeValueChanges,
    describeErrorCode,
    formatOption,
    formatFieldPath,
    formatField,
    formatPsetSummary,
    formatIssue,
    formatRating,
    formatLabelled,
    formatLocatedIssue,
    formatError,
  };
};
