/* eslint-disable -- UNIMPLEMENTED */
import type { ServiceContext, Startable } from '../serviceContext';

export interface DeleteAllService {}

export function createDeleteAllService(
  context: ServiceContext,
  dependencies: unknown,
): DeleteAllService {
  return {};
}
