import {createInstance} from 'i18next';

import de from './locales/de.json';
import en from './locales/en.json';

const resources = {
  en: {translation: en},
  de: {translation: de},
};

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
