import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import {darkTheme, lightTheme} from '../../src/assets/theme.js';
import {readAppSource} from '../support/appSource.js';

const TONES = ['primary', 'secondary', 'success', 'error', 'warning'];

const TEXT_AND_BACKGROUND_PAIRS = [
  ['onHeader', 'header'],
  ['onHeader', 'headerAction'],
  ...['onSurface', ...TONES].flatMap(text => [
    [text, 'surface'],
    [text, 'background'],
  ]),
  ...TONES.flatMap(tone =>
    [tone, 'onSurface', 'secondary'].map(text => [text, `${tone}Container`]),
  ),
];

// WCAG 2 relative luminance.
const computeLuminance = color => {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = colors => {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('has a text contrast of at least 4.5 in the %s theme', (_name, {colors}) => {
  const failingPairs = TEXT_AND_BACKGROUND_PAIRS.filter(
    pair => computeContrast(pair.map(name => colors[name])) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});

it('names only icons that the font has', () => {
  const iconExpressions = readAppSource().match(
    /\bicon(=".*?"|=\{.*?\}|: [^,]*)|_ICONS = \{[^}]*/g,
  );
  const iconNames = iconExpressions.flatMap(
    expression => expression.match(/(?<=['"])[a-z][a-z\d-]+(?=['"])/g) ?? [],
  );

  expect(iconNames).toContain('bookshelf');
  expect(iconNames.filter(name => !Object.hasOwn(glyphs, name))).toEqual([]);
});
