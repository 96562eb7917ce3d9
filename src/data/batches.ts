import { range } from 'd3-array';

/** The number of rows that one bulk statement reads or writes. */
export const BATCH_SIZE = 2000;

export function splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize: number = BATCH_SIZE,
): Item[][] {
  return range(0, items.length, batchSize).map((start) => items.slice(start, start + batchSize));
}
