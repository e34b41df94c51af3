import {assertReadBack, writeActiveSlot, writeLocked, writeSlots} from './verifiedWrites.js';

const writeToolSettings = async (client, settingChanges) => {
  await client.writeSettings(
    Object.fromEntries(settingChanges.map(({key, newValue}) => [key, newValue])),
  );
  const toolSettings = await client.readSettings();
  for (const {key, newValue} of settingChanges) {
    assertReadBack(toolSettings[key] === newValue, `settings.${key}`);
  }
  return toolSettings;
};

/**
 * Locks the tool, writes and reads back the changes of `plan`, and unlocks. A failure leaves the
 * tool locked. Calls `onProgress(fraction)` and resolves with the new tool state.
 */
export const writeRestorePlan = async (client, plan, onProgress) => {
  const {toolState, target, psets, slotChanges, settingChanges} = plan;
  const slots = slotChanges.map(({slot, newPset}) => ({slot, pset: newPset}));

  await writeLocked(client, true);
  await writeSlots(client, slots, writtenCount => onProgress?.(writtenCount / (slots.length + 1)));
  const toolSettings =
    settingChanges.length > 0
      ? await writeToolSettings(client, settingChanges)
      : toolState.toolSettings;
  if (target.activeSlot && psets[target.activeSlot - 1]) {
    await writeActiveSlot(client, target.activeSlot);
  }
  return {psets, toolSettings, info: await writeLocked(client, plan.staysLocked)};
};
