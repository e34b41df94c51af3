import {AppError} from './appError.js';

/** `sizeBytes` is null when the file's provider did not report it. */
export const assertFileSize = (sizeBytes, maxBytes) => {
  if (sizeBytes === 0) {
    throw new AppError('IMPORT_EMPTY', 'sizeBytes=0');
  }
  if (sizeBytes > maxBytes) {
    throw new AppError('IMPORT_TOO_LARGE', `sizeBytes=${sizeBytes} exceeds maxBytes=${maxBytes}`, {
      maxBytes,
    });
  }
};

export const parseImportedJson = text => {
  // trim also removes a BOM.
  const jsonText = text.trim();
  if (jsonText === '') {
    throw new AppError('IMPORT_EMPTY', 'text is blank');
  }
  try {
    return JSON.parse(jsonText);
  } catch (error) {
    const code = jsonText.startsWith('{') ? 'IMPORT_MALFORMED' : 'IMPORT_WRONG_FORMAT';
    throw new AppError(code, `text is not JSON: ${error.message}`);
  }
};

export const assertSupportedVersion = (formatVersion, supportedVersion) => {
  if (typeof formatVersion === 'number' && formatVersion > supportedVersion) {
    throw new AppError(
      'IMPORT_NEWER_VERSION',
      `formatVersion=${formatVersion} exceeds ${supportedVersion}`,
    );
  }
};

export const parseWithSchema = (json, schema) => {
  const {data, error} = schema.safeParse(json);
  if (error) {
    const path = error.issues[0].path.join('.');
    throw new AppError('IMPORT_INVALID_FIELD', `path=${path}: ${error.issues[0].message}`, {path});
  }
  return data;
};
