import {useState} from 'react';
import {useSelector} from 'react-redux';

import AppButton from '../components/AppButton.js';
import AppText from '../components/AppText.js';
import Columns from '../components/Columns.js';
import ConfirmDialog from '../components/dialogs/ConfirmDialog.js';
import ErrorNotice from '../components/ErrorNotice.js';
import Notice from '../components/Notice.js';
import ScrollContent from '../components/ScrollContent.js';
import SectionCard from '../components/SectionCard.js';
import ToolScreen from '../components/ToolScreen.js';
import UpgradeStatus from '../components/UpgradeStatus.js';
import ValueRow from '../components/ValueRow.js';
import {compareVersions, findUpgradeBlocker, getVersionKey} from '../domain/firmwareFile.js';
import {useFormatters} from '../hooks/useFormatters.js';
import {useOperation} from '../hooks/useOperation.js';
import {selectCanWrite, selectToolInfo} from '../redux/slices/connectionSlice.js';
import {selectFirmwareJob, selectIsUpgrading} from '../redux/slices/firmwareSlice.js';
import {upgradeTool} from '../redux/thunks/firmwareThunks.js';
import {pickFirmwareFile} from '../redux/thunks/importThunks.js';

const FileDetails = ({job}) => {
  const {t, formatFileSize, formatImageName} = useFormatters();
  return (
    <>
      {Boolean(job.fileName) && <ValueRow label={t('fields.name')} value={job.fileName} />}
      <ValueRow label={t('firmware.version')} value={formatImageName(job)} />
      <ValueRow label={t('firmware.targetModel')} value={job.targetModel} />
      <ValueRow label={t('firmware.size')} value={formatFileSize(job.sizeBytes)} />
    </>
  );
};

const UpgradeStart = ({job, info, operation}) => {
  const {t, formatImageName} = useFormatters();
  const canWrite = useSelector(selectCanWrite);
  const [isConfirming, setIsConfirming] = useState(false);
  const blocker = findUpgradeBlocker(job, info);
  const comparison = compareVersions(job.version, info[getVersionKey(job.kind)]);
  const versionWarning = comparison !== 'newer' && (
    <Notice message={t(`firmware.warnings.${comparison}`)} />
  );

  return (
    <>
      {blocker && blocker.code !== job.error?.code && <ErrorNotice error={blocker} />}
      {!blocker && versionWarning}
      <AppButton
        isFilled
        tone="error"
        label={t('firmware.start')}
        disabled={blocker !== null || !canWrite || operation.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('firmware.confirmTitle', {image: formatImageName(job)})}
          message={t('firmware.confirmMessage')}
          requiredText={info.serial}
          confirmLabel={t('firmware.install')}
          onConfirm={() => operation.runThunk(upgradeTool())}
          onDismiss={() => setIsConfirming(false)}>
          {versionWarning}
        </ConfirmDialog>
      )}
    </>
  );
};

const FirmwareScreen = () => {
  const {t, formatPercent} = useFormatters();
  const operation = useOperation();
  const info = useSelector(selectToolInfo);
  const job = useSelector(selectFirmwareJob);
  const isUpgrading = useSelector(selectIsUpgrading);

  return (
    <ToolScreen title={t('screens.Firmware')} operation={operation}>
      {/* The key scrolls back to the top, where the status is. */}
      <ScrollContent key={isUpgrading}>
        {job && <UpgradeStatus job={job} />}
        <Columns>
          <SectionCard title={t('common.onTool')}>
            <ValueRow label={t('toolInfo.firmwareVersion')} value={info.firmwareVersion} />
            <ValueRow label={t('toolInfo.softwareVersion')} value={info.softwareVersion} />
            <ValueRow label={t('toolInfo.batteryPct')} value={formatPercent(info.batteryPct)} />
          </SectionCard>
          <SectionCard title={t('firmware.file')}>
            {job ? (
              <FileDetails job={job} />
            ) : (
              <AppText tone="secondary">{t('firmware.fileHint')}</AppText>
            )}
            {!isUpgrading && (
              <AppButton
                isFilled={!job}
                icon="file-outline"
                label={t('common.chooseFile')}
                disabled={operation.isPending}
                onPress={() => operation.runThunk(pickFirmwareFile())}
              />
            )}
          </SectionCard>
        </Columns>
        {/* The key closes an open confirmation when another file is opened from mail. */}
        {job && !isUpgrading && job.state !== 'done' && (
          <UpgradeStart key={job.id} job={job} info={info} operation={operation} />
        )}
      </ScrollContent>
    </ToolScreen>
  );
};

export default FirmwareScreen;
