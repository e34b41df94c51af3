import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../components/dialogs/ConfirmDialog.js';
import MenuDialog from '../components/dialogs/MenuDialog.js';
import {joinDetails} from '../i18n/valueFormatters.js';

/**
 * The actions that a tool's and a configuration's slot lists share. `getMenuActions(slot, pset)`
 * returns those between Edit and Clear. Render `dialogs`, and put `addAction` in the header.
 */
export const useSlotActions = ({psets, activeSlot, onEdit, onClear, getMenuActions}) => {
  const {t} = useTranslation();
  const [menuSlot, setMenuSlot] = useState(null);
  const [clearedSlot, setClearedSlot] = useState(null);
  const firstEmptyIndex = psets.indexOf(null);
  const menuPset = menuSlot && psets[menuSlot - 1];

  const dialogs = (
    <>
      {menuSlot && (
        <MenuDialog
          title={joinDetails(t('psets.slot', {slot: menuSlot}), menuPset?.name ?? t('psets.empty'))}
          actions={[
            {label: t('common.edit'), icon: 'pencil-outline', onPress: () => onEdit(menuSlot)},
            ...getMenuActions(menuSlot, menuPset),
            menuPset && {
              label: t('psets.clear'),
              icon: 'eraser',
              tone: 'error',
              onPress: () => setClearedSlot(menuSlot),
            },
          ]}
          onDismiss={() => setMenuSlot(null)}
        />
      )}
      {clearedSlot && (
        <ConfirmDialog
          title={t('psets.clearTitle', {slot: clearedSlot})}
          message={t(
            clearedSlot === activeSlot ? 'psets.clearActiveMessage' : 'psets.clearMessage',
            {name: psets[clearedSlot - 1]?.name},
          )}
          confirmLabel={t('psets.clear')}
          onConfirm={() => onClear(clearedSlot)}
          onDismiss={() => setClearedSlot(null)}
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
