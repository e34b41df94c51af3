import {runRecordedWrite, writeToTool} from './toolWriteThunks.js';
import {AppError} from '../../domain/appError.js';
import {normalizePset, replaceSlot} from '../../domain/pset.js';
import {validatePset} from '../../domain/psetValidation.js';
import {writeActiveSlot, writeSlots} from '../../protocol/verifiedWrites.js';
import {selectToolPsets, selectToolRating, toolStateRead} from '../slices/connectionSlice.js';

const writeSlot = (slot, pset) => (dispatch, getState) => {
  const slots = [{slot, pset}];
  const writeAndReadBack = async client => {
    await writeSlots(client, slots);
    // Clearing the active slot changes activeSlot.
    const infoUpdate = pset === null && {info: await client.readInfo()};
    return {...infoUpdate, psets: replaceSlot(selectToolPsets(getState()), slot, pset)};
  };
  return dispatch(
    writeToTool(client =>
      dispatch(runRecordedWrite({type: 'edit', slots}, () => writeAndReadBack(client))),
    ),
  );
};

export const savePset = (slot, pset) => async (dispatch, getState) => {
  const normalizedPset = normalizePset(pset);
  const [issue] = validatePset(normalizedPset, selectToolRating(getState()));
  if (issue) {
    throw new AppError('INVALID_PSET', `slot=${slot} path=${issue.path} code=${issue.code}`);
  }
  await dispatch(writeSlot(slot, normalizedPset));
};

export const clearPset = slot => writeSlot(slot, null);

export const activatePset = slot => dispatch =>
  dispatch(
    writeToTool(async client => {
      dispatch(toolStateRead({info: await writeActiveSlot(client, slot)}));
    }),
  );
