import { screen } from '@testing-library/react-native';

import { openBackupScreen } from './backupActions';
import { pressButton, setSwitch } from '../actions';
import { renderApp } from '../renderApp';

const SWITCH_LABEL = 'Include in iPhone backups';

test.each([
  ['unanswered', true],
  ['excluded', true],
  ['included', false],
])('applies the choice %s at launch', async (deviceBackupChoice, isExclusionExpected) => {
  const { fakes } = await renderApp({
    settings: { deviceBackupChoice },
    configureFakes: ({ deviceBackup }) => {
      deviceBackup.isDatabaseExcluded = !isExclusionExpected;
    },
  });

  expect(fakes.deviceBackup.isDatabaseExcluded).toBe(isExclusionExpected);
});

test('explains that an excluded log needs a backup file', async () => {
  await renderApp();

  await openBackupScreen();

  expect(screen.getByRole('switch', { name: SWITCH_LABEL })).not.toBeChecked();
  expect(screen.getByText(/you'll need a backup file/)).toBeOnTheScreen();
});

test('includes the database when the switch is turned on', async () => {
  const { fakes } = await renderApp();
  await openBackupScreen();

  await setSwitch(SWITCH_LABEL, true);

  expect(screen.getByRole('switch', { name: SWITCH_LABEL })).toBeChecked();
  expect(fakes.deviceBackup.isDatabaseExcluded).toBe(false);
});

test('excludes the database when the switch is turned off', async () => {
  const { fakes } = await renderApp({ settings: { deviceBackupChoice: 'included' } });
  await openBackupScreen();

  await setSwitch(SWITCH_LABEL, false);

  expect(fakes.deviceBackup.isDatabaseExcluded).toBe(true);
});

test('keeps the database included after a restart', async () => {
  const { fakes, restartApp } = await renderApp();
  await openBackupScreen();
  await setSwitch(SWITCH_LABEL, true);

  await restartApp();

  expect(fakes.deviceBackup.isDatabaseExcluded).toBe(false);
});

test('leaves the switch unchanged when iOS rejects the change', async () => {
  const { fakes } = await renderApp();
  await openBackupScreen();
  fakes.deviceBackup.shouldFail = true;

  await setSwitch(SWITCH_LABEL, true);

  expect(screen.getByRole('switch', { name: SWITCH_LABEL })).not.toBeChecked();
  expect(screen.getByText("Couldn't apply the iPhone backup setting.")).toBeOnTheScreen();
});

test('excludes the database again when the choice cannot be stored', async () => {
  const { fakes } = await renderApp();
  await openBackupScreen();
  fakes.database.shouldFailWrites = true;

  await setSwitch(SWITCH_LABEL, true);

  expect(screen.getByRole('switch', { name: SWITCH_LABEL })).not.toBeChecked();
  expect(fakes.deviceBackup.isDatabaseExcluded).toBe(true);
});

describe('when the exclusion fails at launch', () => {
  async function launchWithFailure() {
    const app = await renderApp({
      configureFakes: ({ deviceBackup }) => {
        deviceBackup.shouldFail = true;
      },
    });
    await openBackupScreen();
    return app;
  }

  test('shows an error in place of the switch', async () => {
    await launchWithFailure();

    expect(screen.getByText(/^Couldn't keep your log out/)).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: SWITCH_LABEL })).toBeNull();
  });

  test('applies it on Try again', async () => {
    const { fakes } = await launchWithFailure();
    fakes.deviceBackup.shouldFail = false;

    await pressButton('Try again');

    expect(screen.getByRole('switch', { name: SWITCH_LABEL })).not.toBeChecked();
    expect(fakes.deviceBackup.isDatabaseExcluded).toBe(true);
  });
});
