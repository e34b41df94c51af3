import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';

import AppButton from '../components/AppButton.js';
import Columns from '../components/Columns.js';
import DamagedFilesNotice from '../components/DamagedFilesNotice.js';
import ConfirmDialog from '../components/dialogs/ConfirmDialog.js';
import EmptyState from '../components/EmptyState.js';
import LogProgressCard from '../components/LogProgressCard.js';
import Notice from '../components/Notice.js';
import QueryStatus from '../components/QueryStatus.js';
import RecordScreen from '../components/RecordScreen.js';
import ScrollContent from '../components/ScrollContent.js';
import SectionCard from '../components/SectionCard.js';
import {showSuccessToast} from '../components/ToastHost.js';
import ValueRow from '../components/ValueRow.js';
import WrapRow from '../components/WrapRow.js';
import {LOG_KINDS} from '../domain/logRows.js';
import {useCancellableTask} from '../hooks/useCancellableTask.js';
import {useFormatters} from '../hooks/useFormatters.js';
import {useOperation} from '../hooks/useOperation.js';
import {useThunkData} from '../hooks/useThunkData.js';
import {createLogTable} from '../i18n/csvTables.js';
import {selectIsConnected, selectIsSessionTool} from '../redux/slices/connectionSlice.js';
import {shareLogFile} from '../redux/thunks/exportThunks.js';
import {deleteLogFile, listLogFiles, retrieveLogs} from '../redux/thunks/logThunks.js';

const LogFileCard = ({logFile, operation}) => {
  const formatters = useFormatters();
  const {t, formatCount, formatDateTime} = formatters;
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t(`logs.kinds.${logFile.kind}`);
  const gapLines = logFile.gaps.map(({rowCount, after}) =>
    t('logs.gap', {rowCount: formatCount(rowCount), time: formatDateTime(after)}),
  );

  return (
    <SectionCard title={title}>
      <ValueRow label={t('logs.rowCount')} value={formatCount(logFile.rowCount)} />
      <ValueRow label={t('logs.from')} value={formatDateTime(logFile.from)} />
      <ValueRow label={t('logs.to')} value={formatDateTime(logFile.to)} />
      {gapLines.length > 0 && <Notice title={t('logs.gapTitle')} message={gapLines.join('\n')} />}
      <WrapRow>
        <AppButton
          icon="share-variant"
          label={t('common.share')}
          disabled={operation.isPending}
          onPress={() =>
            operation.runThunk(shareLogFile(createLogTable(formatters, logFile), logFile))
          }
        />
        <AppButton
          icon="trash-can-outline"
          tone="error"
          label={t('common.delete')}
          disabled={operation.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </WrapRow>
      {isConfirming && (
        <ConfirmDialog
          title={t('common.deleteNamed', {name: title})}
          message={t('logs.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => operation.runThunk(deleteLogFile(logFile))}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </SectionCard>
  );
};

const LogsScreen = ({route}) => {
  const {serial} = route.params;
  const {t} = useFormatters();
  const operation = useOperation();
  const {progress, runTask, cancelTask} = useCancellableTask();
  const isSessionTool = useSelector(state => selectIsSessionTool(state, serial));
  const isConnected = useSelector(selectIsConnected);
  const query = useThunkData(
    useCallback(() => listLogFiles(serial), [serial]),
    {revision: operation.finishedCount},
  );
  const logFiles = query.data?.items;

  const retrieveNewRows = () =>
    operation.runOperation(async () => {
      await runTask(retrieveLogs);
      showSuccessToast(t('logs.retrieved'));
    });

  return (
    <RecordScreen serial={serial} title={t('screens.Logs')} operation={operation}>
      <ScrollContent>
        {progress && <LogProgressCard progress={progress} onCancel={cancelTask} />}
        {isSessionTool && !progress && (
          <AppButton
            isFilled
            icon="download"
            label={t('logs.retrieve')}
            disabled={!isConnected}
            onPress={retrieveNewRows}
          />
        )}
        <QueryStatus query={query} />
        <DamagedFilesNotice count={query.data?.damagedCount} />
        {logFiles?.length === 0 && !progress && (
          <EmptyState icon="file-document-outline" message={t('logs.empty')} />
        )}
        <Columns>
          {LOG_KINDS.map(kind => {
            const logFile = logFiles?.find(candidate => candidate.kind === kind);
            return logFile && <LogFileCard key={kind} logFile={logFile} operation={operation} />;
          })}
        </Columns>
      </ScrollContent>
    </RecordScreen>
  );
};

export default LogsScreen;
