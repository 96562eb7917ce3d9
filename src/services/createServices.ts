import { Mutex } from 'async-mutex';

import type { Database } from '../data/database';
import { findDraft } from '../data/draftRepository';
import { openDatabase } from '../data/openDatabase';
import { selectSettings } from '../data/settingsRepository';
import { EMPTY_FORM_VALUES } from '../domain/entryForm';
import type { Gateways } from '../gateways/gateways';
import { createStores, type Stores } from '../stores/createStores';
import { type AppLockService, createAppLockService } from './appLock/appLockService';
import { guardGateways } from './appLock/guardGateways';
import { type BackupService, createBackupService } from './backup/backupService';
import { createDeviceBackupService, type DeviceBackupService } from './backup/deviceBackupService';
import { getCurrentTimestamp } from './clock';
import { createDeleteAllService, type DeleteAllService } from './deleteAll/deleteAllService';
import { createEntryFormService, type EntryFormService } from './entries/entryFormService';
import { createEntryService, type EntryService } from './entries/entryService';
import { createExportService, type ExportService } from './export/exportService';
import { createHealthService, type HealthService } from './health/healthService';
import { createHistoryService, type HistoryService } from './history/historyService';
import { loadPressureOverview } from './pressure/pressureQueries';
import { createSamplingService, type SamplingService } from './pressure/samplingService';
import { createReminderService, type ReminderService } from './reminders/reminderService';
import { createReportService, type ReportService } from './report/reportService';
import type { ServiceContext } from './serviceContext';
import { createSettingsService, type SettingsService } from './settingsService';
import { createTimeService, readTimeContext } from './timeService';
import { createWidgetService } from './widget/widgetService';

export interface Services {
  stores: Stores;
  appLock: AppLockService;
  backup: BackupService;
  deleteAll: DeleteAllService;
  deviceBackup: DeviceBackupService;
  entries: EntryService;
  entryForm: EntryFormService;
  csvExport: ExportService;
  health: HealthService;
  history: HistoryService;
  reminders: ReminderService;
  report: ReportService;
  sampling: SamplingService;
  settings: SettingsService;
  /** Stops every service and closes the database. */
  dispose(): Promise<void>;
}

async function loadStores(database: Database, gateways: Gateways): Promise<Stores> {
  return createStores({
    settings: await selectSettings(database),
    timeContext: readTimeContext(gateways.locale),
    overview: await loadPressureOverview(database, getCurrentTimestamp()),
    formValues: (await findDraft(database)) ?? EMPTY_FORM_VALUES,
  });
}

function startServices(context: ServiceContext): Services {
  const settings = createSettingsService(context);
  const sampling = createSamplingService(context);
  const health = createHealthService(context, settings);
  const entries = createEntryService(context, health);
  const entryForm = createEntryFormService(context, entries);
  const appLock = createAppLockService(context, settings);
  const guardedContext = { ...context, gateways: guardGateways(context.gateways, appLock) };
  const reminders = createReminderService(context, settings);
  const deviceBackup = createDeviceBackupService(context, settings);
  const csvExport = createExportService(guardedContext);
  const time = createTimeService(context);
  const widget = createWidgetService(context);

  const stopFunctions = [
    settings,
    appLock,
    time,
    sampling,
    entryForm,
    widget,
    health,
    reminders,
    deviceBackup,
    csvExport,
  ].map((service) => service.start());

  return {
    stores: context.stores,
    appLock,
    backup: createBackupService(guardedContext, { health, sampling }),
    deleteAll: createDeleteAllService(context, { entryForm, health, sampling }),
    deviceBackup,
    entries,
    entryForm,
    csvExport,
    health,
    history: createHistoryService(context),
    reminders,
    report: createReportService(guardedContext),
    sampling,
    settings,
    dispose() {
      stopFunctions.forEach((stopService) => stopService());
      return context.database.close();
    },
  };
}

/** Opens the database, loads what Now needs and starts the services. */
export async function createServices(gateways: Gateways): Promise<Services> {
  const database = await openDatabase(gateways.database);
  try {
    const stores = await loadStores(database, gateways);
    return startServices({ database, gateways, stores, exportMutex: new Mutex() });
  } catch (error) {
    await database.close();
    throw error;
  }
}
