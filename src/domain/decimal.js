const DECIMAL_PATTERN = /^(\d{1,12}([.,]\d{0,2})?|[.,]\d{1,2})$/;
const FULL_WIDTH_PATTERN = /[０-９，．]/g;

/**
 * Returns the unsigned number in `text`, or null. The decimal mark is a comma or a period. At most
 * 2 decimals are accepted, so that "1,200" and "1.200" are never read as 1.2.
 */
export const parseDecimal = text => {
  // NFKC on the whole text would also turn "2²" into "22".
  const asciiText = text.trim().replace(FULL_WIDTH_PATTERN, match => match.normalize('NFKC'));
  return DECIMAL_PATTERN.test(asciiText) ? Number(asciiText.replace(',', '.')) : null;
};

export const roundToDecimals = (value, decimalCount) => {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
};
