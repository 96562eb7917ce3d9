/* eslint-disable -- UNIMPLEMENTED */
import type { ServiceContext, Startable } from '../serviceContext';

export interface BackupService {}

export function createBackupService(context: ServiceContext, dependencies: unknown): BackupService {
  return {};
}
