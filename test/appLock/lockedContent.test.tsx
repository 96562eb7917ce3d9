import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import {
  fillForm,
  finishMeasurement,
  moveToForeground,
  openEntryDetail,
  openTab,
  pressAlertButton,
  pressButton,
  reopenApp,
  runAction,
} from '../actions';
import { NOW } from '../createDevice';
import { WINDOW_OVERLAY_TEST_ID } from '../fakes/FakeWindowOverlay';
import { createEntry } from '../fakes/records';
import { renderApp } from '../renderApp';
import {
  closePrompt,
  queryLockScreen,
  queryNowHeading,
  renderLockedApp,
  renderUnlockedApp,
} from './appLockActions';

describe('while the app is locked', () => {
  test('the lock screen is in the window overlay', async () => {
    await renderLockedApp();

    expect(screen.getByTestId(WINDOW_OVERLAY_TEST_ID)).toContainElement(queryLockScreen());
  });

  test('VoiceOver reaches no button but Unlock, even with a sheet open', async () => {
    const { fakes } = await renderUnlockedApp();
    await pressButton('About these readings');

    await reopenApp(fakes);

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock with Face ID');
  });

  test('the hidden screens announce nothing', async () => {
    const { fakes } = await renderLockedApp({
      configureFakes: ({ pressureSource }) => {
        pressureSource.isPermissionGranted = false;
      },
    });

    expect(fakes.accessibility.announcements).toEqual([]);
  });

  test('the keyboard is dismissed', async () => {
    const { fakes } = await renderUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await reopenApp(fakes);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('measuring continues', async () => {
    const { sqlite } = await renderLockedApp();

    await finishMeasurement();

    expect(sqlite.selectRows('SELECT hPa FROM readings')).toEqual([{ hPa: 1013.2 }]);
  });

  test('confirming an alert that was already open deletes nothing', async () => {
    const { fakes, sqlite } = await renderUnlockedApp({ entries: [createEntry(NOW)] });
    await openEntryDetail();
    await pressButton('Delete entry');
    await reopenApp(fakes);
    await closePrompt(fakes, 'canceled');

    await pressAlertButton(fakes, 'Delete');

    expect(sqlite.selectRows('SELECT id FROM entries')).toHaveLength(1);
  });

  test('the share sheet of a running export waits for the unlock', async () => {
    const { fakes } = await renderUnlockedApp({ entries: [createEntry(NOW)] });
    await openTab('Settings');
    fakes.database.onStatement = jest
      .fn()
      .mockImplementationOnce(() => fakes.lifecycle.setState('background'));

    await pressButton('Export CSV');
    await moveToForeground(fakes);
    expect(fakes.files.sharedFiles).toEqual([]);

    await closePrompt(fakes, 'succeeded');
    expect(fakes.files.sharedFiles).toHaveLength(1);
  });

  test('a new alert waits for the unlock', async () => {
    const { fakes } = await renderUnlockedApp({ entries: [createEntry(NOW)] });
    await openEntryDetail();
    await pressButton('Edit');
    await fillForm({ note: 'unsaved' });
    await reopenApp(fakes);

    await runAction(() => fakes.notifications.tapNotification());
    expect(fakes.alerts.visibleAlert).toBeNull();

    await closePrompt(fakes, 'succeeded');
    expect(fakes.alerts.visibleAlert).toMatchObject({ title: 'Discard your changes?' });
  });
});

describe('after unlocking', () => {
  test('the draft is unchanged', async () => {
    const { fakes } = await renderUnlockedApp();
    await fillForm({ mood: 2, note: 'aura' });

    await reopenApp(fakes);
    await closePrompt(fakes, 'succeeded');

    expect(screen.getByRole('radio', { name: 'Mood 2, Low' })).toBeChecked();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('aura');
  });

  test('an open sheet is still open', async () => {
    const { fakes } = await renderUnlockedApp();
    await pressButton('About these readings');

    await reopenApp(fakes);
    await closePrompt(fakes, 'succeeded');

    expect(screen.getByRole('heading', { name: 'About these readings' })).toBeOnTheScreen();
  });

  test('Now is showing if a reminder opened the app', async () => {
    const { fakes } = await renderUnlockedApp();
    await openTab('Settings');
    await reopenApp(fakes);

    await runAction(() => fakes.notifications.tapNotification());
    await closePrompt(fakes, 'succeeded');

    expect(queryNowHeading()).toBeOnTheScreen();
  });
});

describe('in the app switcher', () => {
  test('a cover with only the name of the app hides the content', async () => {
    const { fakes } = await renderUnlockedApp();

    await runAction(() => fakes.lifecycle.setState('inactive'));

    expect(screen.getByTestId(WINDOW_OVERLAY_TEST_ID)).toHaveTextContent('Stillair');
    expect(queryNowHeading()).toBeNull();
  });

  test('returning without entering the background needs no prompt', async () => {
    const { fakes } = await renderUnlockedApp();
    await runAction(() => fakes.lifecycle.setState('inactive'));

    await moveToForeground(fakes);

    expect(queryNowHeading()).toBeOnTheScreen();
  });

  test('there is no cover while the lock is off', async () => {
    const { fakes } = await renderApp();

    await runAction(() => fakes.lifecycle.setState('inactive'));

    expect(screen.queryByTestId(WINDOW_OVERLAY_TEST_ID)).toBeNull();
  });
});
