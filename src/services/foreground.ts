import type { LifecycleGateway, LifecycleState } from '../gateways/lifecycle';

/**
 * Calls `startTask` whenever the app enters the foreground, and the function that it returns when
 * the app enters the background. `inactive` counts as foreground, since system prompts cause it.
 */
export function runWhileInForeground(
  lifecycle: LifecycleGateway,
  startTask: () => () => void,
): () => void {
  let stopTask: (() => void) | null = null;

  function applyState(state: LifecycleState): void {
    if (state === 'background') {
      stopTask?.();
      stopTask = null;
    } else {
      stopTask ??= startTask();
    }
  }

  applyState(lifecycle.getState());
  const unsubscribe = lifecycle.subscribe(applyState);
  return () => {
    unsubscribe();
    stopTask?.();
  };
}
