const SAMPLE_ERROR_EVENT = {code: 202, severity: 'fault'};

/** Returns the `{label, runControl}` actions that the browser page and the phone's dev menu offer. */
export const createSimulatorControls = ({tools, toolLink, permissions, returnToForeground}) => {
  let lastTool = tools[0];
  const getTool = () => (lastTool = tools.find(tool => tool.isConnected()) ?? lastTool);

  const setInRange = isInRange => {
    const tool = getTool();
    tool.isInRange = isInRange;
    if (!isInRange) {
      tool.dropConnection();
    }
  };

  const setPermission = isGranted => {
    permissions.isGranted = isGranted;
    returnToForeground?.();
  };

  const controls = {
    'Pull trigger: OK': () => getTool().pullTrigger(),
    'Pull trigger: NOK': () => getTool().pullTrigger({status: 'NOK'}),
    'Raise an error': () => getTool().emitErrorEvent(SAMPLE_ERROR_EVENT),
    'Raise an unknown error': () => getTool().emitErrorEvent({code: 9999}),
    'Answer BUSY once': () => getTool().addFault({type: 'error', err: 'BUSY'}),
    'Drop the link': () => getTool().dropConnection(),
    'Drop the link mid-restore': () =>
      getTool().addFault({op: 'writePset', type: 'disconnectAfter'}),
    'Clear Pset 2 elsewhere': () => {
      getTool().state.psets[1] = null;
      getTool().dropConnection();
    },
    'Leave range': () => setInRange(false),
    'Return to range': () => setInRange(true),
    'Drain the battery': () => getTool().emitStatus({batteryPct: 12}),
    'Charge the battery': () => getTool().emitStatus({batteryPct: 100}),
    'Turn Bluetooth off': () => toolLink.setBluetoothState('off'),
    'Turn Bluetooth on': () => toolLink.setBluetoothState('on'),
    'Deny permission': () => setPermission(false),
    'Grant permission': () => setPermission(true),
  };
  return Object.entries(controls).map(([label, runControl]) => ({label, runControl}));
};
