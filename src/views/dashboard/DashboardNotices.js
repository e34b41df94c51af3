import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import Notice from '../../components/Notice.js';
import {selectHasRecordSaveFailed} from '../../redux/slices/toolRecordsSlice.js';

const DashboardNotices = () => {
  const {t} = useTranslation();
  const hasRecordSaveFailed = useSelector(selectHasRecordSaveFailed);
  return hasRecordSaveFailed && <Notice message={t('dashboard.recordSaveFailed')} />;
};

export default DashboardNotices;
