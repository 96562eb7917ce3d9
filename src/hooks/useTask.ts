import { useRef, useState } from 'react';

import type { ProgressListener } from '../services/progress';

type TaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; fraction: number }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; error: unknown };

interface Task<Result> {
  state: TaskState<Result>;
  /** Does nothing while an earlier operation is running. */
  runTask: (operation: (onProgress: ProgressListener) => Promise<Result>) => void;
  resetTask: () => void;
}

/** Tracks the progress and outcome of an operation that the user starts. */
export function useTask<Result>(): Task<Result> {
  const [state, setState] = useState<TaskState<Result>>({ status: 'idle' });
  const isRunning = useRef(false);

  function runTask(operation: (onProgress: ProgressListener) => Promise<Result>): void {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setState({ status: 'running', fraction: 0 });
    operation((fraction) => setState({ status: 'running', fraction }))
      .then((result) => setState({ status: 'succeeded', result }))
      .catch((error: unknown) => setState({ status: 'failed', error }))
      .finally(() => {
        isRunning.current = false;
      });
  }

  return { state, runTask, resetTask: () => setState({ status: 'idle' }) };
}
