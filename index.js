import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';

import App from './App.js';
import {name as appName} from './app.json';
import {createPhoneServices} from './src/adapters/phoneServices.js';

const services = createPhoneServices();
const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
