import {z} from 'zod';

import {TORQUE_UNITS} from './units.js';

export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pt', 'zh', 'ja'];
/** Increase this when a code is added to the error catalogue or changes its meaning. */
export const ERROR_CATALOGUE_VERSION = '1.0';
export const CALIBRATION_INTERVAL_SCHEMAS = {
  calibrationIntervalMonths: z.int().min(1).max(120),
  calibrationIntervalCycles: z.int().min(1000).max(10_000_000),
};

/** A missing or invalid setting takes its default. A `language` of null follows the device. */
export const appSettingsSchema = z.object({
  language: z.enum(LANGUAGES).nullable().catch(null),
  units: z.enum(TORQUE_UNITS).catch('Nm'),
  calibrationIntervalMonths: CALIBRATION_INTERVAL_SCHEMAS.calibrationIntervalMonths.catch(12),
  calibrationIntervalCycles: CALIBRATION_INTERVAL_SCHEMAS.calibrationIntervalCycles.catch(250_000),
});

const getLanguageCode = languageTag => languageTag.split('-')[0];

/**
 * Returns the UI `language`, and the `locale` for numbers and dates: the device's regional variant
 * of that language where it has one. `csvLocale` is the device's own when the app lacks its
 * language, since the user's spreadsheet does not.
 */
export const resolveLocale = (chosenLanguage, deviceLanguageTags) => {
  const deviceLanguage = deviceLanguageTags
    .map(getLanguageCode)
    .find(code => LANGUAGES.includes(code));
  const language = chosenLanguage ?? deviceLanguage ?? 'en';
  const locale = deviceLanguageTags.find(tag => getLanguageCode(tag) === language) ?? language;
  const [firstTag = locale] = deviceLanguageTags;
  return {
    language,
    locale,
    csvLocale: LANGUAGES.includes(getLanguageCode(firstTag)) ? locale : firstTag,
  };
};
