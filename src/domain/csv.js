import Papa from 'papaparse';

export const BYTE_ORDER_MARK = '\uFEFF';

const LINE_END = '\r\n';
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;
// With the u flag this matches only a surrogate that has no partner, which UTF-8 cannot encode.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

// Papa's escapeFormulae would also escape negative numbers, which are strings by then.
const formatCell = (cell, decimalMark) => {
  if (typeof cell === 'number') {
    return String(cell).replace('.', decimalMark);
  }
  const text = (cell ?? '').replace(LONE_SURROGATE_PATTERN, '\uFFFD');
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
};

/** Formats `rows` of numbers, text and null for a spreadsheet whose locale has `decimalMark`. */
export const formatCsvRows = (rows, decimalMark) =>
  Papa.unparse(
    rows.map(cells => cells.map(cell => formatCell(cell, decimalMark))),
    {
      delimiter: decimalMark === ',' ? ';' : ',',
      newline: LINE_END,
      // A spreadsheet that splits on another delimiter must not find a formula after it.
      quotes: text => /[,;\t]\D/.test(text),
    },
  ) + LINE_END;
