import { generateSampleLog, LOG_SIZES } from '../../dev/sampleLog';
import { seedHealth } from '../../dev/seedHealth';
import { openDatabase } from '../../src/data/openDatabase';
import { createServices } from '../../src/services/createServices';
import { createDevice, NOW } from '../createDevice';

const NOTE_WORD = 'private';

describe('deleting 10,000 linked entries and 100,000 readings', () => {
  const fractions: number[] = [];
  let device;

  beforeAll(async () => {
    const { readings, entries } = generateSampleLog(LOG_SIZES.tenYears, NOW);
    device = await createDevice({
      readings,
      entries: entries.map((entry, index) => ({
        ...entry,
        mood: 3,
        tags: ['headache', 'fatigue'],
        note: NOTE_WORD.repeat(1 + (index % 70)),
      })),
    });
    await seedHealth(await openDatabase(device.sqlite), device.fakes);
    const services = await createServices(device.gateways);

    await services.deleteAll.deleteAllData((fraction) => fractions.push(fraction));
    await services.dispose();
  });

  test('removes all 30,000 samples in fewer than 200 Health calls', () => {
    expect(device.fakes.health.samples).toHaveLength(0);
    expect(device.fakes.health.calls.length).toBeLessThan(200);
  });

  test('reports progress in small steps up to 1', () => {
    const steps = fractions.map((fraction, index) => fraction - (fractions[index - 1] ?? 0));

    expect(Math.min(...steps)).toBeGreaterThan(0);
    expect(Math.max(...steps)).toBeLessThan(0.05);
    expect(fractions.at(-1)).toBe(1);
  });

  test('leaves no note text in the database file', () => {
    expect(Buffer.from(device.sqlite.exportFileBytes()).includes(NOTE_WORD)).toBe(false);
  });
});
