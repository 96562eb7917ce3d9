/* eslint-disable -- UNIMPLEMENTED */
import type { ServiceContext, Startable } from '../serviceContext';

export interface ReportService {}

export function createReportService(context: ServiceContext): ReportService {
  return {};
}
