import {useTranslation} from 'react-i18next';

import AppText from './AppText.js';
import EmptyState from './EmptyState.js';
import ItemList from './ItemList.js';
import NearbyToolRow from './NearbyToolRow.js';
import ScanNotice from './ScanNotice.js';

/** Lists the `tools` of a scan with `status`. `getRowProps(tool)` returns NearbyToolRow props. */
const NearbyToolList = ({status, tools, header, getRowProps}) => {
  const {t} = useTranslation();
  return (
    <ItemList
      isGrid
      items={tools}
      getKey={tool => tool.id}
      renderItem={tool => <NearbyToolRow tool={tool} {...getRowProps(tool)} />}
      header={
        <>
          <ScanNotice status={status} />
          {header}
          <AppText variant="titleMedium" role="heading">
            {t('scan.nearbyTools')}
          </AppText>
        </>
      }
      emptyState={
        <EmptyState
          icon="bluetooth-off"
          isLoading={status === 'scanning' || status === 'starting'}
          message={status === 'paused' ? t('scan.paused') : t('scan.empty')}
        />
      }
    />
  );
};

export default NearbyToolList;
