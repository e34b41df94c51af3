import {ERROR_CATALOGUE_VERSION, appSettingsSchema} from '../domain/appSettings.js';

const STORAGE_KEY = 'appSettings';
const FORMAT_VERSION = 1;

/** Unreadable settings give the defaults, so that the app always starts. */
export const readAppSettings = async keyValueStore => {
  try {
    return appSettingsSchema.parse(JSON.parse(await keyValueStore.getItem(STORAGE_KEY)) ?? {});
  } catch {
    return appSettingsSchema.parse({});
  }
};

export const writeAppSettings = (keyValueStore, appSettings) =>
  keyValueStore.setItem(
    STORAGE_KEY,
    JSON.stringify({
      formatVersion: FORMAT_VERSION,
      catalogueVersion: ERROR_CATALOGUE_VERSION,
      ...appSettings,
    }),
  );
