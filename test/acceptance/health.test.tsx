import { screen } from '@testing-library/react-native';

import { getHistoryRows, openTab, saveEntry } from '../actions';
import { NOW } from '../createDevice';
import { createReading } from '../fakes/records';
import {
  deleteNewestEntry,
  getHealthSwitch,
  getSampleKinds,
  setHealthLink,
} from '../health/healthActions';
import { renderApp } from '../renderApp';

test('writes nothing to Health while the link is off, as it is by default', async () => {
  const { fakes } = await renderApp();

  await saveEntry({ mood: 2, tags: ['Headache'] });
  await openTab('Settings');

  expect(getHealthSwitch()).not.toBeChecked();
  expect(fakes.health.samples).toEqual([]);
});

test('writes only fatigue and mood for an entry with Fatigue, Sleepiness and a note', async () => {
  const { fakes, sqlite } = await renderApp({ readings: [createReading(NOW, 1011.5)] });
  await setHealthLink(true);
  await openTab('Now');

  await saveEntry({ mood: 4, condition: 2, tags: ['Fatigue', 'Sleepiness'], note: 'busy day' });

  const [{ id: entryId }] = sqlite.selectRows('SELECT id FROM entries');
  expect(fakes.health.samples).toEqual([
    { kind: 'fatigue', entryId, createdAt: NOW },
    { kind: 'mood', entryId, createdAt: NOW, mood: 4 },
  ]);
});

test('returns the switch to off and explains how to allow access after a denial', async () => {
  const { fakes } = await renderApp();
  fakes.health.authorizedKinds = [];

  await setHealthLink(true);

  expect(getHealthSwitch()).not.toBeChecked();
  expect(screen.getByText(/Privacy & Security › Health › Stillair/)).toBeOnTheScreen();
});

test('removes a deleted entry from History and its samples from Health', async () => {
  const { fakes } = await renderApp();
  await setHealthLink(true);
  await openTab('Now');
  await saveEntry({ mood: 2, tags: ['Headache'] });
  expect(getSampleKinds(fakes)).toEqual(['headache', 'mood']);

  await deleteNewestEntry(fakes);

  expect(getHistoryRows()).toEqual([]);
  expect(fakes.health.samples).toEqual([]);
});
