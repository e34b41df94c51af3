import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SPACING} from '../../assets/theme.js';
import NavigationTile from '../../components/NavigationTile.js';
import {useLayout} from '../../hooks/useLayout.js';
import {selectToolInfo} from '../../redux/slices/connectionSlice.js';

const MIN_TILE_WIDTH = 160;
const MAX_COLUMN_COUNT = 4;

const TILES = [
  {routeName: 'PsetList', icon: 'format-list-numbered'},
  {routeName: 'LiveResults', icon: 'pulse'},
  {routeName: 'Logs', icon: 'file-document-outline'},
  {routeName: 'Errors', icon: 'alert-outline'},
  {routeName: 'Statistics', icon: 'chart-bar'},
  {routeName: 'BackupRestore', icon: 'backup-restore'},
  {routeName: 'Calibration', icon: 'scale-balance'},
  {routeName: 'Firmware', icon: 'chip'},
  {routeName: 'Wifi', icon: 'wifi'},
  {routeName: 'ToolInfo', icon: 'information-outline'},
  {routeName: 'FactoryReset', icon: 'delete-forever-outline', isDestructive: true},
];

const TileGrid = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {scaledWidth} = useLayout();
  const {serial, wifiCapable} = useSelector(selectToolInfo);
  const tiles = TILES.filter(({routeName}) => routeName !== 'Wifi' || wifiCapable);
  const columnCount = Math.min(
    Math.max(Math.floor(scaledWidth / MIN_TILE_WIDTH), 1),
    MAX_COLUMN_COUNT,
  );

  return (
    <View style={styles.grid}>
      {tiles.map(({routeName, ...tile}) => (
        <View
          key={routeName}
          style={[styles.cell, {width: `${Math.floor(1000 / columnCount) / 10}%`}]}>
          <NavigationTile
            label={t(`screens.${routeName}`)}
            onPress={() => navigation.navigate(routeName, {serial})}
            {...tile}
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
