// The polyfills must load before uuid and i18next.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import {useState} from 'react';
import {AppRegistry} from 'react-native';

import {App} from '../../App';
import {name as appName} from '../../app.json';
import {createHttpApi} from '../../services/api/createHttpApi';
import {systemClock} from '../../services/device/clock';
import type {BuildConfiguration} from '../../services/native/buildConfiguration';
import {createNativeDevice} from '../../services/native/createNativeDevice';
import {FakeBluetooth} from '../../test/fakes/FakeBluetooth';
import {addFakeUnitMenu} from './addFakeUnitMenu';

const bluetooth = new FakeBluetooth(systemClock);
addFakeUnitMenu(bluetooth);

function Root(configuration: BuildConfiguration) {
  const [device] = useState(() => ({
    ...createNativeDevice(configuration),
    bluetooth,
  }));
  const [createApi] = useState(() => createHttpApi(configuration.apiUrl));
  return <App device={device} createApi={createApi} />;
}

AppRegistry.registerComponent(appName, () => Root);
