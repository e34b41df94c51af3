import {useSelector} from 'react-redux';

import AppIcon from '../../components/AppIcon.js';
import DamagedFilesNotice from '../../components/DamagedFilesNotice.js';
import EmptyState from '../../components/EmptyState.js';
import ItemList from '../../components/ItemList.js';
import ListRow from '../../components/ListRow.js';
import QueryStatus from '../../components/QueryStatus.js';
import RowAvatar from '../../components/RowAvatar.js';
import Screen from '../../components/Screen.js';
import UnfinishedWriteBadge from '../../components/UnfinishedWriteBadge.js';
import {sortNewestFirst} from '../../domain/dates.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {useThunkData} from '../../hooks/useThunkData.js';
import {describeTool} from '../../i18n/valueFormatters.js';
import {selectToolRecordsBySerial} from '../../redux/slices/toolRecordsSlice.js';
import {loadToolRecords} from '../../redux/thunks/toolRecordThunks.js';

const KnownToolRow = ({record: {info, stationLabel, lastSeen, pendingWrite}, onPress}) => {
  const {formatDateTime} = useFormatters();
  const {title, subtitle} = describeTool({...info, stationLabel});
  return (
    <ListRow
      leading={<RowAvatar icon="screw-machine-flat-top" />}
      title={title}
      details={[subtitle, formatDateTime(lastSeen)]}
      trailing={<AppIcon icon="chevron-right" />}
      onPress={onPress}>
      {pendingWrite && <UnfinishedWriteBadge />}
    </ListRow>
  );
};

const KnownToolsScreen = ({navigation}) => {
  const {t} = useFormatters();
  const query = useThunkData(loadToolRecords);
  const records = Object.values(useSelector(selectToolRecordsBySerial));

  return (
    <Screen title={t('screens.KnownTools')}>
      <ItemList
        isGrid
        items={sortNewestFirst(records, record => record.lastSeen)}
        getKey={record => record.info.serial}
        renderItem={record => (
          <KnownToolRow
            record={record}
            onPress={() => navigation.navigate('KnownTool', {serial: record.info.serial})}
          />
        )}
        footer={<DamagedFilesNotice count={query.data?.damagedCount} />}
        emptyState={
          query.data ? (
            <EmptyState icon="toolbox-outline" message={t('knownTools.empty')} />
          ) : (
            <QueryStatus query={query} />
          )
        }
      />
    </Screen>
  );
};

export default KnownToolsScreen;
