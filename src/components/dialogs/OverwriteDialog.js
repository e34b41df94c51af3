import {useTranslation} from 'react-i18next';

import Notice from '../Notice.js';
import PsetDiff from '../PsetDiff.js';
import ConfirmDialog from './ConfirmDialog.js';

const OverwriteDialog = ({slot, oldPset, newPset, isActive, onConfirm, onDismiss, children}) => {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      title={t('psets.overwriteTitle', {slot})}
      message={t('psets.overwriteMessage', {name: oldPset.name})}
      confirmLabel={t('psets.overwrite')}
      onConfirm={onConfirm}
      onDismiss={onDismiss}>
      {isActive && <Notice message={t('psets.activeWarning')} />}
      {children}
      <PsetDiff oldPset={oldPset} newPset={newPset} />
    </ConfirmDialog>
  );
};

export default OverwriteDialog;
