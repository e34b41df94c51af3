import {roundToDecimals} from '../../src/domain/decimal.js';
import {getFinalStep} from '../../src/domain/pset.js';

const getTypicalMonitoredValue = pset => {
  const {type, monitorWindow} = getFinalStep(pset);
  if (monitorWindow) {
    return (monitorWindow.min + monitorWindow.max) / 2;
  }
  const snugTorque = pset.steps.findLast(step => step.type === 'torque')?.target ?? 10;
  return type === 'torque' ? 120 : snugTorque * 1.6;
};

/** Returns a result with `status` that scatters around the final step of `pset`. */
export const simulateRundown = (pset, status, random) => {
  const {type, target, min, max} = getFinalStep(pset);
  const tolerance = Math.max(max - min, target / 100);
  const isHigh = random.getUniform() < 0.4;
  const excess = tolerance * (0.05 + random.getUniform() / 5);
  const okValue = Math.min(Math.max(random.getNormal(target, tolerance / 12), min), max);
  const nokValue = isHigh ? max + excess : Math.max(min - excess, 0);
  const controlledValue = status === 'OK' ? okValue : nokValue;
  const monitoredValue = getTypicalMonitoredValue(pset) * random.getNormal(1, 0.03);
  return {
    torque: roundToDecimals(type === 'torque' ? controlledValue : monitoredValue, 2),
    angle: roundToDecimals(type === 'angle' ? controlledValue : monitoredValue, 1),
    status,
    nokReason: status === 'OK' ? null : `${type}${isHigh ? 'High' : 'Low'}`,
  };
};
