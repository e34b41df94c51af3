import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import CreateItemButtons from './CreateItemButtons.js';
import ItemMenu from './ItemMenu.js';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog.js';
import LibraryList from '../../components/LibraryList.js';
import Screen from '../../components/Screen.js';
import {ITEM_TYPES} from '../../domain/libraryItem.js';
import {useImportAction} from '../../hooks/useImportAction.js';
import {useOperation} from '../../hooks/useOperation.js';
import {useSelection} from '../../hooks/useSelection.js';
import {deleteLibraryItems} from '../../redux/thunks/libraryThunks.js';

const LibraryScreen = ({navigation}) => {
  const {t} = useTranslation();
  const operation = useOperation();
  const {selectedIds, setSelectedIds, toggleId} = useSelection();
  const [menuSummary, setMenuSummary] = useState(null);
  const [deletion, setDeletion] = useState(null);
  const importAction = useImportAction(operation);
  const isSelecting = selectedIds.length > 0;

  // Back ends the selection before it leaves the screen.
  usePreventRemove(isSelecting, () => setSelectedIds([]));

  const getRowProps = summary => {
    const {id, type, name} = summary;
    return isSelecting
      ? {
          isChecked: selectedIds.includes(id),
          onPress: () => toggleId(id),
          onLongPress: () => toggleId(id),
        }
      : {
          action: {
            icon: 'dots-vertical',
            label: t('common.actionsFor', {name}),
            onPress: () => setMenuSummary(summary),
          },
          onPress: () =>
            navigation.navigate(type === 'pset' ? 'LibraryPset' : 'Configuration', {itemId: id}),
          onLongPress: () => toggleId(id),
        };
  };

  const deleteAction = {
    label: t('common.delete'),
    icon: 'trash-can-outline',
    onPress: () =>
      setDeletion({
        ids: selectedIds,
        title: t('library.deleteSeveral', {count: selectedIds.length}),
      }),
  };

  const deleteItems = () => {
    setSelectedIds([]);
    operation.runThunk(deleteLibraryItems(deletion.ids));
  };

  return (
    <Screen
      title={
        isSelecting ? t('library.selected', {itemCount: selectedIds.length}) : t('screens.Library')
      }
      headerActions={[isSelecting ? deleteAction : importAction]}
      operation={operation}>
      <LibraryList
        types={ITEM_TYPES}
        header={<CreateItemButtons operation={operation} />}
        emptyMessage={t('library.empty')}
        onFilterChange={() => setSelectedIds([])}
        getRowProps={getRowProps}
      />
      <ItemMenu
        summary={menuSummary}
        operation={operation}
        onDelete={({id, name}) => setDeletion({ids: [id], title: t('common.deleteNamed', {name})})}
        onDismiss={() => setMenuSummary(null)}
      />
      {deletion && (
        <ConfirmDialog
          title={deletion.title}
          message={t('library.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteItems}
          onDismiss={() => setDeletion(null)}
        />
      )}
    </Screen>
  );
};

export default LibraryScreen;
