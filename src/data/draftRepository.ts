import type { EntryFormValues } from '../domain/entryForm';
import type { SqlExecutor } from '../gateways/database';

export async function findDraft(connection: SqlExecutor): Promise<EntryFormValues | null> {
  const [row] = await connection.selectRows<{ formValues: string }>(
    'SELECT formValues FROM draft WHERE id = 1',
  );
  return row ? (JSON.parse(row.formValues) as EntryFormValues) : null;
}

export async function replaceDraft(
  connection: SqlExecutor,
  values: EntryFormValues,
): Promise<void> {
  await connection.runStatement('REPLACE INTO draft (id, formValues) VALUES (1, ?)', [
    JSON.stringify(values),
  ]);
}

export async function deleteDraft(connection: SqlExecutor): Promise<void> {
  await connection.runStatement('DELETE FROM draft WHERE id = 1');
}
