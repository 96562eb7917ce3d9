/* eslint-disable -- UNIMPLEMENTED */
import type { ServiceContext, Startable } from '../serviceContext';

export interface AppLockService extends Startable {}

export function createAppLockService(context: ServiceContext, settings: unknown): AppLockService {
  return { start: () => () => {} };
}
