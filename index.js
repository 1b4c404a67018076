// The polyfills must load before uuid and i18next.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import {useState} from 'react';
import {AppRegistry} from 'react-native';

import {App} from './App';
import {name as appName} from './app.json';
import {createHttpApi} from './services/api/createHttpApi';
import {createNativeDevice} from './services/native/createNativeDevice';

/** @param {import('./services/native/buildConfiguration').BuildConfiguration} configuration */
function Root(configuration) {
  const [device] = useState(() => createNativeDevice(configuration));
  const [createApi] = useState(() => createHttpApi(configuration.apiUrl));
  return <App device={device} createApi={createApi} />;
}

AppRegistry.registerComponent(appName, () => Root);
