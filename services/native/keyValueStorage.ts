import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from '../device/keyValueStorage';

export const keyValueStorage: KeyValueStorage = createAsyncStorage('trenchlog');
