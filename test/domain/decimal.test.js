import {parseDecimal} from '../../src/domain/decimal.js';

it.each([
  ['24.6', 24.6],
  ['24,6', 24.6],
  [' 24,60\u00A0', 24.6],
  ['２４．６', 24.6],
  ['\u3000２４，６', 24.6],
  [',5', 0.5],
  ['25.', 25],
  ['0', 0],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each([
  '',
  ' ',
  '.',
  '1,200',
  '1.200',
  '1 200',
  '1.2.3',
  '1,200.5',
  '25 Nm',
  '-5',
  '1e2',
  '0x10',
  '2²',
  'Infinity',
  '9'.repeat(400),
])('rejects %j', text => {
  expect(parseDecimal(text)).toBeNull();
});
