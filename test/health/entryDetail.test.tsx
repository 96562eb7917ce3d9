import { screen } from '@testing-library/react-native';

import { advanceTime, openEntryDetail, saveEntry } from '../actions';
import { NOW } from '../createDevice';
import { createEntry } from '../fakes/records';
import { renderApp } from '../renderApp';
import {
  changeHealthAccess,
  editNewestEntry,
  renderLinkedApp,
  setHealthLink,
} from './healthActions';

const entries = [createEntry(NOW, { mood: 2, tags: ['headache', 'sleepiness'] })];

test('has no Health row if the link was never on', async () => {
  await renderApp({ entries });

  await openEntryDetail();

  expect(screen.queryByText('Written to Health')).not.toBeOnTheScreen();
});

test('names the written samples', async () => {
  await renderLinkedApp({ entries });

  await openEntryDetail();

  expect(screen.getByText('Written to Health')).toBeOnTheScreen();
  expect(screen.getByText('Headache, mood')).toBeOnTheScreen();
});

test('says that nothing was written for an entry older than the link', async () => {
  await renderApp({ entries });
  await setHealthLink(true);

  await openEntryDetail();

  expect(screen.getByText('Nothing')).toBeOnTheScreen();
});

test('shows a failed write as waiting', async () => {
  const { fakes } = await renderLinkedApp();
  fakes.health.shouldFailWrites = true;
  await saveEntry({ mood: 2, tags: ['Headache'] });

  await openEntryDetail();

  expect(screen.getByText('Not yet')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to write headache and mood.')).toBeOnTheScreen();
});

test('updates when a slow write finishes', async () => {
  const { fakes } = await renderLinkedApp();
  fakes.health.latencyMs = 100;
  await saveEntry({ mood: 2, tags: ['Headache'] });
  await openEntryDetail();
  expect(screen.getByText('Not yet')).toBeOnTheScreen();

  await advanceTime(1000);

  expect(screen.getByText('Headache, mood')).toBeOnTheScreen();
});

test('names an outdated sample that it has no access to remove', async () => {
  const { fakes } = await renderLinkedApp({ entries });
  await changeHealthAccess(fakes, ['headache']);

  await editNewestEntry({ mood: 5 });

  expect(screen.getByText('Waiting to remove mood.')).toBeOnTheScreen();
});
