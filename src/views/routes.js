import DashboardScreen from './dashboard/DashboardScreen.js';
import LiveResultsScreen from './liveResults/LiveResultsScreen.js';
import PsetEditorScreen from './PsetEditorScreen.js';
import PsetListScreen from './PsetListScreen.js';
import SettingsScreen from './SettingsScreen.js';
import ToolScanScreen from './ToolScanScreen.js';

/** Screens by route name. The first is the home screen. */
export const GENERAL_ROUTES = {
  ToolScan: ToolScanScreen,
  Dashboard: DashboardScreen,
  Settings: SettingsScreen,
};

/** Screens above the Dashboard, which need the state of its tool. */
export const TOOL_ROUTES = {
  PsetList: PsetListScreen,
  PsetEditor: PsetEditorScreen,
  LiveResults: LiveResultsScreen,
};
