import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import NameDialog from './NameDialog.js';
import {useWriteAction} from './useWriteAction.js';
import MenuDialog from '../../components/dialogs/MenuDialog.js';
import {
  duplicateLibraryItem,
  renameLibraryItem,
  shareLibraryItem,
} from '../../redux/thunks/libraryThunks.js';

/** The actions of the item `summary`, which is null while the menu is closed. */
const ItemMenu = ({summary, operation, onDelete, onDismiss}) => {
  const {t} = useTranslation();
  const writeAction = useWriteAction(summary?.id);
  const [prompt, setPrompt] = useState(null);

  const createNameAction = (label, icon, createThunk) => ({
    label,
    icon,
    onPress: () => setPrompt({label, createThunk, summary}),
  });

  const getActions = ({id: itemId, type}) => [
    type !== 'pset' && writeAction,
    {
      label: t('common.share'),
      icon: 'share-variant',
      onPress: () => operation.runThunk(shareLibraryItem(itemId)),
    },
    createNameAction(t('library.rename'), 'rename-outline', renameLibraryItem),
    createNameAction(t('library.duplicate'), 'content-copy', duplicateLibraryItem),
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      tone: 'error',
      onPress: () => onDelete(summary),
    },
  ];

  return (
    <>
      {summary && (
        <MenuDialog title={summary.name} actions={getActions(summary)} onDismiss={onDismiss} />
      )}
      {prompt && (
        <NameDialog
          title={prompt.label}
          itemType={prompt.summary.type}
          initialText={prompt.summary.name}
          onSubmit={name => operation.runThunk(prompt.createThunk(prompt.summary.id, name))}
          onDismiss={() => setPrompt(null)}
        />
      )}
    </>
  );
};

export default ItemMenu;
