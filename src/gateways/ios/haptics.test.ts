import { notificationAsync, selectionAsync } from 'expo-haptics';

import { iosHapticsGateway } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
}));

test('plays a selection as selection feedback', () => {
  iosHapticsGateway.playEffect('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test.each(['success', 'warning'])('plays %s as notification feedback', (effect) => {
  iosHapticsGateway.playEffect(effect);

  expect(notificationAsync).toHaveBeenLastCalledWith(effect);
});

test('handles the rejection of an effect', () => {
  const rejection = Promise.reject(new Error('The haptic engine is unavailable'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(selectionAsync).mockReturnValueOnce(rejection);

  iosHapticsGateway.playEffect('selection');

  return expect(catchSpy.mock.results[0].value).resolves.toBeUndefined();
});
