import {roundToDecimals} from '../domain/decimal.js';
import {UNIT_SYMBOLS, convertFromNm} from '../domain/units.js';

export const MISSING_VALUE = '—';

const KIB = 1024;
const DURATION_UNITS = [
  {unit: 'days', unitSeconds: 86_400},
  {unit: 'hours', unitSeconds: 3600},
  {unit: 'minutes', unitSeconds: 60},
];

/** Joins the parts of a one-line summary, leaving out empty ones. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Returns a tool's `{title, subtitle}`. A `stationLabel` moves `serial` into the subtitle. */
export const describeTool = ({serial, model, stationLabel}) => ({
  title: stationLabel || serial,
  subtitle: joinDetails(stationLabel && serial, model),
});

export const getDecimalMark = locale =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';

/** Creates the formatters of numbers and times. `units` is the default torque unit. */
export const createValueFormatters = ({t, locale, units}) => {
  const countFormat = new Intl.NumberFormat(locale);
  const decimalMark = getDecimalMark(locale);

  // Measurements have no digit grouping, so that a displayed value can be typed as it stands.
  const formatFixed = (value, decimalCount) =>
    roundToDecimals(value, decimalCount).toFixed(decimalCount).replace('.', decimalMark);
  const formatNumber = (value, maxDecimalCount = 2) =>
    String(roundToDecimals(value, maxDecimalCount)).replace('.', decimalMark);

  const getUnitSymbol = (quantity, torqueUnits = units) => {
    if (quantity === 'torque') {
      return UNIT_SYMBOLS[torqueUnits];
    }
    return quantity === 'speed' ? t('common.rpm') : '°';
  };

  const formatMagnitude = (value, quantity, {torqueUnits = units, decimalCount = 2} = {}) =>
    quantity === 'torque'
      ? formatFixed(convertFromNm(value, torqueUnits), decimalCount)
      : formatNumber(value, decimalCount);

  const getUnitSuffix = (quantity, torqueUnits) =>
    (quantity === 'angle' ? '' : '\u00A0') + getUnitSymbol(quantity, torqueUnits);

  /** Formats a torque in Nm, an angle or a speed with its unit. */
  const formatQuantity = (value, quantity, options = {}) =>
    formatMagnitude(value, quantity, options) + getUnitSuffix(quantity, options.torqueUnits);

  const createTimeFormatter = options => {
    const dateTimeFormat = new Intl.DateTimeFormat(locale, options);
    return time => dateTimeFormat.format(new Date(time));
  };
  const dateOptions = {year: 'numeric', month: 'short', day: 'numeric'};
  const timeOptions = {hour: 'numeric', minute: '2-digit'};

  const formatDuration = seconds => {
    const {unit = 'seconds', unitSeconds = 1} =
      DURATION_UNITS.find(entry => seconds >= entry.unitSeconds) ?? {};
    return t(`duration.${unit}`, {value: Math.floor(seconds / unitSeconds)});
  };

  return {
    units,
    formatFixed,
    formatNumber,
    getUnitSymbol,
    getUnitSuffix,
    formatMagnitude,
    formatQuantity,
    formatCount: count => countFormat.format(count),
    formatPercent: (percent, decimalCount = 0) =>
      t('common.percent', {value: formatFixed(percent, decimalCount)}),
    formatFileSize: sizeBytes =>
      sizeBytes < KIB * KIB
        ? `${formatNumber(sizeBytes / KIB, 1)}\u00A0KiB`
        : `${formatNumber(sizeBytes / KIB / KIB, 1)}\u00A0MiB`,
    formatFactor: calibrationFactor => formatFixed(calibrationFactor, 4),
    // A `time` is milliseconds or an ISO date-time. A date is YYYY-MM-DD, which parses as UTC.
    formatDateTime: createTimeFormatter({...dateOptions, ...timeOptions}),
    formatTime: createTimeFormatter({...timeOptions, second: '2-digit'}),
    formatDate: createTimeFormatter({...dateOptions, timeZone: 'UTC'}),
    formatDayAndMonth: createTimeFormatter({month: 'numeric', day: 'numeric', timeZone: 'UTC'}),
    formatDuration,
    formatAge: ageMs =>
      ageMs < 5000
        ? t('common.justNow')
        : t('common.ago', {duration: formatDuration(ageMs / 1000)}),
  };
};
