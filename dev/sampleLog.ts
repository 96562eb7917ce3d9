import { range } from 'd3-array';
import { randomLcg } from 'd3-random';

import { type EntryContent, type LogEntry, type Rating, SYMPTOM_TAGS } from '../src/domain/entry';
import { type PressureReading, roundToTenth } from '../src/domain/reading';
import { addMinutes, MS_PER_MINUTE, type Timestamp, toTimestamp } from '../src/domain/time';
import { classifyPressureTrend, selectComparisonReading } from '../src/domain/trend';

export interface LogSize {
  dayCount: number;
  entryCount: number;
  readingCount: number;
}

export interface SampleLog {
  readings: PressureReading[];
  entries: LogEntry[];
}

export const LOG_SIZES = {
  threeMonths: { dayCount: 90, entryCount: 250, readingCount: 2000 },
  oneYear: { dayCount: 365, entryCount: 1000, readingCount: 10_000 },
  tenYears: { dayCount: 3652, entryCount: 10_000, readingCount: 100_000 },
} satisfies Record<string, LogSize>;

/** Returns a number in [0, 1). */
type RandomSource = () => number;

const MS_PER_HOUR = 60 * MS_PER_MINUTE;
const SLOT_MS = 10 * MS_PER_MINUTE;
const SLOTS_PER_DAY = 144;
const WEIGHTED_RATINGS: Rating[] = [1, 2, 2, 3, 3, 3, 4, 4, 4, 4, 5, 5];
const NOTES = [
  'busy day',
  'Slept badly',
  'Long drive home, skipped lunch and sat at the desk until late',
  'Walked by the river before work',
  'Dull ache behind the left eye\nEased after lying down for an hour',
  'Quiet morning, two coffees',
  'Übelkeit am Nachmittag',
  'Rain all afternoon',
  '朝から頭痛',
  'Stretched and felt 100% better',
];

/** A smooth, weather-like function of time: three slow waves and the twice-daily tide. */
export function getSimulatedPressureHPa(timeMs: number): number {
  const getWave = (periodHours: number): number =>
    Math.sin((2 * Math.PI * timeMs) / (periodHours * MS_PER_HOUR));
  return roundToTenth(
    1012 + 7 * getWave(197) + 4 * getWave(71) + 1.5 * getWave(31) + 0.4 * getWave(12),
  );
}

function pickItem<Item>(items: readonly Item[], random: RandomSource): Item {
  return items[Math.floor(random() * items.length)] as Item;
}

function createSeededUuid(random: RandomSource): string {
  const hex = range(4)
    .map(() =>
      Math.floor(random() * 2 ** 32)
        .toString(16)
        .padStart(8, '0'),
    )
    .join('');
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}

/** Returns ascending times in short daytime sessions. Every 13th day of a month has none. */
function generateReadingTimes(
  { dayCount, readingCount }: LogSize,
  now: Timestamp,
  random: RandomSource,
): number[] {
  const latestMs = Date.parse(now) - 3 * SLOT_MS;
  const times = new Set<number>();
  while (times.size < readingCount) {
    let slotIndex = Math.floor(random() * dayCount * SLOTS_PER_DAY);
    do {
      const time = new Date(latestMs - slotIndex * SLOT_MS);
      if (time.getHours() >= 7 && time.getHours() < 23 && time.getDate() % 13 !== 0) {
        times.add(time.getTime());
      }
      slotIndex += 1;
    } while (times.size < readingCount && random() < 0.4);
  }
  return [...times].sort((left, right) => left - right);
}

function generateContent(random: RandomSource): EntryContent {
  const rating = pickItem(WEIGHTED_RATINGS, random);
  const mood = random() < 0.05 ? null : rating;
  const nearbyRatings = WEIGHTED_RATINGS.filter((other) => Math.abs(other - rating) <= 1);
  return {
    mood,
    condition: mood !== null && random() < 0.15 ? null : pickItem(nearbyRatings, random),
    tags: SYMPTOM_TAGS.filter(() => random() < (5.3 - rating) * 0.09),
    note: random() < 0.45 ? pickItem(NOTES, random) : null,
  };
}

/** Returns a log of exactly `size` that ends shortly before `now`, oldest first, in the local time zone. */
export function generateSampleLog(size: LogSize, now: Timestamp, seed = 1): SampleLog {
  const random = randomLcg(seed);
  const readings = generateReadingTimes(size, now, random).map((timeMs) => ({
    id: createSeededUuid(random),
    takenAt: toTimestamp(timeMs + Math.floor(random() * 4 * MS_PER_MINUTE)),
    hPa: roundToTenth(getSimulatedPressureHPa(timeMs) + (random() - 0.5) * 0.2),
  }));

  const entries = range(size.entryCount).map((entryIndex): LogEntry => {
    const readingIndex = Math.floor(
      ((entryIndex + random()) * size.readingCount) / size.entryCount,
    );
    const reading = readings[readingIndex] as PressureReading;
    const earlierReadings = readings.slice(Math.max(0, readingIndex - 24), readingIndex);
    const createdAt = addMinutes(reading.takenAt, 1);
    return {
      id: createSeededUuid(random),
      createdAt,
      updatedAt: createdAt,
      // Subtracting from 0 avoids -0 in UTC.
      utcOffsetMinutes: 0 - new Date(createdAt).getTimezoneOffset(),
      ...generateContent(random),
      pressureHPa: reading.hPa,
      trend: classifyPressureTrend(reading, selectComparisonReading(reading, earlierReadings)),
      readingId: reading.id,
    };
  });
  return { readings, entries };
}
