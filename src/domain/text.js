const foldText = text => text.normalize('NFKC').trim().toUpperCase();

/** Ignores letter case, surrounding spaces and full-width forms. */
export const matchesConfirmation = (typedText, requiredText) =>
  foldText(typedText) === foldText(requiredText);

/** Returns whether `name` is not blank and has at most `maxLength` code points. */
export const isValidName = (name, maxLength) => name.trim() !== '' && [...name].length <= maxLength;

export const removeAccents = text => text.normalize('NFD').replace(/[\u0300-\u036F]/g, '');

/** Returns the `items` whose `getText(item)` contains `query`, ignoring case and accents. */
export const filterByQuery = (items, query, getText) => {
  const foldedQuery = removeAccents(foldText(query));
  return foldedQuery === ''
    ? items
    : items.filter(item => removeAccents(foldText(getText(item))).includes(foldedQuery));
};
