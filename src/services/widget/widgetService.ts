/* eslint-disable -- UNIMPLEMENTED */
import type { ServiceContext, Startable } from '../serviceContext';

export interface WidgetService extends Startable {}

export function createWidgetService(context: ServiceContext): WidgetService {
  return { start: () => () => {} };
}
