import { selectSingleRow } from './selectSingleRow';
import type { HealthKind } from '../domain/health';
import type { Timestamp } from '../domain/time';
import type { SqlExecutor } from '../gateways/database';

/** Records that Health holds a sample for an entry. */
interface HealthLink {
  entryId: string;
  kind: HealthKind;
  sampleUuid: string;
  writtenAt: Timestamp;
}

/** Skips a link whose entry was deleted while its sample was being written. */
export async function insertHealthLinks(
  connection: SqlExecutor,
  links: readonly HealthLink[],
): Promise<void> {
  await connection.runStatement(
    `INSERT INTO healthLinks (entryId, kind, sampleUuid, writtenAt)
     SELECT value ->> 'entryId', value ->> 'kind', value ->> 'sampleUuid', value ->> 'writtenAt'
     FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM entries WHERE entries.id = value ->> 'entryId')`,
    [JSON.stringify(links)],
  );
}

export async function deleteHealthLinks(
  connection: SqlExecutor,
  kind: HealthKind,
  entryIds: readonly string[],
): Promise<void> {
  await connection.runStatement(
    'DELETE FROM healthLinks WHERE kind = ? AND entryId IN (SELECT value FROM json_each(?))',
    [kind, JSON.stringify(entryIds)],
  );
}

export async function listLinkedKindsOfEntry(
  connection: SqlExecutor,
  entryId: string,
): Promise<HealthKind[]> {
  const rows = await connection.selectRows<Pick<HealthLink, 'kind'>>(
    'SELECT kind FROM healthLinks WHERE entryId = ?',
    [entryId],
  );
  return rows.map((row) => row.kind);
}

/** Returns each kind that at least one entry has a link of. */
export async function listLinkedKinds(connection: SqlExecutor): Promise<HealthKind[]> {
  const rows = await connection.selectRows<Pick<HealthLink, 'kind'>>(
    'SELECT DISTINCT kind FROM healthLinks',
  );
  return rows.map((row) => row.kind);
}

export async function countHealthLinks(connection: SqlExecutor): Promise<number> {
  const { linkCount } = await selectSingleRow<{ linkCount: number }>(
    connection,
    'SELECT count(*) AS linkCount FROM healthLinks',
  );
  return linkCount;
}
