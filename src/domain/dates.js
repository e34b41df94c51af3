import {z} from 'zod';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

/** Unix seconds up to the end of the year 9999. */
export const timestampSchema = z.number().min(0).max(253_402_300_799);

export const getUnixSeconds = () => Math.floor(Date.now() / 1000);

export const getIsoDateTime = () => new Date().toISOString();

export const getUtcOffsetMinutes = (timeMs = Date.now()) =>
  0 - new Date(timeMs).getTimezoneOffset();

const formatShiftedTime = (timeMs, utcOffsetMinutes) =>
  new Date(timeMs + utcOffsetMinutes * MS_PER_MINUTE).toISOString();

/** Returns the YYYY-MM-DD date of `timeMs`, by default in the phone's time zone. */
export const formatIsoDate = (timeMs, utcOffsetMinutes = getUtcOffsetMinutes(timeMs)) =>
  formatShiftedTime(timeMs, utcOffsetMinutes).slice(0, 10);

const padTwoDigits = value => String(value).padStart(2, '0');

/** Returns `timeMs` in the phone's time zone, as in 2027-01-05T09:00:00+01:00. */
export const formatIsoTimeWithOffset = timeMs => {
  const utcOffsetMinutes = getUtcOffsetMinutes(timeMs);
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const hours = padTwoDigits(Math.floor(Math.abs(utcOffsetMinutes) / 60));
  const minutes = padTwoDigits(Math.abs(utcOffsetMinutes) % 60);
  return `${formatShiftedTime(timeMs, utcOffsetMinutes).slice(0, 19)}${sign}${hours}:${minutes}`;
};

export const addDays = (isoDate, dayCount) =>
  formatIsoDate(Date.parse(isoDate) + dayCount * MS_PER_DAY, 0);

/** Adds `monthCount` to `isoDate`; a day that the resulting month lacks becomes its last day. */
export const addMonths = (isoDate, monthCount) => {
  const [year, month, day] = isoDate.split('-').map(Number);
  const sameDayMs = Date.UTC(year, month - 1 + monthCount, day);
  const lastDayMs = Date.UTC(year, month + monthCount, 0);
  return formatIsoDate(Math.min(sameDayMs, lastDayMs), 0);
};

/** Returns a copy of `items` in descending order of the ISO date-time `getTime(item)`. */
export const sortNewestFirst = (items, getTime) =>
  items
    .map(item => ({item, timeMs: Date.parse(getTime(item))}))
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({item}) => item);
