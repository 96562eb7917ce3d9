import { notificationAsync, selectionAsync } from 'expo-haptics';

import { iosHapticsGateway } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test('plays a selection as selection feedback', () => {
  iosHapticsGateway.playEffect('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test.each(['success', 'warning'])('plays %s as notification feedback', (effect) => {
  iosHapticsGateway.playEffect(effect);

  expect(notificationAsync).toHaveBeenLastCalledWith(effect);
});
