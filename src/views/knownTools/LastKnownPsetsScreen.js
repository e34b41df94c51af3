import {useSelector} from 'react-redux';

import Notice from '../../components/Notice.js';
import ReadOnlySlotList from '../../components/ReadOnlySlotList.js';
import RecordScreen from '../../components/RecordScreen.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {selectToolRecord} from '../../redux/slices/toolRecordsSlice.js';

const LastKnownPsetsScreen = ({route}) => {
  const {serial} = route.params;
  const {t, formatDateTime} = useFormatters();
  const {info, psets, lastSeen} = useSelector(state => selectToolRecord(state, serial));

  return (
    <RecordScreen serial={serial} title={t('screens.LastKnownPsets')}>
      <ReadOnlySlotList
        psets={psets}
        rating={info}
        header={
          <Notice
            tone="secondary"
            message={t('knownTools.psetsAsOf', {time: formatDateTime(lastSeen)})}
          />
        }
      />
    </RecordScreen>
  );
};

export default LastKnownPsetsScreen;
