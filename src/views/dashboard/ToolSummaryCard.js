import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {useSelector} from 'react-redux';

import AppText from '../../components/AppText.js';
import BadgeRow from '../../components/BadgeRow.js';
import SectionCard from '../../components/SectionCard.js';
import StatusBadge from '../../components/StatusBadge.js';
import {isBatteryLow} from '../../domain/toolInfo.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {joinDetails} from '../../i18n/valueFormatters.js';
import {selectIsConnected, selectToolState} from '../../redux/slices/connectionSlice.js';

const ToolSummaryCard = () => {
  const {t, formatPercent, formatPsetSummary} = useFormatters();
  const {info, psets} = useSelector(selectToolState);
  const isConnected = useSelector(selectIsConnected);
  const activePset = info.activeSlot && psets[info.activeSlot - 1];

  return (
    <SectionCard>
      <View accessible>
        <AppText tone="secondary">{t('toolInfo.activePset')}</AppText>
        <AppText variant="titleLarge">
          {activePset ? joinDetails(info.activeSlot, activePset.name) : t('common.none')}
        </AppText>
        {activePset && <AppText>{formatPsetSummary(activePset)}</AppText>}
      </View>
      <Divider />
      <BadgeRow>
        {isConnected ? (
          <StatusBadge tone="success" icon="bluetooth-connect" label={t('connection.connected')} />
        ) : (
          <StatusBadge tone="warning" icon="bluetooth-off" label={t('connection.disconnected')} />
        )}
        <StatusBadge
          tone={isBatteryLow(info) ? 'warning' : 'secondary'}
          icon={isBatteryLow(info) ? 'battery-alert-variant-outline' : 'battery'}
          label={`${t('toolInfo.batteryPct')} ${formatPercent(info.batteryPct)}`}
        />
        <StatusBadge
          tone="secondary"
          icon="chip"
          label={`${t('toolInfo.firmwareVersion')} ${info.firmwareVersion}`}
        />
      </BadgeRow>
    </SectionCard>
  );
};

export default ToolSummaryCard;
