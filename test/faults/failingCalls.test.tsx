import { OPERATIONS } from './operations';
import { runTrials } from './runTrials';

/** Each trial launches the app twice. */
const TRIALS_TIMEOUT_MS = 600_000;

const FAILURE_MESSAGE_PATTERN =
  /^Couldn't (save|delete|restore|open that file|read this file)|Nothing in your log was changed/;
const SILENT_CALL_PATTERN = /widget\.write|haptics\.playEffect|accessibility\.announceMessage/;

function isEqual(actual: unknown, expected: unknown) {
  return JSON.stringify(actual) === JSON.stringify(expected);
}

function isCommitted({ initialState, finalState }) {
  return !isEqual(finalState.log, initialState.log);
}

function isFailureShown({ errorMessages }) {
  return errorMessages.some((message) => FAILURE_MESSAGE_PATTERN.test(message));
}

/** Asserts that `trials` is not empty and that `getValue` returns `expectedValue` for each. */
function expectEachTrial(trials, getValue, expectedValue) {
  expect(trials).not.toHaveLength(0);
  expect(trials.map((trial) => [trial.failedCall, getValue(trial)])).toEqual(
    trials.map((trial) => [trial.failedCall, expectedValue]),
  );
}

describe.each(OPERATIONS)('$name, with each call failing in turn', (operation) => {
  let pendingTrials: ReturnType<typeof runTrials>;
  let cleanTrial;
  let faultTrials;
  let committedTrials;
  let rolledBackTrials;

  // The trials run once. In beforeAll, a console warning would fail no test.
  beforeEach(async () => {
    pendingTrials ??= runTrials(operation);
    ({ cleanTrial, faultTrials } = await pendingTrials);
    committedTrials = faultTrials.filter(isCommitted);
    rolledBackTrials = faultTrials.filter((trial) => !isCommitted(trial));
  }, TRIALS_TIMEOUT_MS);

  test('succeeds if no call fails', () => {
    const { finalState, isConfirmationShown, errorMessages } = cleanTrial;

    expect({
      notes: finalState.log.entries.map((entry) => entry.note),
      sampleKinds: finalState.health.samples.map((sample) => sample.kind),
      reminders: finalState.reminders,
      isConfirmationShown,
      errorMessages,
    }).toEqual({ ...operation.expectedResult, isConfirmationShown: true, errorMessages: [] });
  });

  test('leaves Health, the reminder and the widget unchanged after a rollback', () => {
    expectEachTrial(rolledBackTrials, (trial) => trial.finalState, cleanTrial.initialState);
  });

  test('completes the log, Health, the reminder and the widget after a commit and a restart', () => {
    expectEachTrial(committedTrials, (trial) => trial.finalState, cleanTrial.finalState);
  });

  test('reports a rolled-back change as failed', () => {
    expectEachTrial(rolledBackTrials, isFailureShown, true);
  });

  test('never confirms a rolled-back change', () => {
    expectEachTrial(rolledBackTrials, (trial) => trial.isConfirmationShown, false);
  });

  test('never reports a committed change as failed', () => {
    expectEachTrial(committedTrials, isFailureShown, false);
  });

  test('shows an error unless all but the widget is complete and confirmed before the restart', () => {
    const trialsWithoutError = faultTrials.filter((trial) => trial.errorMessages.length === 0);

    expectEachTrial(
      trialsWithoutError,
      (trial) => [trial.isConfirmationShown, { ...trial.stateBeforeRestart, widget: null }],
      [true, { ...cleanTrial.stateBeforeRestart, widget: null }],
    );
  });

  test('shows no error for a failure of the widget, haptics or speech', () => {
    const silentTrials = faultTrials.filter((trial) => SILENT_CALL_PATTERN.test(trial.failedCall));

    expectEachTrial(silentTrials, (trial) => trial.errorMessages, []);
  });
});
