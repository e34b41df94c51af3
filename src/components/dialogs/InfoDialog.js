import {useTranslation} from 'react-i18next';

import DialogFrame from './DialogFrame.js';
import DialogPortal from './DialogPortal.js';

const InfoDialog = frameProps => {
  const {t} = useTranslation();
  return (
    <DialogPortal>
      <DialogFrame dismissLabel={t('common.close')} {...frameProps} />
    </DialogPortal>
  );
};

export default InfoDialog;
