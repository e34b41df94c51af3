import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmDialog from './ConfirmDialog.js';

/** Asks before the screen is left while it `hasChanges`. */
const DiscardGuard = ({hasChanges}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmDialog
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        dismissLabel={t('discard.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onDismiss={() => setBlockedAction(null)}
      />
    )
  );
};

export default DiscardGuard;
