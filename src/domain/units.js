import {roundToDecimals} from './decimal.js';

const NM_PER_UNIT = {Nm: 1, ftLb: 1.35582, inLb: 0.112985};
const DISPLAY_RESOLUTION = 0.01;

export const QUANTITIES = ['torque', 'angle', 'speed'];
export const TORQUE_UNITS = Object.keys(NM_PER_UNIT);
export const UNIT_SYMBOLS = {Nm: 'Nm', ftLb: 'ft·lb', inLb: 'in·lb'};

/** Rounds `torqueNm` to the 0.001 Nm at which torque is transmitted and compared. */
export const roundTorque = torqueNm => roundToDecimals(torqueNm, 3);

export const convertToNm = (value, units) => roundTorque(value * NM_PER_UNIT[units]);

export const convertFromNm = (torqueNm, units) => torqueNm / NM_PER_UNIT[units];

/**
 * Converts the Nm range `min` to `max` to `units` with 2 decimals. Both limits are rounded inward,
 * so that each is inside the range when typed.
 */
export const convertRangeFromNm = ({min, max}, units) => {
  const nearestMin = roundToDecimals(convertFromNm(min, units), 2);
  const nearestMax = roundToDecimals(convertFromNm(max, units), 2);
  return {
    min: convertToNm(nearestMin, units) < min ? nearestMin + DISPLAY_RESOLUTION : nearestMin,
    max: convertToNm(nearestMax, units) > max ? nearestMax - DISPLAY_RESOLUTION : nearestMax,
  };
};
