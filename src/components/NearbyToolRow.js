import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import AppIcon from './AppIcon.js';
import AppText from './AppText.js';
import ListRow from './ListRow.js';
import RowAvatar from './RowAvatar.js';
import UnfinishedWriteBadge from './UnfinishedWriteBadge.js';
import {useFormatters} from '../hooks/useFormatters.js';
import {MISSING_VALUE, describeTool} from '../i18n/valueFormatters.js';
import {selectPendingWrite, selectStationLabel} from '../redux/slices/toolRecordsSlice.js';

const getSignalIcon = rssi => {
  if (rssi === null) {
    return 'signal-cellular-outline';
  }
  if (rssi >= -60) {
    return 'signal-cellular-3';
  }
  return rssi >= -78 ? 'signal-cellular-2' : 'signal-cellular-1';
};

const NearbyToolRow = ({tool: {name, serial, rssi, lastSeenMs}, isChecked, onPress}) => {
  const {t, formatAge} = useFormatters();
  const stationLabel = useSelector(state => selectStationLabel(state, serial));
  const pendingWrite = useSelector(state => selectPendingWrite(state, serial));
  const {title, subtitle} = describeTool({serial, model: name, stationLabel});
  const checkboxIcon = isChecked ? 'check' : 'checkbox-blank-outline';

  return (
    <ListRow
      leading={
        <RowAvatar
          icon={isChecked === undefined ? 'screw-machine-flat-top' : checkboxIcon}
          isFilled={isChecked}
        />
      }
      title={title || t('scan.unknownTool')}
      details={[subtitle, t('scan.lastSeen', {age: formatAge(Date.now() - lastSeenMs)})]}
      trailing={
        <View style={styles.signal}>
          <AppIcon icon={getSignalIcon(rssi)} tone="onSurface" />
          <AppText tone="secondary" maxFontSizeMultiplier={1.2}>
            {t('scan.signal', {rssi: rssi ?? MISSING_VALUE})}
          </AppText>
        </View>
      }
      isChecked={isChecked}
      onPress={onPress}>
      {pendingWrite && <UnfinishedWriteBadge />}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  signal: {alignItems: 'center'},
});

export default NearbyToolRow;
