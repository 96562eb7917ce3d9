import { screen } from '@testing-library/react-native';
import { sort } from 'd3-array';

import { FaultInjector } from './FaultInjector';
import { INITIAL_DATA, type Operation } from './operations';
import type { SqlJsGateway } from '../fakes/SqlJsGateway';
import type { Fakes } from '../fakes/createFakes';
import { renderLinkedApp } from '../health/healthActions';
import { getPendingReminders } from '../reminders/reminderActions';

const ERROR_MESSAGE_PATTERN =
  /couldn['’]t|Nothing in your log was changed|may show your last reading/i;

function selectLog(sqlite: SqlJsGateway) {
  // The quiet line is chosen at random.
  const [{ lastQuietLineIndex: _index, ...settings }] = sqlite.selectRows('SELECT * FROM settings');
  return {
    entries: sqlite.selectRows('SELECT * FROM entries ORDER BY createdAt'),
    readings: sqlite.selectRows('SELECT * FROM readings ORDER BY takenAt'),
    draft: sqlite.selectRows('SELECT * FROM draft'),
    settings,
  };
}

function readDeviceState(fakes: Fakes, sqlite: SqlJsGateway) {
  return {
    log: selectLog(sqlite),
    health: {
      samples: sort(fakes.health.samples, ({ kind, entryId }) => kind + entryId),
      links: sqlite.selectRows('SELECT kind, entryId FROM healthLinks ORDER BY kind, entryId'),
      pendingOperations: sqlite.selectRows('SELECT * FROM pendingHealthOperations'),
    },
    reminders: getPendingReminders(fakes),
    widget: fakes.widget.snapshot,
  };
}

/** Runs `operation` on a new device and restarts the app. */
async function runTrial(operation: Operation, injector: FaultInjector) {
  let fakes: Fakes;
  const { sqlite, restartApp } = await renderLinkedApp({
    ...INITIAL_DATA,
    configureFakes(appFakes) {
      appFakes.notifications.permission = 'granted';
      appFakes.createUuid = () => 'new-entry';
      fakes = { ...appFakes };
      Object.assign(appFakes, injector.interceptGateways(fakes));
    },
  });
  await operation.prepareScreen();
  const initialState = readDeviceState(fakes, sqlite);

  await injector.recordAction(() => operation.runOperation(fakes, injector));
  const isConfirmationShown = operation.isConfirmationShown();
  const errorMessages = screen
    .queryAllByText(ERROR_MESSAGE_PATTERN)
    .map((element) => element.props.children);
  const stateBeforeRestart = readDeviceState(fakes, sqlite);

  await restartApp();
  const finalState = readDeviceState(fakes, sqlite);
  screen.unmount();
  // The mocks of React Native record each render, which would retain every tree.
  jest.clearAllMocks();
  return { initialState, stateBeforeRestart, finalState, isConfirmationShown, errorMessages };
}

/** Runs `operation` without a fault, and then once for each recorded call with that call failing. */
export async function runTrials(operation: Operation) {
  const recorder = new FaultInjector();
  const cleanTrial = await runTrial(operation, recorder);
  const faultTrials = [];
  for (const [index, call] of recorder.calls.entries()) {
    const injector = new FaultInjector({ ...call, index });
    const trial = await runTrial(operation, injector);
    expect(injector.calls[index].name).toBe(call.name);
    faultTrials.push({ ...trial, failedCall: `${index}: ${call.name}` });
  }
  return { cleanTrial, faultTrials };
}
