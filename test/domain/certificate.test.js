import fc from 'fast-check';

import {isCertificate} from '../../src/domain/certificate.js';
import {
  CERTIFICATE_DER,
  CERTIFICATE_PKCS12,
  SIGNING_REQUEST_DER,
} from '../fakes/certificateFixtures.js';

const createPem = (label, der) =>
  `-----BEGIN ${label}-----\n${der.toString('base64').replace(/.{64}/g, '$&\n')}\n-----END ${label}-----\n`;

const PEM = createPem('CERTIFICATE', CERTIFICATE_DER);

it.each([
  ['DER', CERTIFICATE_DER],
  ['PKCS #12', CERTIFICATE_PKCS12],
  ['PEM', PEM],
  [
    'a PEM chain with a BOM, CRLF and comments',
    `\uFEFFsubject=a\n${PEM}subject=b\n${PEM}`.replaceAll('\n', '\r\n'),
  ],
])('accepts %s', (_description, content) => {
  expect(isCertificate(Buffer.from(content))).toBe(true);
});

it.each([
  ['a signing request', SIGNING_REQUEST_DER],
  ['a PEM file without a certificate', createPem('CERTIFICATE REQUEST', SIGNING_REQUEST_DER)],
  ['a truncated PEM chain', PEM + PEM.slice(0, 200)],
  ['a truncated DER file', CERTIFICATE_DER.subarray(0, -1)],
  ['a truncated PKCS #12 file', CERTIFICATE_PKCS12.subarray(0, -1)],
])('refuses %s', (_description, content) => {
  expect(isCertificate(Buffer.from(content))).toBe(false);
});

it('refuses random bytes after a SEQUENCE tag without throwing', () => {
  const property = fc.property(fc.uint8Array({maxLength: 300}), bytes => {
    expect(isCertificate(Buffer.from([0x30, ...bytes]))).toBe(false);
  });
  fc.assert(property, {seed: 1, numRuns: 1000});
});
