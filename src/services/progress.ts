/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Adds `recordCount` to the number of completed records. */
export type ProgressCounter = (recordCount: number) => void;

export function createProgressCounter(
  totalCount: number,
  onProgress: ProgressListener,
): ProgressCounter {
  let completedCount = 0;
  return (recordCount) => {
    completedCount += recordCount;
    onProgress(completedCount / totalCount);
  };
}
