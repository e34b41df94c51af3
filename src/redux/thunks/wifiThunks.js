import {writeToTool} from './toolWriteThunks.js';
import {assertReadBack} from '../../protocol/verifiedWrites.js';

export const readWifiProfile =
  () =>
  async (dispatch, getState, {toolSession}) =>
    toolSession.getClient().readWifi();

/** Without `certificateBytes`, `profile.certFileName` names the certificate that the tool holds. */
export const writeWifiProfile = (profile, {certificateBytes, onProgress, signal}) =>
  writeToTool(async client => {
    if (certificateBytes) {
      await client.uploadFile({kind: 'certificate', bytes: certificateBytes, onProgress, signal});
    }
    await client.writeWifi(profile);
    const heldProfile = await client.readWifi();
    // The tool never returns the password.
    for (const key of Object.keys(profile).filter(name => name !== 'password')) {
      assertReadBack(heldProfile?.[key] === profile[key], `wifi.${key}`);
    }
  });
