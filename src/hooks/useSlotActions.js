import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../components/dialogs/ConfirmDialog.js';
import MenuDialog from '../components/dialogs/MenuDialog.js';
import {createPsetContent} from '../domain/libraryItem.js';
import {joinDetails} from '../i18n/valueFormatters.js';
import {addLibraryItem} from '../redux/thunks/libraryThunks.js';

/**
 * The actions that a tool's and a configuration's slot lists share. `source` is the `{toolModel,
 * origin}` of a Pset that is saved to the library. Render `dialogs`, and put `addAction` in the header.
 */
export const useSlotActions = ({
  psets,
  activeSlot,
  source,
  operation,
  onEdit,
  onActivate,
  onLoad,
  onClear,
}) => {
  const {t} = useTranslation();
  const [menuSlot, setMenuSlot] = useState(null);
  const [slotToClear, setSlotToClear] = useState(null);
  const firstEmptyIndex = psets.indexOf(null);
  const menuPset = menuSlot && psets[menuSlot - 1];

  const saveToLibrary = pset =>
    operation.runThunk(
      addLibraryItem(createPsetContent(pset, source)),
      t('library.saved', {name: pset.name}),
    );

  const dialogs = (
    <>
      {menuSlot && (
        <MenuDialog
          title={joinDetails(t('psets.slot', {slot: menuSlot}), menuPset?.name ?? t('psets.empty'))}
          actions={[
            {label: t('common.edit'), icon: 'pencil-outline', onPress: () => onEdit(menuSlot)},
            menuPset &&
              onActivate &&
              menuSlot !== activeSlot && {
                label: t('psets.activate'),
                icon: 'play-circle-outline',
                onPress: () => onActivate(menuSlot),
              },
            menuPset && {
              label: t('psets.saveToLibrary'),
              icon: 'bookmark-plus-outline',
              onPress: () => saveToLibrary(menuPset),
            },
            {label: t('psets.loadFromLibrary'), icon: 'bookshelf', onPress: () => onLoad(menuSlot)},
            menuPset && {
              label: t('psets.clear'),
              icon: 'eraser',
              tone: 'error',
              onPress: () => setSlotToClear(menuSlot),
            },
          ]}
          onDismiss={() => setMenuSlot(null)}
        />
      )}
      {slotToClear && (
        <ConfirmDialog
          title={t('psets.clearTitle', {slot: slotToClear})}
          message={t(
            slotToClear === activeSlot ? 'psets.clearActiveMessage' : 'psets.clearMessage',
            {name: psets[slotToClear - 1]?.name},
          )}
          confirmLabel={t('psets.clear')}
          onConfirm={() => onClear(slotToClear)}
          onDismiss={() => setSlotToClear(null)}
        />
      )}
    </>
  );

  return {
    dialogs,
    openMenu: setMenuSlot,
    addAction: {
      label: t('psets.add'),
      icon: 'plus',
      disabled: firstEmptyIndex === -1,
      onPress: () => onEdit(firstEmptyIndex + 1),
    },
  };
};
