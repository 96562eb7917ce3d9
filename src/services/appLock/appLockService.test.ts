import { createDevice } from '../../../test/createDevice';
import { createServices } from '../createServices';

test('is locked before the first screen can render', async () => {
  const { fakes, gateways } = await createDevice({ settings: { appLockEnabled: true } });
  fakes.lifecycle.setState('inactive');

  const { appLock } = await createServices(gateways);

  expect(appLock.store.getState().isLocked).toBe(true);
});
