import { createSensorScenario } from './coreScenarios';
import type { ScenarioMap } from './scenario';
import { addMinutes, MINUTES_PER_HOUR } from '../../src/domain/time';
import { createReading } from '../../test/fakes/records';

export const widgetScenarios: ScenarioMap = {
  // The sensor emits nothing, so the latest reading stays 15 hours old.
  'widget-stale': {
    createData: (now) => ({
      readings: [
        createReading(addMinutes(now, -18 * MINUTES_PER_HOUR), 1013),
        createReading(addMinutes(now, -15 * MINUTES_PER_HOUR), 1011.5),
      ],
    }),
    ...createSensorScenario([]),
  },
};
