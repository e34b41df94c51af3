import {useTranslation} from 'react-i18next';

import QueryStatus from '../../components/QueryStatus.js';
import Screen from '../../components/Screen.js';
import ScrollContent from '../../components/ScrollContent.js';
import {useLibraryItem} from '../../hooks/useLibraryItem.js';

/** Shows `renderItem(item)` once the item is read, and a loading or error screen until then. */
const LibraryItemLoader = ({itemId, renderItem}) => {
  const {t} = useTranslation();
  const query = useLibraryItem(itemId);

  if (query.data && !query.error) {
    return renderItem(query.data);
  }
  return (
    <Screen title={t('screens.Library')}>
      <ScrollContent>
        <QueryStatus query={query} />
      </ScrollContent>
    </Screen>
  );
};

export default LibraryItemLoader;
