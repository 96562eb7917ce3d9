import { AppState } from 'react-native';

import { iosLifecycleGateway } from './lifecycle';

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
])('emits the app state %s as %s', (appState, expected) => {
  const listener = jest.fn();
  iosLifecycleGateway.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1](appState);

  expect(listener).toHaveBeenCalledWith(expected);
});
