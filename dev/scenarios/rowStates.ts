import { type LogEntry, SYMPTOM_TAGS } from '../../src/domain/entry';
import type { PressureReading } from '../../src/domain/reading';
import { addMinutes, type Timestamp } from '../../src/domain/time';
import { createEntry, createReading } from '../../test/fakes/records';
import { browserLocaleGateway } from '../browser/browserLocaleGateway';
import type { SampleLog } from '../sampleLog';

/** Pairs of minutes before now and hPa. */
// prettier-ignore
const READINGS: [number, number][] = [
  [2800, 1009.4], [2620, 1010.6], [2290, 1012.4], [2080, 1013.9], [1540, 1015.6], [1040, 1013.9],
  [1000, 1014.2], [960, 1014.2], [920, 1014.7], [700, 1014.3], [370, 1013.6], [350, 1013.7],
  [330, 1013.5], [210, 1013.2], [180, 1013], [160, 1012.9], [135, 1012.5], [105, 1012.4],
  [70, 1011.9], [40, 1011.8], [10, 1011.5],
];

const LONG_NOTE = `Long drive home, skipped lunch and sat at the desk until late.
${'The ache moved from the neck to the left temple and eased after an hour in a dark room. '.repeat(4).trim()}`;

/** Returns a small log with one entry in each state that a History row can have. */
export function createRowStateLog(now: Timestamp): SampleLog {
  const readings = new Map<number, PressureReading>(
    READINGS.map(([ageMinutes, hPa]) => [
      ageMinutes,
      createReading(addMinutes(now, -ageMinutes), hPa),
    ]),
  );

  function createEarlierEntry(ageMinutes: number, overrides: Partial<LogEntry>): LogEntry {
    const createdAt = addMinutes(now, -ageMinutes);
    const utcOffsetMinutes = browserLocaleGateway.getUtcOffsetMinutes(createdAt);
    return createEntry(createdAt, {
      reading: readings.get(ageMinutes),
      utcOffsetMinutes,
      ...overrides,
    });
  }

  return {
    readings: [...readings.values()],
    entries: [
      createEarlierEntry(10, {
        mood: 4,
        condition: 3,
        tags: ['headache'],
        note: 'busy day',
        trend: 'falling',
      }),
      createEarlierEntry(920, { mood: 2, condition: 2, tags: [...SYMPTOM_TAGS], note: LONG_NOTE }),
      createEarlierEntry(1540, { mood: 5, condition: 5 }),
      createEarlierEntry(2000, { mood: null, condition: 4 }),
      createEarlierEntry(4000, { mood: 1 }),
      createEarlierEntry(20_000, { mood: 3, condition: 3, utcOffsetMinutes: 780 }),
    ],
  };
}
