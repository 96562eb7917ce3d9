import { groups } from 'd3-array';

import { splitIntoBatches } from '../../data/batches';
import { findEntryById } from '../../data/entryRepository';
import { deleteHealthLinks, insertHealthLinks } from '../../data/healthLinkRepository';
import {
  deleteHealthOperations,
  isHealthOperationPending,
  listHealthOperationsOfKinds,
  type PendingHealthOperation,
} from '../../data/healthOperationRepository';
import { type HealthKind, type HealthSample, toHealthSample } from '../../domain/health';
import type { SqlExecutor } from '../../gateways/database';
import { MAX_ENTRY_IDS_PER_DELETION } from '../../gateways/health';
import { getCurrentTimestamp } from '../clock';
import type { ProgressListener } from '../progress';
import type { ServiceContext } from '../serviceContext';

interface OperationBatch {
  kind: HealthKind;
  operations: PendingHealthOperation[];
}

interface ApplyOptions {
  /** Operations of other kinds stay pending. */
  kinds: readonly HealthKind[];
  signal: AbortSignal;
  onProgress: ProgressListener;
}

function groupIntoBatches(pendingOperations: readonly PendingHealthOperation[]): OperationBatch[] {
  return groups(pendingOperations, (operation) => operation.kind).flatMap(
    ([kind, kindOperations]) =>
      splitIntoBatches(kindOperations, MAX_ENTRY_IDS_PER_DELETION).map((operations) => ({
        kind,
        operations,
      })),
  );
}

/** Precedes every write too, so that a retry after an interrupted write leaves no duplicate. */
async function removeSamples(
  { database, gateways }: ServiceContext,
  { kind, operations }: OperationBatch,
): Promise<void> {
  const entryIds = operations.map((operation) => operation.entryId);
  const removals = operations.filter((operation) => !operation.shouldWrite);
  await gateways.health.deleteSamples(kind, entryIds);
  await database.runTransaction(async (connection) => {
    await deleteHealthLinks(connection, kind, entryIds);
    await deleteHealthOperations(connection, removals);
  });
}

/** Resolves to null if a later change of the entry has replaced `operation`. */
async function findSampleToWrite(
  connection: SqlExecutor,
  operation: PendingHealthOperation,
): Promise<HealthSample | null> {
  const entry = await findEntryById(connection, operation.entryId);
  const isPending = await isHealthOperationPending(connection, operation);
  return entry && isPending ? toHealthSample(entry, operation.kind) : null;
}

async function writeCurrentSample(
  { database, gateways, stores }: ServiceContext,
  operation: PendingHealthOperation,
): Promise<void> {
  const sample = await findSampleToWrite(database, operation);
  if (sample === null || !stores.settings.getState().healthEnabled) {
    await deleteHealthOperations(database, [operation]);
    return;
  }
  const sampleUuid = await gateways.health.writeSample(sample);
  await database.runTransaction(async (connection) => {
    await insertHealthLinks(connection, [
      { entryId: sample.entryId, kind: sample.kind, sampleUuid, writtenAt: getCurrentTimestamp() },
    ]);
    await deleteHealthOperations(connection, [operation]);
  });
}

/** Resolves to the operations that failed. */
async function applyBatch(
  context: ServiceContext,
  batch: OperationBatch,
): Promise<PendingHealthOperation[]> {
  try {
    await removeSamples(context, batch);
  } catch {
    return batch.operations;
  }
  const failedOperations: PendingHealthOperation[] = [];
  for (const operation of batch.operations.filter(({ shouldWrite }) => shouldWrite)) {
    try {
      await writeCurrentSample(context, operation);
    } catch {
      failedOperations.push(operation);
    }
  }
  return failedOperations;
}

/** Resolves to the operations that failed, which stay pending. Calls must not overlap. */
export async function applyPendingOperations(
  context: ServiceContext,
  { kinds, signal, onProgress }: ApplyOptions,
): Promise<PendingHealthOperation[]> {
  const batches = groupIntoBatches(await listHealthOperationsOfKinds(context.database, kinds));
  const failedOperations: PendingHealthOperation[] = [];
  for (const [index, batch] of batches.entries()) {
    if (signal.aborted) {
      break;
    }
    failedOperations.push(...(await applyBatch(context, batch)));
    onProgress((index + 1) / batches.length);
  }
  return failedOperations;
}
