export const sumValues = values => values.reduce((sum, value) => sum + value, 0);

/** Splits `items` into arrays of `chunkSize` items; the last can be shorter. */
export const splitIntoChunks = (items, chunkSize) =>
  Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
