import {useSelector} from 'react-redux';

import Columns from '../components/Columns.js';
import ErrorNotice from '../components/ErrorNotice.js';
import ScrollContent from '../components/ScrollContent.js';
import SectionCard from '../components/SectionCard.js';
import ToolScreen from '../components/ToolScreen.js';
import ValueRow from '../components/ValueRow.js';
import {useFormatters} from '../hooks/useFormatters.js';
import {useToolData} from '../hooks/useToolData.js';
import {selectToolId, selectToolInfo} from '../redux/slices/connectionSlice.js';
import {selectLatestResult} from '../redux/slices/liveResultsSlice.js';
import {readToolInfo} from '../redux/thunks/maintenanceThunks.js';

const ToolInfoScreen = () => {
  const {t, formatCount, formatDate, formatDateTime, formatFactor, formatPercent, formatRating} =
    useFormatters();
  const toolId = useSelector(selectToolId);
  const sessionInfo = useSelector(selectToolInfo);
  // No event carries totalCycles, so the info is read again for each result.
  const query = useToolData(readToolInfo, useSelector(selectLatestResult));
  const info = query.data ?? sessionInfo;
  const readAtMs = (info.currentTimestamp - info.clockOffsetSeconds) * 1000;

  return (
    <ToolScreen title={t('screens.ToolInfo')}>
      <ScrollContent>
        {query.error && <ErrorNotice error={query.error} onRetry={query.reloadData} />}
        <Columns>
          <SectionCard>
            <ValueRow label={t('toolInfo.serial')} value={info.serial} />
            <ValueRow label={t('toolInfo.model')} value={info.model} />
            <ValueRow label={t('toolInfo.rating')} value={formatRating(info)} />
            <ValueRow label={t('toolInfo.firmwareVersion')} value={info.firmwareVersion} />
            <ValueRow label={t('toolInfo.softwareVersion')} value={info.softwareVersion} />
            <ValueRow
              label={t('toolInfo.wifiCapable')}
              value={info.wifiCapable ? t('common.yes') : t('common.no')}
            />
            <ValueRow label={t('toolInfo.id')} value={toolId} />
          </SectionCard>
          <SectionCard>
            <ValueRow
              label={t('toolInfo.batteryPct')}
              value={formatPercent(sessionInfo.batteryPct)}
            />
            <ValueRow label={t('toolInfo.totalCycles')} value={formatCount(info.totalCycles)} />
            <ValueRow
              label={t('toolInfo.calibrationFactor')}
              value={formatFactor(info.calibrationFactor)}
            />
            <ValueRow
              label={t('toolInfo.calibrationDate')}
              value={formatDate(info.calibrationDate)}
            />
            <ValueRow label={t('toolInfo.lastSeen')} value={formatDateTime(readAtMs)} />
          </SectionCard>
        </Columns>
      </ScrollContent>
    </ToolScreen>
  );
};

export default ToolInfoScreen;
