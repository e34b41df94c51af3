import {useEffect, useMemo, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {resolveNumberField} from '../../domain/psetDraft.js';
import {convertToScreenError} from '../../hooks/screenError.js';
import {selectRecentResults} from '../../redux/slices/liveResultsSlice.js';
import {saveCalibrationEntries} from '../../redux/thunks/calibrationThunks.js';

/** Puts each of `torques` into the next blank row; a typed reference belongs to an earlier rundown. */
const fillToolReadings = (rows, torques) => {
  const remainingTorques = [...torques];
  return rows.map(row =>
    row.tool === '' && row.reference === '' && remainingTorques.length > 0
      ? {...row, tool: remainingTorques.shift()}
      : row,
  );
};

/**
 * Holds the fields of `draft`, fills tool readings from live results and stores every change. As
 * in a Pset draft, a field of `rows` is an exact Nm value or typed text.
 */
export const useCalibrationEntries = (draft, units) => {
  const dispatch = useDispatch();
  const results = useSelector(selectRecentResults);
  const [rows, setRows] = useState(() =>
    draft.readings.map(({tool, reference}) => ({tool: tool ?? '', reference: reference ?? ''})),
  );
  const [transducerSerial, setTransducerSerial] = useState(draft.transducerSerial);
  const [saveError, setSaveError] = useState(null);
  const [initialSeq] = useState(results[0]?.seq ?? 0);
  const lastSeqRef = useRef(initialSeq);
  const hasMissedRundown = results.some(
    ({seq, slot, isLive}) => seq > initialSeq && slot === draft.slot && !isLive,
  );

  // A result that was read from the log afterwards is skipped: the user may have typed it already.
  useEffect(() => {
    const torques = results
      .filter(({seq, slot, isLive}) => seq > lastSeqRef.current && slot === draft.slot && isLive)
      .map(result => result.torque)
      .reverse();
    lastSeqRef.current = results[0]?.seq ?? 0;
    if (torques.length > 0) {
      setRows(currentRows => fillToolReadings(currentRows, torques));
    }
  }, [results, draft.slot]);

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

  return {
    rows,
    changeRow,
    transducerSerial,
    setTransducerSerial,
    entries,
    saveError,
    hasMissedRundown,
  };
};
