import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { watchConnection, watchForeground } from './connectivity';

it('never lets NetInfo probe an outside host', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it('is offline only when the phone says that it is not connected', () => {
  const listener = jest.fn();
  watchConnection(listener);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, false, true]) report({ isConnected, isInternetReachable: false });
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

it('reports a return to the foreground, and not leaving it', () => {
  const listener = jest.fn();
  watchForeground(listener);
  const [, report] = AppState.addEventListener.mock.lastCall;
  for (const state of ['inactive', 'background', 'active']) report(state);
  expect(listener).toHaveBeenCalledTimes(1);
});
