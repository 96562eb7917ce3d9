import type { Gateways } from './gateways';

function runIgnoringFailure(giveFeedback: () => void): void {
  try {
    giveFeedback();
  } catch {
    // Feedback only repeats what the screen shows, so its failure needs no message.
  }
}

/** Keeps a failure of haptics or speech from interrupting the action or render that caused it. */
export function ignoreFeedbackFailures(gateways: Gateways): Gateways {
  const { accessibility, haptics } = gateways;
  return {
    ...gateways,
    accessibility: {
      announceMessage: (message) =>
        runIgnoringFailure(() => accessibility.announceMessage(message)),
      observeReduceMotion: (listener) => accessibility.observeReduceMotion(listener),
    },
    haptics: { playEffect: (effect) => runIgnoringFailure(() => haptics.playEffect(effect)) },
  };
}
