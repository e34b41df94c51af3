import 'react-native-get-random-values';
import {AppRegistry, DevSettings} from 'react-native';

import App from '../../App.js';
import {name as appName} from '../../app.json';
import {createPhoneServices} from '../../src/adapters/phoneServices.js';
import {createFakePermissions} from '../../test/fakes/fakeServices.js';
import {createFakeToolLink} from '../../test/fakes/fakeToolLink.js';
import {createSampleTools} from '../sampleTools.js';
import {createSimulatorControls} from '../simulatorControls.js';

const tools = createSampleTools();
const fakes = {toolLink: createFakeToolLink({tools}), permissions: createFakePermissions()};
const services = {...createPhoneServices(), ...fakes};

for (const {label, runControl} of createSimulatorControls({tools, ...fakes})) {
  DevSettings.addMenuItem(label, runControl);
}

const SimulatedToolsApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => SimulatedToolsApp);
