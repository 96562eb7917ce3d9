import { screen } from '@testing-library/react-native';

import type { AuthenticationOutcome } from '../../src/gateways/authentication';
import { moveToBackground, moveToForeground, pressButton, reopenApp, runAction } from '../actions';
import {
  closePrompt,
  queryLockScreen,
  queryNowHeading,
  renderLockedApp,
  renderUnlockedApp,
} from './appLockActions';
import type { Fakes } from '../fakes/createFakes';

async function resolveThenActivate(fakes: Fakes, outcome: AuthenticationOutcome) {
  await runAction(() => fakes.authentication.resolvePrompt(outcome));
  await moveToForeground(fakes);
}

async function activateThenResolve(fakes: Fakes, outcome: AuthenticationOutcome) {
  await moveToForeground(fakes);
  await runAction(() => fakes.authentication.resolvePrompt(outcome));
}

test('locks and prompts at launch', async () => {
  const { fakes } = await renderLockedApp();

  expect(queryLockScreen()).toBeOnTheScreen();
  expect(fakes.authentication.isPromptOpen).toBe(true);
});

test('shows no prompt before a launching app is active', async () => {
  const { fakes } = await renderLockedApp({
    configureFakes: ({ lifecycle }) => lifecycle.setState('inactive'),
  });

  expect(fakes.authentication.promptCount).toBe(0);
});

test('locks and prompts on return from the background', async () => {
  const { fakes } = await renderUnlockedApp();

  await reopenApp(fakes);

  expect(queryLockScreen()).toBeOnTheScreen();
  expect(fakes.authentication.isPromptOpen).toBe(true);
});

describe.each([
  ['before', resolveThenActivate],
  ['after', activateThenResolve],
])('when the outcome arrives %s the app is active again', (_order, finishPrompt) => {
  test('a success unlocks without another prompt', async () => {
    const { fakes } = await renderLockedApp();

    await finishPrompt(fakes, 'succeeded');

    expect(queryNowHeading()).toBeOnTheScreen();
    expect(fakes.authentication.promptCount).toBe(1);
  });

  test.each(['canceled', 'failed'] as const)(
    'a %s prompt stays locked without another prompt',
    async (outcome) => {
      const { fakes } = await renderLockedApp();

      await finishPrompt(fakes, outcome);

      expect(queryLockScreen()).toBeOnTheScreen();
      expect(fakes.authentication.promptCount).toBe(1);
    },
  );

  test.each(['succeeded', 'canceled'] as const)(
    'a prompt that the background interrupted is repeated if it reports %s',
    async (outcome) => {
      const { fakes } = await renderLockedApp();
      await moveToBackground(fakes);

      await finishPrompt(fakes, outcome);

      expect(queryLockScreen()).toBeOnTheScreen();
      expect(fakes.authentication.promptCount).toBe(2);
    },
  );
});

test('unlocks from the button after a canceled prompt', async () => {
  const { fakes } = await renderLockedApp();
  await closePrompt(fakes, 'canceled');

  await pressButton('Unlock with Face ID');
  await closePrompt(fakes, 'succeeded');

  expect(queryNowHeading()).toBeOnTheScreen();
});

test('ignores the button while a prompt is open', async () => {
  const { fakes } = await renderLockedApp();

  await pressButton('Unlock with Face ID');

  expect(fakes.authentication.promptCount).toBe(1);
});

test('shows no error after a canceled prompt', async () => {
  const { fakes } = await renderLockedApp();

  await closePrompt(fakes, 'canceled');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows an error after a failed prompt', async () => {
  const { fakes } = await renderLockedApp();

  await closePrompt(fakes, 'failed');

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't unlock. Please try again.");
});

test('stays locked with an error if every authentication call rejects', async () => {
  await renderLockedApp({
    configureFakes: ({ authentication }) => {
      authentication.shouldFail = true;
    },
  });

  expect(queryLockScreen()).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't unlock. Please try again.");
});

describe('on a phone that no longer has a passcode', () => {
  test('unlocks and switches the lock off with a banner', async () => {
    const { fakes, sqlite } = await renderUnlockedApp();
    fakes.authentication.method = 'none';

    await reopenApp(fakes);

    expect(screen.getByText('No passcode is set, so the lock is off.')).toBeOnTheScreen();
    expect(sqlite.selectRows('SELECT appLockEnabled FROM settings')).toEqual([
      { appLockEnabled: 0 },
    ]);
  });

  test('unlocks even if the setting cannot be stored', async () => {
    const { fakes } = await renderUnlockedApp();
    fakes.authentication.method = 'none';
    fakes.database.shouldFailWrites = true;

    await reopenApp(fakes);

    expect(queryNowHeading()).toBeOnTheScreen();
  });
});
