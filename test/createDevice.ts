import { type SeedData, seedDatabase } from '../dev/seedDatabase';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { FakeWindowOverlay } from './fakes/FakeWindowOverlay';
import { SqlJsGateway } from './fakes/SqlJsGateway';
import { createFakes, type Fakes } from './fakes/createFakes';
import { openDatabase } from '../src/data/openDatabase';
import { addMinutes } from '../src/domain/time';
import type { Gateways } from '../src/gateways/gateways';

/** The default time of a test: Saturday, January 9, 2027, 9:41 AM in UTC. */
export const NOW = '2027-01-09T09:41:00.000Z';

export function getTimeBeforeNow({ hours = 0, minutes = 0 }) {
  return addMinutes(NOW, -(hours * 60 + minutes));
}

export interface DeviceOptions extends SeedData {
  now?: string;
  /** An IANA name; UTC by default. */
  timeZone?: string;
  databaseBytes?: Uint8Array;
  configureFakes?: (fakes: Fakes) => void;
}

/** Creates what outlives a launch of the app: the fake clock, the fakes and a real SQLite database. */
export async function createDevice({
  now = NOW,
  timeZone = 'UTC',
  databaseBytes,
  configureFakes,
  ...seedData
}: DeviceOptions = {}) {
  jest.useRealTimers();
  const sqlite = await SqlJsGateway.create(databaseBytes);
  if (Object.keys(seedData).length > 0) {
    await seedDatabase(await openDatabase(sqlite), seedData);
  }
  jest.useFakeTimers({ now: new Date(now) });

  const fakes = createFakes(sqlite);
  fakes.locale.setTimeZone(timeZone);
  configureFakes?.(fakes);
  const gateways: Gateways = {
    ...fakes,
    NativeDatePicker: FakeDatePicker,
    WindowOverlay: FakeWindowOverlay,
  };
  return { fakes, gateways, sqlite };
}
