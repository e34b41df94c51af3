const foldText = text => text.normalize('NFKC').trim().toUpperCase();

/** Ignores letter case, surrounding spaces and full-width forms. */
export const matchesConfirmation = (typedText, requiredText) =>
  foldText(typedText) === foldText(requiredText);

const foldAccents = text =>
  foldText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');

/** Returns the `items` whose `getText(item)` contains `query`, ignoring case and accents. */
export const filterByQuery = (items, query, getText) => {
  const foldedQuery = foldAccents(query);
  return foldedQuery === ''
    ? items
    : items.filter(item => foldAccents(getText(item)).includes(foldedQuery));
};
