import {LANGUAGES} from '../../src/domain/appSettings.js';
import {createI18n} from '../../src/i18n/createI18n.js';
import {createFormatters} from '../../src/i18n/formatters.js';
import {readAppSource} from '../support/appSource.js';

const SOURCE = readAppSource();
// Only the tool sends these values, so the source does not name them.
const TOOL_ONLY_KEY_PATTERN =
  /^(options\.nokReason\.|errors\.(BUSY|INVALID|EMPTY_SLOT|UNSUPPORTED|LOW_BATTERY|NO_UPLOAD)$)/;
const UNDISPLAYED_ERROR_CODES = ['CANCELLED'];

const flattenStrings = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );

const getPlaceholdersByKey = (language, namespace) =>
  Object.fromEntries(
    flattenStrings(createI18n(language).getResourceBundle(language, namespace)).map(
      ([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()],
    ),
  );

const KEYS = Object.keys(getPlaceholdersByKey('en', 'translation')).map(key =>
  key.replace(/_(one|other)$/, ''),
);
const findInSource = pattern => [...SOURCE.matchAll(pattern)].map(match => match[1]);

// Each template such as t(`issues.${code}`) becomes a pattern that captures its variable parts.
const TEMPLATE_PATTERNS = [...findInSource(/`([a-zA-Z.]+\.\$\{[^`]*)`/g), 'options.${key}'].map(
  template => new RegExp(`^${template.replace(/\$\{.*?\}/g, '(.+)')}$`),
);

const isKeyUsed = key =>
  SOURCE.includes(`'${key}'`) ||
  TOOL_ONLY_KEY_PATTERN.test(key) ||
  TEMPLATE_PATTERNS.some(pattern =>
    key
      .match(pattern)?.[1]
      .split('.')
      .every(word => new RegExp(`\\b${word}\\b`).test(SOURCE)),
  );

describe.each(LANGUAGES.filter(language => language !== 'en'))('%s', language => {
  it.each(['translation', 'errorCatalogue'])(
    'has the keys and placeholders of the English %s',
    namespace => {
      expect(getPlaceholdersByKey(language, namespace)).toEqual(
        getPlaceholdersByKey('en', namespace),
      );
    },
  );
});

it('has every key that the source names', () => {
  expect(findInSource(/\bt\(\s*'(\w+\.[\w.]+)'/g).filter(key => !KEYS.includes(key))).toEqual([]);
});

it('has a message for every error code that the source throws', () => {
  const codes = findInSource(/new AppError\(\s*'(\w+)'/g).filter(
    code => !UNDISPLAYED_ERROR_CODES.includes(code),
  );

  expect(codes.filter(code => !KEYS.includes(`errors.${code}`))).toEqual([]);
});

it('has no unused key', () => {
  expect(KEYS.filter(key => !isKeyUsed(key))).toEqual([]);
});

it('falls back to the English description when a catalogue lacks the code', () => {
  const i18n = createI18n('de').cloneInstance({forkResourceStore: true, initAsync: false});
  i18n.removeResourceBundle('de', 'errorCatalogue');

  expect(
    createFormatters({t: i18n.t, locale: 'de', units: 'Nm'}).describeErrorCode(202).description,
  ).toBe('Motor stalled');
});

it.each([
  ['en', 'en-US', '1234.50\u00A0Nm', '250,000', 'Jan 5, 2027'],
  ['de', 'de-DE', '1234,50\u00A0Nm', '250.000', '5. Jan. 2027'],
  ['ja', 'ja-JP', '1234.50\u00A0Nm', '250,000', '2027年1月5日'],
])('formats numbers and dates in %s for %s', (language, locale, ...expectedTexts) => {
  const {formatQuantity, formatCount, formatDate} = createFormatters({
    t: createI18n(language).t,
    locale,
    units: 'Nm',
  });

  expect([
    formatQuantity(1234.5, 'torque'),
    formatCount(250_000),
    formatDate('2027-01-05'),
  ]).toEqual(expectedTexts);
});
