import { screen } from '@testing-library/react-native';

import { openBackupScreen } from './backupActions';
import { openTab, pressButton, saveEntry, setSwitch } from '../actions';
import { createEntry } from '../fakes/records';
import { renderApp } from '../renderApp';

const ENTRIES = [1, 2, 3].map((day) => createEntry(`2027-01-0${day}T08:00Z`));

async function renderHistory(entries = ENTRIES) {
  const app = await renderApp({ entries });
  await openTab('History');
  return app;
}

function queryCard() {
  return screen.queryByRole('heading', { name: 'Include your log in iPhone backups?' });
}

test('is absent with two entries', async () => {
  await renderHistory(ENTRIES.slice(0, 2));

  expect(queryCard()).toBeNull();
});

test('appears with the third entry', async () => {
  await renderHistory(ENTRIES.slice(0, 2));

  await openTab('Now');
  await saveEntry({ mood: 4 });
  await openTab('History');

  expect(queryCard()).toBeOnTheScreen();
});

describe.each([
  ['Include in backups', false],
  ['Leave it out', true],
])('the answer "%s"', (answer, isExclusionExpected) => {
  test('is applied to the database', async () => {
    const { fakes } = await renderHistory();

    await pressButton(answer);

    expect(fakes.deviceBackup.isDatabaseExcluded).toBe(isExclusionExpected);
  });

  test('removes the card, also after a restart', async () => {
    const { restartApp } = await renderHistory();
    await pressButton(answer);

    await restartApp();
    await openTab('History');

    expect(queryCard()).toBeNull();
  });
});

test('is answered by the switch on the Backup screen', async () => {
  await renderHistory();
  await openBackupScreen();

  await setSwitch('Include in iPhone backups', true);
  await openTab('History');

  expect(queryCard()).toBeNull();
});

test('stays when the answer cannot be applied', async () => {
  const { fakes } = await renderHistory();
  fakes.deviceBackup.shouldFail = true;

  await pressButton('Include in backups');

  expect(queryCard()).toBeOnTheScreen();
});
