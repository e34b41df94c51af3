import {useTranslation} from 'react-i18next';

import Notice from './Notice.js';

const DamagedFilesNotice = ({count}) => {
  const {t} = useTranslation();
  return count > 0 && <Notice message={t('common.damagedFiles', {count})} />;
};

export default DamagedFilesNotice;
