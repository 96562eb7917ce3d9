import { screen } from '@testing-library/react-native';

import { seedDatabase } from '../../dev/seedDatabase';
import { seedHealth } from '../../dev/seedHealth';
import { openDatabase } from '../../src/data/openDatabase';
import {
  fillForm,
  moveToBackground,
  moveToForeground,
  openEntryDetail,
  openTab,
  pressAlertButton,
  pressButton,
  setSwitch,
} from '../actions';
import type { DeviceOptions } from '../createDevice';
import { SqlJsGateway } from '../fakes/SqlJsGateway';
import { createFakes, type Fakes } from '../fakes/createFakes';
import { renderApp } from '../renderApp';

/** Launches the app with the link on and the samples of `entries` already in Health. */
export async function renderLinkedApp({ configureFakes, ...seedData }: DeviceOptions = {}) {
  jest.useRealTimers();
  const sqlite = await SqlJsGateway.create();
  const seededFakes = createFakes(sqlite);
  const database = await openDatabase(sqlite);
  await seedDatabase(database, seedData);
  await seedHealth(database, seededFakes);

  return renderApp({
    databaseBytes: sqlite.exportFileBytes(),
    configureFakes(fakes) {
      fakes.health.samples = seededFakes.health.samples;
      configureFakes?.(fakes);
    },
  });
}

export function getHealthSwitch() {
  return screen.getByRole('switch', { name: 'Health link' });
}

export function getSampleKinds(fakes: Fakes) {
  return fakes.health.samples.map((sample) => sample.kind).sort();
}

export async function setHealthLink(isOn: boolean) {
  await openTab('Settings');
  await setSwitch('Health link', isOn);
}

/** Leaves the app, changes its Health access and returns. */
export async function changeHealthAccess(fakes: Fakes, authorizedKinds) {
  await moveToBackground(fakes);
  fakes.health.authorizedKinds = authorizedKinds;
  await moveToForeground(fakes);
}

export async function editNewestEntry(input: Parameters<typeof fillForm>[0]) {
  await openEntryDetail();
  await pressButton('Edit');
  await fillForm(input);
  await pressButton('Save');
}

export async function deleteNewestEntry(fakes: Fakes) {
  await openEntryDetail();
  await pressButton('Delete entry');
  await pressAlertButton(fakes, 'Delete');
}
