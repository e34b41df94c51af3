import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import LoadedFirmwareNotice from '../components/LoadedFirmwareNotice.js';
import NavigationTile from '../components/NavigationTile.js';
import NearbyToolList from '../components/NearbyToolList.js';
import Notice from '../components/Notice.js';
import Screen from '../components/Screen.js';
import WrapRow from '../components/WrapRow.js';
import {useToolScan} from '../hooks/useToolScan.js';
import {rolloutClosed, selectIsRollingOut, selectRollout} from '../redux/slices/rolloutSlice.js';

const ToolScanScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const rollout = useSelector(selectRollout);
  const isRollingOut = useSelector(selectIsRollingOut);
  // A rollout connects to tools itself.
  const scan = useToolScan({isPaused: isRollingOut});

  return (
    <Screen
      title={t('screens.ToolScan')}
      headerActions={[
        {label: t('screens.Settings'), icon: 'cog', onPress: () => navigation.navigate('Settings')},
      ]}>
      <NearbyToolList
        {...scan}
        getRowProps={({id, serial}) => ({
          onPress: () => navigation.navigate('Dashboard', {id, serial}),
        })}
        header={
          <>
            <LoadedFirmwareNotice />
            {rollout && (
              <Notice
                tone="primary"
                icon="source-branch"
                title={t('screens.Rollout')}
                message={rollout.target.sourceName}
                actions={[{label: t('common.show'), onPress: () => navigation.navigate('Rollout')}]}
                onDismiss={isRollingOut ? undefined : () => dispatch(rolloutClosed())}
              />
            )}
            <WrapRow minItemWidth={130}>
              <NavigationTile
                icon="bookshelf"
                label={t('screens.Library')}
                onPress={() => navigation.navigate('Library')}
              />
              <NavigationTile
                icon="toolbox-outline"
                label={t('screens.KnownTools')}
                onPress={() => navigation.navigate('KnownTools')}
              />
            </WrapRow>
          </>
        }
      />
    </Screen>
  );
};

export default ToolScanScreen;
