import { createSensorScenario } from './coreScenarios';
import type { Scenario } from './scenario';
import type { LogEntry } from '../../src/domain/entry';
import type { PressureReading } from '../../src/domain/reading';
import { toTimestamp } from '../../src/domain/time';
import { createEntry } from '../../test/fakes/records';
import { browserLocaleGateway } from '../browser/browserLocaleGateway';

/** What a browser test assigns to `globalThis.stillairScenario`. Times are in any ISO 8601 form. */
export interface InjectedScenario {
  sensorSamplesHPa?: number[] | null;
  readings?: PressureReading[];
  entries?: (Partial<LogEntry> & Pick<LogEntry, 'createdAt'>)[];
}

export function toScenario({
  sensorSamplesHPa,
  readings = [],
  entries = [],
}: InjectedScenario): Scenario {
  return {
    ...(sensorSamplesHPa !== undefined && createSensorScenario(sensorSamplesHPa)),
    createData: () => ({
      readings: readings.map((reading) => ({ ...reading, takenAt: toTimestamp(reading.takenAt) })),
      entries: entries.map(({ createdAt, updatedAt = createdAt, ...fields }) =>
        createEntry(createdAt, {
          updatedAt: toTimestamp(updatedAt),
          utcOffsetMinutes: browserLocaleGateway.getUtcOffsetMinutes(createdAt),
          ...fields,
        }),
      ),
    }),
  };
}
