import { Appearance } from 'react-native';

import { iosAppearanceGateway } from './appearance';

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('applies the preference %s as the native scheme %s', (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  iosAppearanceGateway.applyPreference(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
