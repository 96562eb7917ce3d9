/* eslint-disable -- UNIMPLEMENTED */
import type { ServiceContext, Startable } from '../serviceContext';

export interface ReminderService extends Startable {}

export function createReminderService(context: ServiceContext, settings: unknown): ReminderService {
  return { start: () => () => {} };
}
