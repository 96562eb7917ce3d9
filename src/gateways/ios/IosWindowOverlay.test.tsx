import { render, screen, within } from '@testing-library/react-native';
import { Text } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { IosWindowOverlay } from './IosWindowOverlay';

test('renders its children in a FullWindowOverlay', () => {
  render(
    <IosWindowOverlay>
      <Text>Locked</Text>
    </IosWindowOverlay>,
  );

  expect(within(screen.UNSAFE_getByType(FullWindowOverlay)).getByText('Locked')).toBeOnTheScreen();
});
