import {useState} from 'react';
import {useSelector} from 'react-redux';

import ReadingRow from './ReadingRow.js';
import {useCalibrationEntries} from './useCalibrationEntries.js';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import Columns from '../../components/Columns.js';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import Notice from '../../components/Notice.js';
import SectionCard from '../../components/SectionCard.js';
import TextField from '../../components/TextField.js';
import ValueRow from '../../components/ValueRow.js';
import {evaluateCalibration} from '../../domain/calibration.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {MISSING_VALUE, joinDetails} from '../../i18n/valueFormatters.js';
import {selectCanWrite, selectToolInfo} from '../../redux/slices/connectionSlice.js';
import {applyCalibration, discardCalibration} from '../../redux/thunks/calibrationThunks.js';

const FactorRows = ({oldFactor, newFactor}) => {
  const {t, formatFactor} = useFormatters();
  return (
    <>
      <ValueRow label={t('calibration.oldFactor')} value={formatFactor(oldFactor)} />
      <ValueRow
        label={t('calibration.newFactor')}
        value={newFactor === null ? MISSING_VALUE : formatFactor(newFactor)}
      />
    </>
  );
};

const DraftActions = ({draft, entries, isEditable, operation}) => {
  const {t} = useFormatters();
  const canWrite = useSelector(selectCanWrite);
  const [openDialog, setOpenDialog] = useState(null);
  const {newFactor, errorCode} = evaluateCalibration(draft.oldFactor, entries.readings);
  const factorRows = <FactorRows oldFactor={draft.oldFactor} newFactor={newFactor} />;

  return (
    <>
      {factorRows}
      {errorCode && (
        <Notice
          tone={errorCode === 'READINGS_INCOMPLETE' ? 'secondary' : 'error'}
          message={t(`errors.${errorCode}`)}
        />
      )}
      <AppButton
        isFilled
        label={t('calibration.apply')}
        disabled={errorCode !== null || !canWrite}
        onPress={() => setOpenDialog('apply')}
      />
      <AppButton
        tone="error"
        label={t('discard.confirm')}
        disabled={!isEditable}
        onPress={() => setOpenDialog('discard')}
      />
      {openDialog === 'apply' && (
        <ConfirmDialog
          title={t('calibration.confirmTitle')}
          message={t('calibration.confirmMessage')}
          requiredText={draft.toolSerial}
          confirmLabel={t('calibration.apply')}
          onConfirm={() =>
            operation.runThunk(applyCalibration(draft, entries), t('calibration.applied'))
          }
          onDismiss={() => setOpenDialog(null)}>
          {factorRows}
        </ConfirmDialog>
      )}
      {openDialog === 'discard' && (
        <ConfirmDialog
          title={t('calibration.discardTitle')}
          message={t('calibration.discardMessage')}
          confirmLabel={t('discard.confirm')}
          onConfirm={() => operation.runThunk(discardCalibration(draft))}
          onDismiss={() => setOpenDialog(null)}
        />
      )}
    </>
  );
};

const CalibrationDraft = ({draft, operation}) => {
  const {t, units} = useFormatters();
  const activeSlot = useSelector(state => selectToolInfo(state)?.activeSlot);
  const {
    rows,
    changeRow,
    transducerSerial,
    setTransducerSerial,
    entries,
    saveError,
    hasMissedRundown,
  } = useCalibrationEntries(draft, units);
  const isUnconfirmed = draft.newFactor !== null && !operation.isPending;
  const isEditable = draft.newFactor === null && !operation.isPending;

  return (
    <Columns>
      <SectionCard title={joinDetails(t('psets.slot', {slot: draft.slot}), draft.pset.name)}>
        <AppText tone="secondary">{t('calibration.draftHint')}</AppText>
        {saveError && <ErrorNotice error={saveError} />}
        {activeSlot !== draft.slot && (
          <Notice message={t('calibration.otherPsetActive', {slot: draft.slot})} />
        )}
        {rows.map((row, index) => (
          <ReadingRow
            key={index}
            number={index + 1}
            row={row}
            reading={entries.readings[index]}
            isEditable={isEditable}
            onChange={changes => changeRow(index, changes)}
          />
        ))}
      </SectionCard>
      <SectionCard>
        <TextField
          label={t('common.optional', {label: t('calibration.transducerSerial')})}
          autoCapitalize="characters"
          editable={isEditable}
          value={transducerSerial}
          onChangeText={setTransducerSerial}
        />
        {hasMissedRundown && <Notice message={t('calibration.missedRundown')} />}
        {isUnconfirmed && <Notice message={t('calibration.unconfirmed')} />}
        <DraftActions
          draft={draft}
          entries={entries}
          isEditable={isEditable}
          operation={operation}
        />
      </SectionCard>
    </Columns>
  );
};

export default CalibrationDraft;
