import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import ScrollContent from '../../components/ScrollContent.js';
import SectionCard from '../../components/SectionCard.js';
import TileGrid from '../../components/TileGrid.js';
import ValueRow from '../../components/ValueRow.js';
import {createBackupContent} from '../../domain/libraryItem.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {useOperation} from '../../hooks/useOperation.js';
import {useStationLabelAction} from '../../hooks/useStationLabelAction.js';
import {describeTool} from '../../i18n/valueFormatters.js';
import {selectIsWriting} from '../../redux/slices/connectionSlice.js';
import {selectToolRecord} from '../../redux/slices/toolRecordsSlice.js';
import {addLibraryItem} from '../../redux/thunks/libraryThunks.js';
import {forgetTool} from '../../redux/thunks/toolRecordThunks.js';

const ROUTE_NAMES = ['History', 'LastKnownPsets', 'Logs', 'Calibration'];

const KnownToolScreen = ({route, navigation}) => {
  const {serial} = route.params;
  const {t, formatDate, formatDateTime} = useFormatters();
  const dispatch = useDispatch();
  const operation = useOperation();
  const record = useSelector(state => selectToolRecord(state, serial));
  const isWriting = useSelector(selectIsWriting);
  const {labelAction, labelDialog} = useStationLabelAction(serial, operation);
  const [isConfirming, setIsConfirming] = useState(false);
  // The record is gone while this screen animates out after Forget.
  if (!record) {
    return <Screen title={serial} />;
  }
  const {info, stationLabel, lastSeen, pendingWrite} = record;
  const pendingWriteNotice = pendingWrite && (
    <Notice
      tone="error"
      icon="lock-alert"
      title={t('lock.interrupted')}
      message={t('knownTools.pendingWrite')}
    />
  );

  // A locked tool may be half-programmed, so only the state before the write can be backed up.
  const backupState = pendingWrite?.snapshot ?? record;

  const saveBackup = () =>
    operation.runThunk(
      addLibraryItem({
        ...createBackupContent(backupState, Date.parse(lastSeen)),
        createdAt: lastSeen,
      }),
      t('restore.backedUp'),
    );

  const forgetAndLeave = () =>
    operation.runOperation(async () => {
      await dispatch(forgetTool(serial));
      navigation.popTo('KnownTools');
    });

  return (
    <Screen
      {...describeTool({...info, stationLabel})}
      headerActions={[labelAction]}
      operation={operation}>
      <ScrollContent>
        {pendingWriteNotice}
        <SectionCard>
          <ValueRow label={t('toolInfo.lastSeen')} value={formatDateTime(lastSeen)} />
          <ValueRow label={t('toolInfo.firmwareVersion')} value={info.firmwareVersion} />
          <ValueRow
            label={t('toolInfo.calibrationDate')}
            value={formatDate(info.calibrationDate)}
          />
        </SectionCard>
        <TileGrid serial={serial} routeNames={ROUTE_NAMES} />
        <SectionCard title={t('knownTools.replaceTitle')}>
          <AppText tone="secondary">
            {pendingWrite ? t('knownTools.replaceSnapshotHint') : t('knownTools.replaceHint')}
          </AppText>
          {backupState.info.locked && <Notice message={t('errors.TOOL_LOCKED')} />}
          <AppButton
            icon="content-save-outline"
            label={t('knownTools.saveBackup')}
            disabled={backupState.info.locked}
            onPress={saveBackup}
          />
        </SectionCard>
        <AppButton
          tone="error"
          icon="trash-can-outline"
          label={t('knownTools.forget')}
          disabled={isWriting}
          onPress={() => setIsConfirming(true)}
        />
      </ScrollContent>
      {labelDialog}
      {isConfirming && (
        <ConfirmDialog
          title={t('knownTools.forgetTitle', {serial})}
          message={t('knownTools.forgetMessage')}
          confirmLabel={t('knownTools.forget')}
          onConfirm={forgetAndLeave}
          onDismiss={() => setIsConfirming(false)}>
          {pendingWriteNotice}
        </ConfirmDialog>
      )}
    </Screen>
  );
};

export default KnownToolScreen;
