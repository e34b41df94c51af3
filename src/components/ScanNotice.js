import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import Notice from './Notice.js';
import {selectDevice} from '../redux/slices/deviceSlice.js';
import {openSystemSettings} from '../redux/thunks/appThunks.js';

const SCAN_PROBLEMS = {
  permissionDenied: {icon: 'shield-alert-outline', settingsPage: 'app'},
  bluetoothOff: {icon: 'bluetooth-off', settingsPage: 'bluetooth'},
  locationOff: {icon: 'map-marker-off-outline', settingsPage: 'location'},
  scanFailed: {icon: 'alert', settingsPage: 'bluetooth'},
  unsupported: {icon: 'bluetooth-off'},
};

/** Says why the scan `status` finds no tools. Renders nothing while the scan works. */
const ScanNotice = ({status}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {permissionKind} = useSelector(selectDevice);
  const problem = SCAN_PROBLEMS[status];
  if (!problem) {
    return null;
  }
  const settingsAction = {
    label: t('scan.openSettings'),
    onPress: () => dispatch(openSystemSettings(problem.settingsPage)),
  };

  return (
    <Notice
      icon={problem.icon}
      title={t(`scan.problems.${status}.title`)}
      message={t(`scan.problems.${status}.message`, {
        permission: t(`scan.permissions.${permissionKind}`),
      })}
      actions={problem.settingsPage && [settingsAction]}
    />
  );
};

export default ScanNotice;
