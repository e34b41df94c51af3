import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';

import LoadedFirmwareNotice from '../../components/LoadedFirmwareNotice.js';
import LockNotice from '../../components/LockNotice.js';
import Notice from '../../components/Notice.js';
import UpgradeStatus from '../../components/UpgradeStatus.js';
import {isCalibrationDue} from '../../domain/calibration.js';
import {isClockWrong} from '../../domain/toolInfo.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {useToolData} from '../../hooks/useToolData.js';
import {selectAppSettings} from '../../redux/slices/appSettingsSlice.js';
import {selectToolInfo} from '../../redux/slices/connectionSlice.js';
import {selectFirmwareJob} from '../../redux/slices/firmwareSlice.js';
import {selectHasRecordSaveFailed, selectToolRecord} from '../../redux/slices/toolRecordsSlice.js';
import {unloadFirmware} from '../../redux/thunks/firmwareThunks.js';
import {readToolStats} from '../../redux/thunks/logThunks.js';
import {setToolClock} from '../../redux/thunks/maintenanceThunks.js';

const UpgradeNotice = () => {
  const dispatch = useDispatch();
  const job = useSelector(selectFirmwareJob);
  return job && <UpgradeStatus job={job} onDismiss={() => dispatch(unloadFirmware())} />;
};

const CalibrationDueNotice = ({info: {serial, calibrationDate, calibrationFactor}}) => {
  const {t, formatCount, formatDate, formatLabelled} = useFormatters();
  const navigation = useNavigation();
  const appSettings = useSelector(selectAppSettings);
  const stats = useToolData(readToolStats, `${calibrationDate}:${calibrationFactor}`).data;
  const lines = [
    formatLabelled(t('toolInfo.calibrationDate'), formatDate(calibrationDate)),
    stats &&
      formatLabelled(
        t('statistics.cyclesSinceCalibration'),
        formatCount(stats.cyclesSinceCalibration),
      ),
  ];

  return (
    isCalibrationDue({calibrationDate, ...stats}, appSettings) && (
      <Notice
        icon="scale-balance"
        title={t('calibration.due')}
        message={lines.filter(Boolean).join('\n')}
        actions={[
          {
            label: t('calibration.calibrate'),
            onPress: () => navigation.navigate('Calibration', {serial}),
          },
        ]}
      />
    )
  );
};

const DashboardNotices = ({operation}) => {
  const {t, formatDuration} = useFormatters();
  const navigation = useNavigation();
  const info = useSelector(selectToolInfo);
  const hasUnseenChange = useSelector(
    state => selectToolRecord(state, info.serial)?.hasUnseenChange,
  );
  const hasRecordSaveFailed = useSelector(selectHasRecordSaveFailed);

  return (
    <>
      <LockNotice operation={operation} />
      {hasUnseenChange && (
        <Notice
          title={t('options.historyType.external')}
          message={t('dashboard.changedElsewhere')}
          actions={[
            {
              label: t('common.show'),
              onPress: () => navigation.navigate('History', {serial: info.serial}),
            },
          ]}
        />
      )}
      <UpgradeNotice />
      <LoadedFirmwareNotice />
      <CalibrationDueNotice info={info} />
      {isClockWrong(info) && (
        <Notice
          icon="clock-alert-outline"
          message={t('dashboard.clockWrong', {
            duration: formatDuration(Math.abs(info.clockOffsetSeconds)),
          })}
          actions={[
            {
              label: t('dashboard.setClock'),
              onPress: () => operation.runThunk(setToolClock(), t('dashboard.clockSet')),
            },
          ]}
        />
      )}
      {hasRecordSaveFailed && <Notice message={t('dashboard.recordSaveFailed')} />}
    </>
  );
};

export default DashboardNotices;
