import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import LockNotice from '../../components/LockNotice.js';
import Notice from '../../components/Notice.js';
import {selectHasRecordSaveFailed} from '../../redux/slices/toolRecordsSlice.js';

const DashboardNotices = ({operation}) => {
  const {t} = useTranslation();
  const hasRecordSaveFailed = useSelector(selectHasRecordSaveFailed);
  return (
    <>
      <LockNotice operation={operation} />
      {hasRecordSaveFailed && <Notice message={t('dashboard.recordSaveFailed')} />}
    </>
  );
};

export default DashboardNotices;
