import {
  enterText,
  openEntryDetail,
  openTab,
  pressButton,
  pressControl,
  saveEntry,
} from '../actions';
import { renderLockedApp } from '../appLock/appLockActions';
import { pickFile, restoreFile } from '../backup/backupActions';
import { createBackupText } from '../backup/backupFiles';
import { getTimeBeforeNow } from '../createDevice';
import { deleteAllData } from '../deleteAll/deleteAllActions';
import { createEntry, createReading } from '../fakes/records';
import { setHealthLink } from '../health/healthActions';
import { applyFilters, renderCalendar, renderHistory } from '../history/historyActions';
import {
  createDailySettings,
  openReminders,
  renderAppWithPermission,
} from '../reminders/reminderActions';
import { renderApp } from '../renderApp';

interface ScreenState {
  /** Starts with the name of the screen or sheet component. */
  name: string;
  /** The label of a control that the state adds, if it adds any. */
  controlLabel?: string | RegExp;
  renderState: () => Promise<unknown>;
}

const readings = [3, 2, 0].map((hours) => createReading(getTimeBeforeNow({ hours }), 1010 + hours));
export const LOG = {
  readings,
  entries: readings.map((reading) => createEntry(reading.takenAt, { reading })),
};

export async function renderSettings(buttonNames: (string | RegExp)[]) {
  const app = await renderApp(LOG);
  await openTab('Settings');
  for (const name of buttonNames) {
    await pressButton(name);
  }
  return app;
}

const NOW_STATES: ScreenState[] = [
  { name: 'NowScreen', controlLabel: 'Note', renderState: () => renderApp(LOG) },
  {
    name: 'NowScreen without sensor access',
    controlLabel: 'Open Settings',
    renderState: () =>
      renderApp({ configureFakes: (fakes) => (fakes.pressureSource.isPermissionGranted = false) }),
  },
  {
    name: 'NowScreen with a banner',
    controlLabel: /^Dismiss/,
    async renderState() {
      const { fakes } = await renderApp(LOG);
      fakes.database.shouldFailWrites = true;
      await saveEntry({ mood: 3 });
    },
  },
  {
    name: 'PressureInfoSheet',
    controlLabel: 'Done',
    renderState: () => renderApp(LOG).then(() => pressButton('About these readings')),
  },
  {
    name: 'EntryTimeSelector',
    controlLabel: '1 h ago',
    renderState: () => renderApp(LOG).then(() => pressButton(/^Time:/)),
  },
  { name: 'PrivacyCover', controlLabel: /^Unlock/, renderState: () => renderLockedApp() },
  {
    name: 'StartupErrorScreen',
    controlLabel: 'Try again',
    renderState: () =>
      renderApp({ configureFakes: (fakes) => (fakes.database.shouldFailOpen = true) }),
  },
];

const HISTORY_STATES: ScreenState[] = [
  {
    name: 'HistoryScreen with the backup card',
    controlLabel: /^Entry of/,
    renderState: () => renderApp(LOG).then(() => openTab('History')),
  },
  {
    name: 'HistoryScreen with a search and a filter',
    controlLabel: 'Remove filter: Headache',
    async renderState() {
      await renderHistory(LOG);
      await enterText('Search notes', 'aura');
      await applyFilters(['Headache']);
    },
  },
  {
    name: 'HistoryScreen with the calendar and its month sheet',
    controlLabel: 'January 2027, 3 entries',
    renderState: () => renderCalendar(LOG).then(() => pressButton(/choose a month$/)),
  },
  {
    name: 'FilterSheet',
    controlLabel: 'Done',
    async renderState() {
      await renderHistory(LOG);
      await pressButton('Filters');
      await pressControl('checkbox', 'Headache');
    },
  },
  {
    name: 'EntryDetailScreen',
    controlLabel: 'Delete entry',
    renderState: () => renderApp(LOG).then(() => openEntryDetail()),
  },
  {
    name: 'EditEntryScreen',
    controlLabel: 'Cancel',
    async renderState() {
      await renderApp(LOG);
      await openEntryDetail();
      await pressButton('Edit');
    },
  },
];

const SETTINGS_STATES: ScreenState[] = [
  {
    name: 'SettingsScreen without Health access',
    controlLabel: 'Open Settings',
    async renderState() {
      await renderApp({ configureFakes: (fakes) => (fakes.health.authorizedKinds = []) });
      await setHealthLink(true);
    },
  },
  {
    name: 'PressureUnitScreen',
    controlLabel: 'Pressure unit',
    renderState: () => renderSettings([/^Pressure unit/]),
  },
  {
    name: 'AppearanceScreen',
    controlLabel: 'Dark',
    renderState: () => renderSettings([/^Appearance/]),
  },
  {
    name: 'RemindersScreen',
    controlLabel: 'Reminder 2',
    renderState: () => renderAppWithPermission(createDailySettings([9, 14])).then(openReminders),
  },
  { name: 'WidgetsScreen', renderState: () => renderSettings(['Widgets']) },
  {
    name: 'ReportScreen',
    controlLabel: 'Create PDF',
    renderState: () => renderSettings(['PDF report']),
  },
  {
    name: 'BackupScreen',
    controlLabel: 'Restore from a file',
    renderState: () => renderSettings(['Backup and restore']),
  },
  {
    name: 'BackupScreen with a picked file',
    controlLabel: 'Restore',
    async renderState() {
      const { fakes } = await renderSettings(['Backup and restore']);
      await pickFile(fakes, createBackupText());
    },
  },
  {
    name: 'BackupScreen after a restore',
    controlLabel: 'Done',
    renderState: () => renderApp().then(({ fakes }) => restoreFile(fakes, createBackupText())),
  },
  {
    name: 'DeleteAllScreen',
    controlLabel: 'Type DELETE to confirm',
    renderState: () => renderSettings(['Delete all data']),
  },
  {
    name: 'DeleteAllScreen after the deletion',
    controlLabel: 'Done',
    renderState: () => renderApp(LOG).then(deleteAllData),
  },
  { name: 'PrivacyScreen', renderState: () => renderSettings(['Privacy']) },
  {
    name: 'LicensesScreen with a license sheet',
    controlLabel: 'Done',
    renderState: () => renderSettings(['Licenses', /^@expo\/vector-icons,/]),
  },
];

export const SCREEN_STATES = [...NOW_STATES, ...HISTORY_STATES, ...SETTINGS_STATES];
