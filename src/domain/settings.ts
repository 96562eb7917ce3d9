import type { Timestamp } from './time';
import type { PressureUnit } from './units';

export const APPEARANCE_PREFERENCES = ['system', 'light', 'dark'] as const;
export type AppearancePreference = (typeof APPEARANCE_PREFERENCES)[number];
export type ColorScheme = Exclude<AppearancePreference, 'system'>;

export const APPEARANCE_NAMES: Record<AppearancePreference, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

/** Whether iPhone and iCloud backups contain the database. It is excluded while unanswered. */
export type DeviceBackupChoice = 'unanswered' | 'excluded' | 'included';

export interface Settings {
  unit: PressureUnit;
  appearance: AppearancePreference;
  /** -1 before the first save. */
  lastQuietLineIndex: number;
  /** When Save last created an entry. For a backdated entry this is later than `createdAt`. */
  lastEntrySavedAt: Timestamp | null;
  healthEnabled: boolean;
  healthEverEnabled: boolean;
  dailyRemindersEnabled: boolean;
  /** Minutes after local midnight, ascending. */
  dailyReminderMinutes: number[];
  followUpEnabled: boolean;
  appLockEnabled: boolean;
  deviceBackupChoice: DeviceBackupChoice;
}
