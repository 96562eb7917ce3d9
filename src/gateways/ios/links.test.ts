import { Linking } from 'react-native';

import { iosLinkGateway } from './links';

test('emits the URL that opened the app', () => {
  const listener = jest.fn();
  iosLinkGateway.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'stillair://now' });

  expect(listener).toHaveBeenCalledWith('stillair://now');
});

test("opens the app's page in Settings", () => {
  iosLinkGateway.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
