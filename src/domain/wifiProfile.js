export const SECURITY_TYPES = ['open', 'wpa2psk', 'wpa2ent'];

const MAX_SSID_BYTES = 32;
const MAX_EAP_FIELD_BYTES = 253;
// IEEE 802.11: a passphrase of printable ASCII, or the key itself in hexadecimal.
const PSK_PATTERN = /^([ -~]{8,63}|[0-9a-fA-F]{64})$/;

const hasByteLength = (text, maxBytes) =>
  text !== '' && new TextEncoder().encode(text).length <= maxBytes;

/**
 * Returns the profile to send for the form's values, with null in each field that `security` does
 * not use. Spaces in an SSID or a password are significant, so neither is trimmed.
 */
export const createWifiProfile = ({
  region,
  ssid,
  security,
  eapIdentity,
  password,
  certFileName,
}) => ({
  region,
  ssid,
  security,
  eapIdentity: security === 'wpa2ent' ? eapIdentity.trim() : null,
  certFileName,
  password: security === 'open' || password === '' ? null : password,
});

/** Returns an error code for each invalid field of `profile`, by field name. */
export const validateWifiProfile = ({
  region,
  ssid,
  security,
  eapIdentity,
  password,
  certFileName,
}) => {
  const isEnterprise = security === 'wpa2ent';
  // EAP-TLS authenticates with the certificate alone.
  const hasEapCredential =
    password === null ? certFileName !== null : hasByteLength(password, MAX_EAP_FIELD_BYTES);
  return {
    ...(!/^[A-Z]{2}$/.test(region) && {region: 'region'}),
    ...(!hasByteLength(ssid, MAX_SSID_BYTES) && {ssid: 'ssid'}),
    ...(isEnterprise &&
      !hasByteLength(eapIdentity, MAX_EAP_FIELD_BYTES) && {eapIdentity: 'eapIdentity'}),
    ...(isEnterprise && !hasEapCredential && {password: 'eapPassword'}),
    ...(security === 'wpa2psk' && !PSK_PATTERN.test(password ?? '') && {password: 'pskPassword'}),
  };
};
