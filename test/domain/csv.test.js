import {formatCsvRows} from '../../src/domain/csv.js';

it.each([
  ['.', '24.6,-1.5,OK,\r\n'],
  [',', '24,6;-1,5;OK;\r\n'],
])('keeps numbers numeric with the decimal mark "%s"', (decimalMark, expected) => {
  expect(formatCsvRows([[24.6, -1.5, 'OK', null]], decimalMark)).toBe(expected);
});

it.each(['=1+1', '+1', '-1+2', '@SUM(A1)'])('prefixes the text %s with an apostrophe', text => {
  expect(formatCsvRows([[text]], '.')).toBe(`'${text}\r\n`);
});

it("quotes text that holds another locale's delimiter", () => {
  expect(formatCsvRows([['a;=1+1']], '.')).toBe('"a;=1+1"\r\n');
});

it('replaces a lone surrogate and keeps a pair', () => {
  expect(formatCsvRows([['\uD83D 🔩']], '.')).toBe('\uFFFD 🔩\r\n');
});
