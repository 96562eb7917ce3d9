import { screen } from '@testing-library/react-native';

import { openEntryDetail, pickEntryTime, pressButton, saveEntry } from '../actions';
import { renderApp } from '../renderApp';

test('shows the picked date and time in the heading before the edit is saved', async () => {
  await renderApp();
  await saveEntry({ mood: 4 });
  await openEntryDetail();
  await pressButton('Edit');

  await pickEntryTime('2027-01-07T22:30:00.000Z');

  expect(screen.getByText('Thursday, January 7, 2027 at 10:30 PM')).toBeOnTheScreen();
});
