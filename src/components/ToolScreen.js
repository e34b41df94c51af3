import {useIsFocused} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';

import ErrorNotice from './ErrorNotice.js';
import Notice from './Notice.js';
import Screen from './Screen.js';
import {useAnnouncement} from '../hooks/useAnnouncement.js';
import {useFormatters} from '../hooks/useFormatters.js';
import {joinDetails} from '../i18n/valueFormatters.js';
import {
  selectConnectionError,
  selectConnectionStatus,
  selectToolInfo,
} from '../redux/slices/connectionSlice.js';
import {selectStationLabel} from '../redux/slices/toolRecordsSlice.js';
import {reconnectTool} from '../redux/thunks/connectionThunks.js';

const ConnectionNotice = ({status}) => {
  const {t, formatError} = useFormatters();
  const dispatch = useDispatch();
  const error = useSelector(selectConnectionError);
  const isFocused = useIsFocused();
  useAnnouncement(isFocused && status === 'reconnecting' && t('connection.lost'));

  if (status === 'failed') {
    return <ErrorNotice error={error} onRetry={() => dispatch(reconnectTool())} />;
  }
  return (
    <Notice
      icon="bluetooth-off"
      title={t('connection.lost')}
      message={error?.code === 'BLUETOOTH_OFF' ? formatError(error) : t('connection.lostHint')}
    />
  );
};

/** A Screen that names the session's tool and reports a lost connection. */
const ToolScreen = screenProps => {
  const status = useSelector(selectConnectionStatus);
  const serial = useSelector(state => selectToolInfo(state)?.serial);
  const stationLabel = useSelector(state => selectStationLabel(state, serial));
  const isDisconnected = status === 'reconnecting' || status === 'failed';

  return (
    <Screen
      subtitle={joinDetails(serial, stationLabel)}
      notice={isDisconnected && <ConnectionNotice status={status} />}
      {...screenProps}
    />
  );
};

export default ToolScreen;
