import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import NavigationTile from './NavigationTile.js';
import {SPACING} from '../assets/theme.js';
import {useLayout} from '../hooks/useLayout.js';

const MIN_TILE_WIDTH = 160;
const MAX_COLUMN_COUNT = 4;

const ROUTE_ICONS = {
  PsetList: 'format-list-numbered',
  LiveResults: 'pulse',
  Logs: 'file-document-outline',
  Errors: 'alert-outline',
  Statistics: 'chart-bar',
  BackupRestore: 'backup-restore',
  Calibration: 'scale-balance',
  Firmware: 'chip',
  Wifi: 'wifi',
  ToolInfo: 'information-outline',
  History: 'history',
  LastKnownPsets: 'format-list-numbered',
  FactoryReset: 'delete-forever-outline',
};

/** Tiles that open each of `routeNames` for the tool `serial`. */
const TileGrid = ({serial, routeNames}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {scaledWidth} = useLayout();
  const columnCount = Math.min(
    Math.max(Math.floor(scaledWidth / MIN_TILE_WIDTH), 1),
    MAX_COLUMN_COUNT,
  );

  return (
    <View style={styles.grid}>
      {routeNames.map(routeName => (
        <View
          key={routeName}
          style={[styles.cell, {width: `${Math.floor(1000 / columnCount) / 10}%`}]}>
          <NavigationTile
            label={t(`screens.${routeName}`)}
            onPress={() => navigation.navigate(routeName, {serial})}
            icon={ROUTE_ICONS[routeName]}
            isDestructive={routeName === 'FactoryReset'}
          />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.tiny},
  cell: {padding: SPACING.tiny},
});

export default TileGrid;
