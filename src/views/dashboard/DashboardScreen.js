import {usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import DashboardNotices from './DashboardNotices.js';
import NokAlert from './NokAlert.js';
import ToolSummaryCard from './ToolSummaryCard.js';
import Columns from '../../components/Columns.js';
import EmptyState from '../../components/EmptyState.js';
import LatestResultCard from '../../components/LatestResultCard.js';
import ScrollContent from '../../components/ScrollContent.js';
import TileGrid from '../../components/TileGrid.js';
import ToolScreen from '../../components/ToolScreen.js';
import {AppError} from '../../domain/appError.js';
import {useOperation} from '../../hooks/useOperation.js';
import {useStationLabelAction} from '../../hooks/useStationLabelAction.js';
import {describeTool} from '../../i18n/valueFormatters.js';
import {
  selectConnectionStatus,
  selectIsWriting,
  selectToolInfo,
} from '../../redux/slices/connectionSlice.js';
import {selectLatestResult} from '../../redux/slices/liveResultsSlice.js';
import {selectStationLabel} from '../../redux/slices/toolRecordsSlice.js';
import {identifyTool, openToolSession} from '../../redux/thunks/connectionThunks.js';

const ROUTE_NAMES = [
  'PsetList',
  'LiveResults',
  'Logs',
  'Errors',
  'Statistics',
  'History',
  'BackupRestore',
  'Calibration',
  'Firmware',
  'Wifi',
  'ToolInfo',
  'FactoryReset',
];

// A component of its own, so that a result does not re-render the whole Dashboard.
const LiveResultCard = () => <LatestResultCard result={useSelector(selectLatestResult)} />;

/** The session with the tool lasts as long as this screen is in the stack. */
const DashboardScreen = ({route}) => {
  const {id, serial: advertisedSerial} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const operation = useOperation();
  const info = useSelector(selectToolInfo);
  const status = useSelector(selectConnectionStatus);
  const serial = info?.serial ?? advertisedSerial;
  const stationLabel = useSelector(state => selectStationLabel(state, serial));
  const {title, subtitle} = describeTool({serial, model: info?.model, stationLabel});
  const {labelAction, labelDialog} = useStationLabelAction(serial, operation);

  useEffect(
    () => dispatch(openToolSession({id, serial: advertisedSerial})),
    [dispatch, id, advertisedSerial],
  );

  usePreventRemove(useSelector(selectIsWriting), () =>
    operation.showError(
      new AppError('WRITE_IN_PROGRESS', 'leaving would disconnect during a write'),
    ),
  );

  const identifyAction = {
    label: t('dashboard.identify'),
    icon: 'lightbulb-on-outline',
    disabled: status !== 'connected',
    onPress: () => operation.runThunk(identifyTool(), t('dashboard.identified')),
  };

  return (
    <ToolScreen
      title={title || t('scan.unknownTool')}
      subtitle={subtitle}
      headerActions={[labelAction, identifyAction]}
      operation={operation}>
      {info ? (
        <ScrollContent>
          <DashboardNotices operation={operation} />
          <Columns>
            <LiveResultCard />
            <ToolSummaryCard />
          </Columns>
          <TileGrid
            serial={serial}
            routeNames={ROUTE_NAMES.filter(name => name !== 'Wifi' || info.wifiCapable)}
          />
        </ScrollContent>
      ) : (
        status !== 'failed' && <EmptyState isLoading message={t('connection.connectingHint')} />
      )}
      <NokAlert />
      {labelDialog}
    </ToolScreen>
  );
};

export default DashboardScreen;
