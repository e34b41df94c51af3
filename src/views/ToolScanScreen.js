import {useTranslation} from 'react-i18next';

import AppText from '../components/AppText.js';
import EmptyState from '../components/EmptyState.js';
import ItemList from '../components/ItemList.js';
import LoadedFirmwareNotice from '../components/LoadedFirmwareNotice.js';
import NavigationTile from '../components/NavigationTile.js';
import NearbyToolRow from '../components/NearbyToolRow.js';
import ScanNotice from '../components/ScanNotice.js';
import Screen from '../components/Screen.js';
import WrapRow from '../components/WrapRow.js';
import {useToolScan} from '../hooks/useToolScan.js';

const ToolScanScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {status, tools} = useToolScan();

  return (
    <Screen
      title={t('screens.ToolScan')}
      headerActions={[
        {label: t('screens.Settings'), icon: 'cog', onPress: () => navigation.navigate('Settings')},
      ]}>
      <ItemList
        isGrid
        items={tools}
        getKey={tool => tool.id}
        renderItem={tool => (
          <NearbyToolRow
            tool={tool}
            onPress={() => navigation.navigate('Dashboard', {id: tool.id, serial: tool.serial})}
          />
        )}
        header={
          <>
            <ScanNotice status={status} />
            <LoadedFirmwareNotice />
            <WrapRow minItemWidth={130}>
              <NavigationTile
                icon="bookshelf"
                label={t('screens.Library')}
                onPress={() => navigation.navigate('Library')}
              />
            </WrapRow>
            <AppText variant="titleMedium" role="heading">
              {t('scan.nearbyTools')}
            </AppText>
          </>
        }
        emptyState={
          <EmptyState
            icon="bluetooth-off"
            isLoading={status === 'scanning' || status === 'starting'}
            message={t('scan.empty')}
          />
        }
      />
    </Screen>
  );
};

export default ToolScanScreen;
