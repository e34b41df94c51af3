import {resolveLocale} from '../../src/domain/appSettings.js';

it.each([
  [null, 'de-CH', {language: 'de', locale: 'de-CH', csvLocale: 'de-CH'}],
  ['de', 'en-US', {language: 'de', locale: 'de', csvLocale: 'de'}],
  [null, 'pl-PL', {language: 'en', locale: 'en', csvLocale: 'pl-PL'}],
])('resolves the choice %s on a %s phone to %j', (chosenLanguage, languageTag, expected) => {
  expect(resolveLocale(chosenLanguage, [languageTag])).toEqual(expected);
});
