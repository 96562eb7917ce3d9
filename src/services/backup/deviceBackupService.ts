/* eslint-disable -- UNIMPLEMENTED */
import type { ServiceContext, Startable } from '../serviceContext';

export interface DeviceBackupService extends Startable {}

export function createDeviceBackupService(
  context: ServiceContext,
  settings: unknown,
): DeviceBackupService {
  return { start: () => () => {} };
}
