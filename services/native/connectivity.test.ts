import NetInfo from '@react-native-community/netinfo';

import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://api.example.com';

function getConfiguration() {
  createConnectivity(API_URL);
  return NetInfo.configure.mock.lastCall[0];
}

test("probes the API's health route on both platforms", () => {
  expect(getConfiguration()).toMatchObject({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
});

test.each([
  ['the API', true, 200, 'application/json'],
  ['a captive portal', false, 200, 'text/html'],
  ["a proxy's 502", true, 502, 'text/html'],
])('an answer from %s gives online=%s', async (_, expected, status, type) => {
  const response = new Response('', {status, headers: {'content-type': type}});

  expect(await getConfiguration().reachabilityTest(response)).toBe(expected);
});

test('reports each change once, without waiting for the probe', () => {
  const reports = [];
  createConnectivity(API_URL).watchOnline(isOnline => reports.push(isOnline));

  [
    {isConnected: null, isInternetReachable: null},
    {isConnected: true, isInternetReachable: null},
    {isConnected: true, isInternetReachable: true},
    {isConnected: true, isInternetReachable: false},
    {isConnected: false, isInternetReachable: false},
  ].forEach(NetInfo.addEventListener.mock.lastCall[0]);

  expect(reports).toEqual([true, false]);
});
