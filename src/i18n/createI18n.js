import {createInstance} from 'i18next';

import deCatalogue from './errorCatalogue/de.json';
import enCatalogue from './errorCatalogue/en.json';
import de from './locales/de.json';
import en from './locales/en.json';

const resources = {
  en: {translation: en, errorCatalogue: enCatalogue},
  de: {translation: de, errorCatalogue: deCatalogue},
};

/** Increase this when a code is added to the catalogue or changes its meaning. */
export const ERROR_CATALOGUE_VERSION = '1.0';

/** Each name is in its own language, so that a user can find theirs from any other. */
export const LANGUAGE_NAMES = {en: 'English', de: 'Deutsch'};

export const createI18n = language => {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders no HTML.
    interpolation: {escapeValue: false},
  });
  return i18n;
};
