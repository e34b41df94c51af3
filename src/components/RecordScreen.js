import {useSelector} from 'react-redux';

import Screen from './Screen.js';
import ToolScreen from './ToolScreen.js';
import {joinDetails} from '../i18n/valueFormatters.js';
import {selectIsSessionTool} from '../redux/slices/connectionSlice.js';
import {selectStationLabel} from '../redux/slices/toolRecordsSlice.js';

/** The frame of a screen that shows stored data of the tool `serial`, connected or not. */
const RecordScreen = ({serial, ...screenProps}) => {
  const isSessionTool = useSelector(state => selectIsSessionTool(state, serial));
  const stationLabel = useSelector(state => selectStationLabel(state, serial));
  return isSessionTool ? (
    <ToolScreen {...screenProps} />
  ) : (
    <Screen subtitle={joinDetails(serial, stationLabel)} {...screenProps} />
  );
};

export default RecordScreen;
