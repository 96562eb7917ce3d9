/* eslint-disable -- UNIMPLEMENTED */
import type { ServiceContext, Startable } from '../serviceContext';

export interface ExportService extends Startable {}

export function createExportService(context: ServiceContext): ExportService {
  return { start: () => () => {} };
}
