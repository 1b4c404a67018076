import {createHttpApi} from '../../services/api/createHttpApi';
import {fetchMessages} from '../mail';
import type {Backend} from './backend';
import {installNetworkSimulation} from './network';

export function createServerBackend(): Backend {
  const apiUrl = `${window.location.origin}/api`;
  installNetworkSimulation(apiUrl);
  return {
    description: 'Connected to the local server.',
    createApi: createHttpApi(apiUrl),
    listMessages: () => fetchMessages('/mailbox'),
  };
}
