import {useEffect, useMemo, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {resolveNumberField} from '../../domain/psetDraft.js';
import {convertToScreenError} from '../../hooks/useOperation.js';
import {selectAreResultsStale, selectRecentResults} from '../../redux/slices/liveResultsSlice.js';
import {saveCalibrationEntries} from '../../redux/thunks/calibrationThunks.js';

/** Puts each of `torques` into the next row whose tool reading is blank. */
const fillToolReadings = (rows, torques) => {
  const remainingTorques = [...torques];
  return rows.map(row =>
    row.tool === '' && remainingTorques.length > 0 ? {...row, tool: remainingTorques.shift()} : row,
  );
};

/**
 * Holds the fields of `draft`, fills tool readings from live results and stores every change. As
 * in a Pset draft, a field of `rows` is an exact Nm value or typed text.
 */
export const useCalibrationEntries = (draft, units) => {
  const dispatch = useDispatch();
  const results = useSelector(selectRecentResults);
  const areResultsStale = useSelector(selectAreResultsStale);
  const [rows, setRows] = useState(() =>
    draft.readings.map(({tool, reference}) => ({tool: tool ?? '', reference: reference ?? ''})),
  );
  const [transducerSerial, setTransducerSerial] = useState(draft.transducerSerial);
  const [saveError, setSaveError] = useState(null);
  const lastSeqRef = useRef(results[0]?.seq ?? 0);

  // Waits while results are stale, so that missed ones fill their rows in order.
  useEffect(() => {
    const newResults = results.filter(result => result.seq > lastSeqRef.current);
    if (!areResultsStale && newResults.length > 0) {
      lastSeqRef.current = newResults[0].seq;
      const torques = newResults
        .filter(result => result.slot === draft.slot)
        .map(result => result.torque)
        .reverse();
      setRows(currentRows => fillToolReadings(currentRows, torques));
    }
  }, [results, areResultsStale, draft.slot]);

  const entries = useMemo(() => {
    const resolveTorque = field => resolveNumberField(field, 'torque', units);
    return {
      readings: rows.map(row => ({
        tool: resolveTorque(row.tool),
        reference: resolveTorque(row.reference),
      })),
      transducerSerial: transducerSerial.trim(),
    };
  }, [rows, transducerSerial, units]);

  useEffect(() => {
    dispatch(saveCalibrationEntries(draft, entries)).then(
      () => setSaveError(null),
      error => setSaveError(convertToScreenError(error)),
    );
  }, [dispatch, draft, entries]);

  const changeRow = (changedIndex, changes) =>
    setRows(currentRows =>
      currentRows.map((row, index) => (index === changedIndex ? {...row, ...changes} : row)),
    );

  return {rows, changeRow, transducerSerial, setTransducerSerial, entries, saveError};
};
