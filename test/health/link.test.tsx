import { screen } from '@testing-library/react-native';

import { openTab, pressButton, reopenApp, saveEntry } from '../actions';
import { NOW } from '../createDevice';
import { createEntry } from '../fakes/records';
import { renderApp } from '../renderApp';
import {
  changeHealthAccess,
  deleteNewestEntry,
  getHealthSwitch,
  getSampleKinds,
  renderLinkedApp,
  setHealthLink,
} from './healthActions';

const ACCESS_EXPLANATION = /^Health access is off/;

test('keeps the link on after a restart', async () => {
  const { restartApp } = await renderApp();
  await setHealthLink(true);

  await restartApp();
  await openTab('Settings');

  expect(getHealthSwitch()).toBeChecked();
});

test('writes no older entry when the link is turned on', async () => {
  const { fakes, restartApp } = await renderApp({ entries: [createEntry(NOW)] });

  await setHealthLink(true);
  await restartApp();

  expect(fakes.health.samples).toEqual([]);
});

test('never writes an entry that was saved while the link was off', async () => {
  const { fakes, restartApp } = await renderLinkedApp();
  await setHealthLink(false);
  await openTab('Now');
  await saveEntry({ mood: 2, tags: ['Headache'] });

  await setHealthLink(true);
  await restartApp();

  expect(fakes.health.calls).not.toContain('writeSample');
});

test('makes no Health call and no pending row if the link was never on', async () => {
  const { fakes, sqlite } = await renderApp();

  await saveEntry({ mood: 2, tags: ['Headache'] });
  await reopenApp(fakes);
  await openTab('Settings');
  await deleteNewestEntry(fakes);

  expect(fakes.health.calls).toEqual([]);
  expect(sqlite.selectRows('SELECT * FROM pendingHealthOperations')).toEqual([]);
});

describe('a partial grant', () => {
  function configureFakes(fakes) {
    fakes.health.authorizedKinds = ['headache', 'fatigue'];
  }

  test('keeps the switch on and lists what is written', async () => {
    await renderApp({ configureFakes });

    await setHealthLink(true);

    expect(getHealthSwitch()).toBeChecked();
    expect(screen.getByText(/^Writes headache and fatigue to Apple Health/)).toBeOnTheScreen();
  });

  test('skips the other kind without a banner', async () => {
    const { fakes } = await renderLinkedApp({ configureFakes });

    await saveEntry({ mood: 2, tags: ['Headache'] });

    expect(getSampleKinds(fakes)).toEqual(['headache']);
    expect(screen.queryByText(/^Couldn't/)).not.toBeOnTheScreen();
  });

  test('does not write a skipped kind once it is allowed', async () => {
    const { fakes } = await renderLinkedApp({ configureFakes });
    await saveEntry({ mood: 2 });

    await changeHealthAccess(fakes, ['headache', 'fatigue', 'mood']);

    expect(fakes.health.samples).toEqual([]);
  });
});

describe('revoking all access', () => {
  async function renderRevokedApp() {
    const app = await renderLinkedApp();
    await openTab('Settings');
    await changeHealthAccess(app.fakes, []);
    return app;
  }

  test('turns the switch off with the explanation', async () => {
    await renderRevokedApp();

    expect(getHealthSwitch()).not.toBeChecked();
    expect(screen.getByText(ACCESS_EXPLANATION)).toBeOnTheScreen();
  });

  test('still shows the explanation after a restart', async () => {
    const { restartApp } = await renderRevokedApp();

    await restartApp();
    await openTab('Settings');

    expect(screen.getByText(ACCESS_EXPLANATION)).toBeOnTheScreen();
  });

  test('offers to open the Settings app', async () => {
    const { fakes } = await renderRevokedApp();

    await pressButton('Open Settings');

    expect(fakes.links.systemSettingsOpenCount).toBe(1);
  });

  test('hides the explanation and leaves the switch off once access is back', async () => {
    const { fakes } = await renderRevokedApp();

    await changeHealthAccess(fakes, ['mood']);

    expect(screen.queryByText(ACCESS_EXPLANATION)).not.toBeOnTheScreen();
    expect(getHealthSwitch()).not.toBeChecked();
  });
});

test('disables the switch while the prompt is open', async () => {
  const { fakes } = await renderApp();
  jest.spyOn(fakes.health, 'requestAuthorization').mockReturnValue(new Promise(() => undefined));

  await setHealthLink(true);

  expect(getHealthSwitch()).toHaveProp('disabled', true);
});

test('returns the switch to off with a message if the prompt fails', async () => {
  const { fakes } = await renderApp();
  fakes.health.shouldFailAuthorization = true;

  await setHealthLink(true);

  expect(getHealthSwitch()).not.toBeChecked();
  expect(screen.getByText("Couldn't reach Health. Please try again.")).toBeOnTheScreen();
});

test('returns the switch to off with a message if the setting cannot be stored', async () => {
  const { fakes } = await renderApp();
  fakes.database.shouldFailWrites = true;

  await setHealthLink(true);

  expect(getHealthSwitch()).not.toBeChecked();
  expect(screen.getByText(/^Couldn't save that setting/)).toBeOnTheScreen();
});

test('keeps writing if the access check fails at launch', async () => {
  const { fakes, restartApp } = await renderLinkedApp();
  fakes.health.shouldFailAuthorization = true;
  await restartApp();

  await saveEntry({ mood: 2 });

  expect(getSampleKinds(fakes)).toEqual(['mood']);
});
