import {z} from 'zod';

export const settingValueSchema = z.union([z.string(), z.number(), z.boolean()]);

// A clone must never copy these, even when a file lists them among its settings.
const TOOL_SPECIFIC_KEYS = new Set([
  'serial',
  'calibrationFactor',
  'calibrationDate',
  'totalCycles',
  'currentTimestamp',
  'utcOffsetMinutes',
  'ssid',
  'password',
]);

export const toolSettingsSchema = z
  .record(z.string(), settingValueSchema)
  .transform(toolSettings =>
    Object.fromEntries(
      Object.entries(toolSettings).filter(([key]) => !TOOL_SPECIFIC_KEYS.has(key)),
    ),
  );

export const BOOLEAN_SETTING_KEYS = ['buzzerEnabled', 'reverseEnabled'];
export const INTEGER_SETTING_KEYS = ['headlightSeconds', 'sleepTimeoutMinutes'];

const isSettingValid = (key, value) => {
  if (BOOLEAN_SETTING_KEYS.includes(key)) {
    return typeof value === 'boolean';
  }
  return !INTEGER_SETTING_KEYS.includes(key) || (Number.isInteger(value) && value >= 0);
};

/** Returns the first key of `toolSettings` whose value has the wrong type, or undefined. */
export const findInvalidSettingKey = toolSettings =>
  Object.keys(toolSettings).find(key => !isSettingValid(key, toolSettings[key]));
