import {createInstance} from 'i18next';

import deCatalogue from './errorCatalogue/de.json';
import enCatalogue from './errorCatalogue/en.json';
import esCatalogue from './errorCatalogue/es.json';
import frCatalogue from './errorCatalogue/fr.json';
import itCatalogue from './errorCatalogue/it.json';
import jaCatalogue from './errorCatalogue/ja.json';
import ptCatalogue from './errorCatalogue/pt.json';
import zhCatalogue from './errorCatalogue/zh.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import ja from './locales/ja.json';
import pt from './locales/pt.json';
import zh from './locales/zh.json';

const resources = {
  en: {translation: en, errorCatalogue: enCatalogue},
  de: {translation: de, errorCatalogue: deCatalogue},
  es: {translation: es, errorCatalogue: esCatalogue},
  fr: {translation: fr, errorCatalogue: frCatalogue},
  it: {translation: it, errorCatalogue: itCatalogue},
  pt: {translation: pt, errorCatalogue: ptCatalogue},
  zh: {translation: zh, errorCatalogue: zhCatalogue},
  ja: {translation: ja, errorCatalogue: jaCatalogue},
};

/** Each name is in its own language, so that a user can find theirs from any other. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pt: 'Português (Brasil)',
  zh: '简体中文',
  ja: '日本語',
};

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
