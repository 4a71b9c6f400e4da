import './support/nativeModules';
import { NativeModules } from 'react-native';
import { createConnectivity } from '../../src/native/connectivity';

// NetInfo copies its module's methods when it loads, so all tests share this one.
const getCurrentState = jest.fn();

beforeEach(() => {
  NativeModules.RNCNetInfo.getCurrentState = getCurrentState;
});

test.each([
  { type: 'wifi', isConnected: true, expected: true },
  { type: 'none', isConnected: false, expected: false },
  { type: 'unknown', isConnected: false, expected: true },
])('network type $type reads as $expected', async ({ expected, ...state }) => {
  getCurrentState.mockResolvedValue(state);

  expect(await createConnectivity().isConnected()).toBe(expected);
});

test('reading the state sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({});
  getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

  await createConnectivity().isConnected();

  expect(fetchSpy).not.toHaveBeenCalled();
});
