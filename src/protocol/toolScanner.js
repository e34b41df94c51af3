const PUBLISH_INTERVAL_MS = 1000;
const SCAN_RETRY_DELAY_MS = 10_000;
const TOOL_EXPIRY_MS = 60_000;
const STATUS_BY_BLUETOOTH_STATE = {
  on: 'scanning',
  off: 'bluetoothOff',
  unauthorized: 'permissionDenied',
  unsupported: 'unsupported',
  unknown: 'starting',
};

// Sorting by rssi would reorder the rows on each update, and a tap could hit the wrong tool.
const compareTools = (first, second) =>
  (first.serial ?? first.id) < (second.serial ?? second.id) ? -1 : 1;

/**
 * Scans whenever permission and radio allow it, until the returned function is called.
 * `onChange({status, tools})` reports the status starting, scanning, permissionDenied,
 * bluetoothOff, locationOff, unsupported or scanFailed. `getPermission` resolves with the initial
 * permission and may show the system prompt.
 */
export const startToolScanner = ({toolLink, permissions, device}, {getPermission, onChange}) => {
  const toolsById = new Map();
  let status = 'starting';
  let isStopped = false;
  let stopScan = null;
  let removeStateListener = null;
  let retryTimeoutId = null;

  const publishChange = () => {
    const tools = [...toolsById.values()].filter(
      ({lastSeenMs}) => Date.now() - lastSeenMs < TOOL_EXPIRY_MS,
    );
    onChange({status, tools: status === 'scanning' ? tools.sort(compareTools) : []});
  };

  const setStatus = newStatus => {
    status = newStatus;
    publishChange();
  };

  const endScan = () => {
    clearTimeout(retryTimeoutId);
    stopScan?.();
    stopScan = null;
  };

  const handleAdvertisement = ({id, localName, cachedName, serial, rssi}) => {
    const knownTool = toolsById.get(id);
    toolsById.set(id, {
      id,
      name: localName ?? knownTool?.name ?? cachedName,
      serial: serial ?? knownTool?.serial ?? null,
      rssi,
      lastSeenMs: Date.now(),
    });
    if (!knownTool || status !== 'scanning') {
      setStatus('scanning');
    }
  };

  const handleScanError = error => {
    endScan();
    setStatus(error.code === 'LOCATION_OFF' ? 'locationOff' : 'scanFailed');
    retryTimeoutId = setTimeout(beginScan, SCAN_RETRY_DELAY_MS);
  };

  const beginScan = () => {
    stopScan = toolLink.startScan({onAdvertisement: handleAdvertisement, onError: handleScanError});
  };

  const handleBluetoothState = state => {
    endScan();
    setStatus(STATUS_BY_BLUETOOTH_STATE[state]);
    if (state === 'on') {
      beginScan();
    }
  };

  const releaseRadio = () => {
    endScan();
    removeStateListener?.();
    removeStateListener = null;
  };

  const handlePermission = isGranted => {
    if (isStopped) {
      return;
    }
    releaseRadio();
    if (isGranted) {
      removeStateListener = toolLink.addStateListener(handleBluetoothState);
    } else {
      setStatus('permissionDenied');
    }
  };

  const applyPermission = permission =>
    permission.then(handlePermission, () => handlePermission(false));

  const intervalId = setInterval(publishChange, PUBLISH_INTERVAL_MS);
  // Only checks: the Android prompt itself pauses the app, so requesting here would loop.
  const removeForegroundListener = device.addForegroundListener(() =>
    applyPermission(permissions.checkPermission()),
  );
  applyPermission(getPermission());

  return () => {
    isStopped = true;
    releaseRadio();
    clearInterval(intervalId);
    removeForegroundListener();
  };
};
