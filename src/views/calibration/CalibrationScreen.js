import {useCallback} from 'react';
import {useSelector} from 'react-redux';

import CalibrationDraft from './CalibrationDraft.js';
import CalibrationRunRow from './CalibrationRunRow.js';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import Columns from '../../components/Columns.js';
import DamagedFilesNotice from '../../components/DamagedFilesNotice.js';
import EmptyState from '../../components/EmptyState.js';
import QueryStatus from '../../components/QueryStatus.js';
import RecordScreen from '../../components/RecordScreen.js';
import ScrollContent from '../../components/ScrollContent.js';
import SectionCard from '../../components/SectionCard.js';
import ValueRow from '../../components/ValueRow.js';
import {getCalibrationDueDate} from '../../domain/calibration.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {useOperation} from '../../hooks/useOperation.js';
import {useThunkData} from '../../hooks/useThunkData.js';
import {selectAppSettings} from '../../redux/slices/appSettingsSlice.js';
import {
  selectCanWrite,
  selectIsSessionTool,
  selectToolInfo,
} from '../../redux/slices/connectionSlice.js';
import {listCalibrationRuns, startCalibration} from '../../redux/thunks/calibrationThunks.js';

const CurrentCalibration = ({info, onStart}) => {
  const {t, formatDate, formatFactor} = useFormatters();
  const canWrite = useSelector(selectCanWrite);
  const dueDate = getCalibrationDueDate(info.calibrationDate, useSelector(selectAppSettings));

  return (
    <SectionCard>
      <ValueRow
        label={t('toolInfo.calibrationFactor')}
        value={formatFactor(info.calibrationFactor)}
      />
      <ValueRow label={t('toolInfo.calibrationDate')} value={formatDate(info.calibrationDate)} />
      <ValueRow label={t('calibration.dueDate')} value={formatDate(dueDate)} />
      <AppText tone="secondary">{t('calibration.startHint')}</AppText>
      <AppButton isFilled label={t('calibration.start')} disabled={!canWrite} onPress={onStart} />
    </SectionCard>
  );
};

/** Calibrates the tool `serial` when it is the session's, and lists its calibration records. */
const CalibrationScreen = ({route}) => {
  const {serial} = route.params;
  const {t} = useFormatters();
  const operation = useOperation();
  const info = useSelector(state =>
    selectIsSessionTool(state, serial) ? selectToolInfo(state) : null,
  );
  const canWrite = useSelector(selectCanWrite);
  // A reconnect can reconcile a draft, as an operation can.
  const revision = `${canWrite}:${operation.finishedCount}`;
  const query = useThunkData(
    useCallback(() => listCalibrationRuns(serial), [serial]),
    {revision},
  );
  const runs = query.data?.items ?? [];
  const draft = info && runs.find(run => run.state === 'draft');
  const records = runs.filter(run => run !== draft);

  return (
    <RecordScreen serial={serial} title={t('screens.Calibration')} operation={operation}>
      <ScrollContent>
        <QueryStatus query={query} />
        <DamagedFilesNotice count={query.data?.damagedCount} />
        {draft && <CalibrationDraft key={draft.id} draft={draft} operation={operation} />}
        {query.data && !draft && (
          <Columns>
            {info && (
              <CurrentCalibration
                info={info}
                onStart={() => operation.runThunk(startCalibration())}
              />
            )}
            {records.length > 0 && (
              <>
                <AppText variant="titleMedium" role="heading">
                  {t('calibration.records')}
                </AppText>
                {records.map(run => (
                  <CalibrationRunRow key={run.id} run={run} operation={operation} />
                ))}
              </>
            )}
          </Columns>
        )}
        {query.data && !info && records.length === 0 && (
          <EmptyState icon="scale-balance" message={t('calibration.noRecords')} />
        )}
      </ScrollContent>
    </RecordScreen>
  );
};

export default CalibrationScreen;
