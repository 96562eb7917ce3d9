import { screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';

import { runAction } from '../actions';
import { renderApp } from '../renderApp';

function queryScrollingSaveButton() {
  return within(screen.UNSAFE_getByType(ScrollView)).queryByRole('button', { name: 'Save' });
}

test('pins Save outside the scrolling form while the keyboard is hidden', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(queryScrollingSaveButton()).toBeNull();
});

test('moves Save into the scrolling form while the keyboard is visible', async () => {
  await renderApp();

  await runAction(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } }),
  );

  expect(queryScrollingSaveButton()).toBeOnTheScreen();
});

test('lets the first tap reach a control while the keyboard is visible', async () => {
  await renderApp();

  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled');
});
