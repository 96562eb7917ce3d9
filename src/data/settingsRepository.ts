import { selectSingleRow } from './selectSingleRow';
import type { Settings } from '../domain/settings';
import type { SqlExecutor, SqlValue } from '../gateways/database';

type BooleanColumn =
  | 'healthEnabled'
  | 'healthEverEnabled'
  | 'dailyRemindersEnabled'
  | 'followUpEnabled'
  | 'appLockEnabled';

type SettingsRow = Omit<Settings, BooleanColumn | 'dailyReminderMinutes'> &
  Record<BooleanColumn, 0 | 1> & { dailyReminderMinutes: string };

export async function selectSettings(connection: SqlExecutor): Promise<Settings> {
  const row = await selectSingleRow<SettingsRow>(
    connection,
    `SELECT unit, appearance, lastQuietLineIndex, lastEntrySavedAt, healthEnabled,
       healthEverEnabled, dailyRemindersEnabled, dailyReminderMinutes, followUpEnabled,
       appLockEnabled, deviceBackupChoice
     FROM settings WHERE id = 1`,
  );
  return {
    ...row,
    healthEnabled: row.healthEnabled === 1,
    healthEverEnabled: row.healthEverEnabled === 1,
    dailyRemindersEnabled: row.dailyRemindersEnabled === 1,
    dailyReminderMinutes: JSON.parse(row.dailyReminderMinutes) as number[],
    followUpEnabled: row.followUpEnabled === 1,
    appLockEnabled: row.appLockEnabled === 1,
  };
}

function toSqlValue(value: Settings[keyof Settings]): SqlValue {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

/** `changes` must have at least one key. Its keys become column names, so they never come from input. */
export async function updateSettingsRow(
  connection: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  const assignments = Object.keys(changes).map((name) => `${name} = ?`);
  await connection.runStatement(
    `UPDATE settings SET ${assignments.join(', ')} WHERE id = 1`,
    Object.values(changes).map(toSqlValue),
  );
}
