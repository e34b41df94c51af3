import {runPipeline} from './pipeline.js';
import {AppError} from '../domain/appError.js';
import {arePsetsEqual} from '../domain/diff.js';

export const assertReadBack = (isEqual, subject) => {
  if (!isEqual) {
    throw new AppError('VERIFY_FAILED', `read-back of ${subject} differs from the written value`);
  }
};

export const readProgram = async client => {
  const [toolSettings, psets] = await Promise.all([client.readSettings(), client.readAllPsets()]);
  return {psets, toolSettings};
};

/** Resolves with the tool state `{info, psets, toolSettings}`. */
export const readToolState = async client => {
  const program = await readProgram(client);
  // Read last, so that it cannot replace a status event that arrived during the longer read.
  return {...program, info: await client.readInfo()};
};

/** Writes or clears each `{slot, pset}` of `slots`, then reads them all back. */
export const writeSlots = async (client, slots, onSlotWritten) => {
  for (const [index, {slot, pset}] of slots.entries()) {
    await (pset === null ? client.clearPset(slot) : client.writePset(slot, pset));
    onSlotWritten?.(index + 1);
  }
  await runPipeline({
    items: slots,
    startRequest: ({slot}, signal) => client.readPset(slot, {signal}),
    onResponse: (heldPset, {slot, pset}) =>
      assertReadBack(arePsetsEqual(heldPset, pset), `slot=${slot}`),
  });
};

/** Reads the tool's info and resolves with it when `isExpected(info)` holds. */
export const verifyInfo = async (client, subject, isExpected) => {
  const info = await client.readInfo();
  assertReadBack(isExpected(info), subject);
  return info;
};

export const writeActiveSlot = async (client, slot) => {
  await client.selectPset(slot);
  return verifyInfo(client, `activeSlot=${slot}`, info => info.activeSlot === slot);
};

export const writeLocked = async (client, locked) => {
  await client.setLocked(locked);
  return verifyInfo(client, `locked=${locked}`, info => info.locked === locked);
};
