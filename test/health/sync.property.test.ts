import fc from 'fast-check';

import { RATINGS, SYMPTOM_TAGS } from '../../src/domain/entry';
import { HEALTH_KINDS } from '../../src/domain/health';
import { getTimeBeforeNow } from '../createDevice';
import { getSampleKey } from './HealthModel';
import { HealthSimulation } from './HealthSimulation';

const formValues = fc.record({
  mood: fc.constantFrom(null, ...RATINGS),
  condition: fc.constantFrom(...RATINGS),
  tags: fc.subarray([...SYMPTOM_TAGS]),
  note: fc.constantFrom('', 'busy day'),
  createdAt: fc.constantFrom(getTimeBeforeNow({ hours: 1 }), getTimeBeforeNow({ hours: 2 })),
});
const recencyIndex = fc.nat(2);

/** A command is the name of a `HealthSimulation` method, followed by its arguments. */
function defineCommand(weight, name: keyof HealthSimulation, ...parameters) {
  return { weight, arbitrary: fc.tuple(fc.constant(name), ...parameters) };
}

const commandSequences = fc.array(
  fc.oneof(
    defineCommand(6, 'saveEntry', formValues),
    defineCommand(8, 'editEntry', recencyIndex, formValues),
    defineCommand(2, 'deleteEntry', recencyIndex),
    defineCommand(1, 'deleteAllData'),
    defineCommand(3, 'setLink', fc.boolean()),
    defineCommand(2, 'setAccess', fc.subarray([...HEALTH_KINDS])),
    defineCommand(2, 'setFailures', fc.boolean(), fc.boolean()),
    defineCommand(2, 'restartApp'),
    defineCommand(10, 'advanceClock', fc.integer({ min: 1, max: 12 })),
  ),
  { maxLength: 60, size: 'max' },
);

test('synchronizes Health with the log after any command sequence', async () => {
  const property = fc.asyncProperty(commandSequences, async (commands) => {
    const simulation = await HealthSimulation.create();
    await simulation.setLink(true);

    for (const [name, ...parameters] of commands) {
      await simulation[name](...parameters);
      await simulation.advanceClock(0);
    }
    await simulation.recoverGateway();

    const { device, model } = simulation;
    const storedKeys = device.fakes.health.samples.map(getSampleKey);
    expect({
      duplicates: storedKeys.filter((key, index) => storedKeys.indexOf(key) !== index),
      outdatedOrUnintended: storedKeys.filter((key) => !model.permittedKeys.includes(key)),
      writtenWhileOff: simulation.forbiddenWrites,
      missing: model.requiredKeys.filter((key) => !storedKeys.includes(key)),
      pending: device.sqlite.selectRows('SELECT * FROM pendingHealthOperations'),
      linkCount: device.sqlite.selectRows('SELECT * FROM healthLinks').length,
    }).toEqual({
      duplicates: [],
      outdatedOrUnintended: [],
      writtenWhileOff: [],
      missing: [],
      pending: [],
      linkCount: storedKeys.length,
    });
  });

  await fc.assert(property, { seed: 20270109, numRuns: 200 });
});
