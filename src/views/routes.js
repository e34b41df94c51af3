import BackupRestoreScreen from './BackupRestoreScreen.js';
import CalibrationScreen from './calibration/CalibrationScreen.js';
import DashboardScreen from './dashboard/DashboardScreen.js';
import ErrorsScreen from './ErrorsScreen.js';
import FactoryResetScreen from './FactoryResetScreen.js';
import FirmwareScreen from './FirmwareScreen.js';
import HistoryScreen from './HistoryScreen.js';
import KnownToolScreen from './knownTools/KnownToolScreen.js';
import KnownToolsScreen from './knownTools/KnownToolsScreen.js';
import LastKnownPsetsScreen from './knownTools/LastKnownPsetsScreen.js';
import ConfigurationLoadPsetScreen from './library/ConfigurationLoadPsetScreen.js';
import ConfigurationPsetScreen from './library/ConfigurationPsetScreen.js';
import ConfigurationScreen from './library/ConfigurationScreen.js';
import LibraryPsetScreen from './library/LibraryPsetScreen.js';
import LibraryScreen from './library/LibraryScreen.js';
import LiveResultsScreen from './liveResults/LiveResultsScreen.js';
import LoadPsetScreen from './LoadPsetScreen.js';
import LogsScreen from './LogsScreen.js';
import PsetEditorScreen from './PsetEditorScreen.js';
import PsetListScreen from './PsetListScreen.js';
import RestoreReviewScreen from './restoreReview/RestoreReviewScreen.js';
import RolloutScreen from './rollout/RolloutScreen.js';
import RolloutSelectionScreen from './rollout/RolloutSelectionScreen.js';
import SettingsScreen from './settings/SettingsScreen.js';
import PsetStatisticsScreen from './statistics/PsetStatisticsScreen.js';
import StatisticsScreen from './statistics/StatisticsScreen.js';
import ToolInfoScreen from './ToolInfoScreen.js';
import ToolScanScreen from './ToolScanScreen.js';
import WifiScreen from './wifi/WifiScreen.js';

/** Screens by route name. The first is the home screen. */
export const GENERAL_ROUTES = {
  ToolScan: ToolScanScreen,
  Dashboard: DashboardScreen,
  Settings: SettingsScreen,
  Library: LibraryScreen,
  LibraryPset: LibraryPsetScreen,
  Configuration: ConfigurationScreen,
  ConfigurationPset: ConfigurationPsetScreen,
  ConfigurationLoadPset: ConfigurationLoadPsetScreen,
  Logs: LogsScreen,
  Calibration: CalibrationScreen,
  History: HistoryScreen,
  KnownTools: KnownToolsScreen,
  KnownTool: KnownToolScreen,
  LastKnownPsets: LastKnownPsetsScreen,
  RolloutSelection: RolloutSelectionScreen,
  Rollout: RolloutScreen,
};

/** Screens above the Dashboard, which need the state of its tool. */
export const TOOL_ROUTES = {
  PsetList: PsetListScreen,
  PsetEditor: PsetEditorScreen,
  LoadPset: LoadPsetScreen,
  LiveResults: LiveResultsScreen,
  Errors: ErrorsScreen,
  Statistics: StatisticsScreen,
  PsetStatistics: PsetStatisticsScreen,
  BackupRestore: BackupRestoreScreen,
  RestoreReview: RestoreReviewScreen,
  Firmware: FirmwareScreen,
  Wifi: WifiScreen,
  ToolInfo: ToolInfoScreen,
  FactoryReset: FactoryResetScreen,
};
