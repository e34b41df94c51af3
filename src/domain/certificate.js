import {Buffer} from 'buffer';

export const MAX_CERTIFICATE_BYTES = 64 * 1024;

const INTEGER_TAG = 0x02;
const BIT_STRING_TAG = 0x03;
const SEQUENCE_TAG = 0x30;
const LONG_LENGTH_FLAG = 0x80;
// serialNumber, signature, issuer, validity, subject and subjectPublicKeyInfo.
const MIN_CERTIFICATE_FIELD_COUNT = 6;
const PEM_PATTERN = /-----BEGIN CERTIFICATE-----([^-]*)(-----END CERTIFICATE-----)?/g;
// In hexadecimal: SEQUENCE, INTEGER 3, SEQUENCE, then an object identifier under PKCS #7.
const PKCS12_PATTERN = /^30(..){1,5}02010330(..){1,5}06092a864886f70d0107/;

/** Returns the `{tag, content}` of each DER element in `bytes`, or [] when they do not fill it. */
const splitElements = bytes => {
  const elements = [];
  let offset = 0;
  while (offset < bytes.length) {
    const lengthByte = bytes[offset + 1];
    const lengthByteCount = lengthByte > LONG_LENGTH_FLAG ? lengthByte - LONG_LENGTH_FLAG : 0;
    const start = offset + 2 + lengthByteCount;
    const length =
      lengthByteCount === 0
        ? lengthByte
        : bytes.subarray(offset + 2, start).reduce((sum, byte) => sum * 256 + byte, 0);
    elements.push({tag: bytes[offset], content: bytes.subarray(start, start + length)});
    offset = start + length;
  }
  return offset === bytes.length ? elements : [];
};

const splitSequence = bytes => {
  const elements = splitElements(bytes);
  return elements.length === 1 && elements[0].tag === SEQUENCE_TAG
    ? splitElements(elements[0].content)
    : [];
};

const isDerCertificate = bytes => {
  const [body, algorithm, signature] = splitSequence(bytes);
  if (
    body?.tag !== SEQUENCE_TAG ||
    algorithm?.tag !== SEQUENCE_TAG ||
    signature?.tag !== BIT_STRING_TAG
  ) {
    return false;
  }
  // Signing requests and revocation lists have the same outer structure, but other fields.
  const fields = splitElements(body.content).filter(
    ({tag}) => tag === INTEGER_TAG || tag === SEQUENCE_TAG,
  );
  return fields.length >= MIN_CERTIFICATE_FIELD_COUNT;
};

const isPemCertificate = bytes => {
  const blocks = [...bytes.toString('latin1').matchAll(PEM_PATTERN)];
  return (
    blocks.length > 0 &&
    blocks.every(
      ([, base64, endLine]) => endLine && isDerCertificate(Buffer.from(base64, 'base64')),
    )
  );
};

const isPkcs12 = bytes => {
  // Some exporters write BER with an indefinite length, which two zero bytes end.
  const isComplete =
    bytes[1] === LONG_LENGTH_FLAG
      ? bytes.readUInt16BE(bytes.length - 2) === 0
      : splitSequence(bytes).length > 0;
  return isComplete && PKCS12_PATTERN.test(bytes.toString('hex', 0, 32));
};

/** Returns whether the Buffer `bytes` has the structure of a PEM, DER or PKCS #12 certificate. */
export const isCertificate = bytes =>
  isPemCertificate(bytes) || isDerCertificate(bytes) || isPkcs12(bytes);
