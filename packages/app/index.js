import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { PhoneApp } from './src/native/PhoneApp';

AppRegistry.registerComponent(name, () => PhoneApp);
