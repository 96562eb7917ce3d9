import { fireEvent, screen } from '@testing-library/react-native';

import { QUIET_LINES } from '../../src/domain/quietLines';
import {
  advanceTime,
  doubleTapButton,
  enterText,
  runAction,
  saveEntry,
  selectMood,
} from '../actions';
import { renderApp } from '../renderApp';

test('shows the line for 4 seconds', async () => {
  await renderApp();
  await saveEntry({ mood: 4 });

  await advanceTime(3999);
  expect(screen.getByRole('status')).toBeOnTheScreen();

  await advanceTime(1);
  expect(screen.queryByRole('status')).not.toBeOnTheScreen();
});

test('resets the form when the line ends', async () => {
  await renderApp();
  await saveEntry({ mood: 4, note: 'busy day' });

  await advanceTime(4000);

  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('announces the line', async () => {
  const { fakes } = await renderApp();

  await saveEntry({ mood: 4 });

  expect(QUIET_LINES).toContain(fakes.accessibility.announcements.at(-1));
});

test('does not repeat the previous line after a restart', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.01);
  const { restartApp } = await renderApp();
  await saveEntry({ mood: 4 });
  await restartApp();

  await saveEntry({ mood: 4 });
  random.mockRestore();

  expect(screen.getByRole('status')).toHaveTextContent(QUIET_LINES[1]);
});

test('stores three entries for two saves and a double tap on Save', async () => {
  const { sqlite } = await renderApp();
  await saveEntry({ mood: 1 });
  await advanceTime(60_000);
  await saveEntry({ mood: 2 });
  await advanceTime(60_000);
  await selectMood(3);

  await doubleTapButton('Save');

  expect(sqlite.selectRows('SELECT mood FROM entries ORDER BY mood')).toEqual([
    { mood: 1 },
    { mood: 2 },
    { mood: 3 },
  ]);
});

test('starts a fresh entry when the form is touched during the line', async () => {
  await renderApp();
  await saveEntry({ mood: 4, tags: ['Headache'] });

  await selectMood(4);

  expect(screen.queryByRole('status')).not.toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Mood 4, Good' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Headache' })).not.toBeChecked();
});

test('keeps input made during the line when the 4 seconds have passed', async () => {
  await renderApp();
  await saveEntry({ mood: 4, note: 'first' });
  await enterText('Note', 'second');

  await advanceTime(4000);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('second');
});

test('applies a tap made while the save is in progress to the next entry', async () => {
  const { sqlite } = await renderApp();
  await selectMood(4);

  await runAction(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Fatigue' }));
  });

  expect(sqlite.selectRows('SELECT tags FROM entries')).toEqual([{ tags: '[]' }]);
  expect(screen.getByRole('checkbox', { name: 'Fatigue' })).toBeChecked();
});

test('does not start an entry from an autocorrection that follows Save', async () => {
  await renderApp();
  await saveEntry({ mood: 4, note: 'busy dya' });

  await runAction(() => fireEvent.changeText(screen.getByLabelText('Note'), 'busy day'));

  expect(screen.getByRole('status')).toBeOnTheScreen();
});
