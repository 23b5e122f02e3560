import {focusManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {trackDeviceStatus} from './trackDeviceStatus';

const subscribeAndUnsubscribe = () => focusManager.subscribe(jest.fn())();

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps the app state %s to a focus of %s', (appState, expectedFocus) => {
  trackDeviceStatus();
  const [, notifyChange] = AppState.addEventListener.mock.lastCall;

  AppState.currentState = appState;
  notifyChange(appState);

  expect(focusManager.isFocused()).toBe(expectedFocus);
});

it('regains the focus when Android mounts the app again in the same process', () => {
  AppState.currentState = 'background';
  trackDeviceStatus();
  subscribeAndUnsubscribe();
  AppState.currentState = 'active';

  subscribeAndUnsubscribe();

  expect(focusManager.isFocused()).toBe(true);
});
