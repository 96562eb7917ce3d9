import { forEachEntryBatch } from '../../data/bulkQueries';
import { countLogRecords, hasEntries } from '../../data/logCounts';
import { showBanner } from '../../stores/storeActions';
import { loadEntryReadings } from '../pressure/pressureQueries';
import { createProgressCounter, type ProgressListener } from '../progress';
import type { ServiceContext, Startable } from '../serviceContext';
import { formatCsvHeader, formatCsvRows } from './csvFormat';
import { shareLogFile } from './shareLogFile';

/** `shareSheetClosed` does not imply that the user kept the file. */
export type CsvOutcome = 'noEntries' | 'shareSheetClosed';

export interface ExportService extends Startable {
  /** Writes every entry to a CSV file and opens the share sheet for it. */
  shareCsv(onProgress: ProgressListener): Promise<CsvOutcome>;
}

export function createExportService(context: ServiceContext): ExportService {
  const { database, gateways, stores } = context;

  return {
    async shareCsv(onProgress) {
      if (!(await hasEntries(database))) {
        return 'noEntries';
      }
      const { unit } = stores.settings.getState();
      const fileName = `stillair-entries-${stores.time.getState().today}.csv`;

      await shareLogFile(context, fileName, async (connection, file) => {
        const { entryCount } = await countLogRecords(connection);
        const advanceProgress = createProgressCounter(entryCount, onProgress);
        file.appendText(formatCsvHeader(unit));
        await forEachEntryBatch(connection, async (entries) => {
          file.appendText(formatCsvRows(await loadEntryReadings(connection, entries), unit));
          advanceProgress(entries.length);
        });
      });
      return 'shareSheetClosed';
    },

    /** A shared file stays cached until now, since its recipient may read it after the sheet closes. */
    start() {
      try {
        gateways.files.deleteCachedFiles();
      } catch {
        showBanner(stores, "Couldn't remove temporary copies of your exports.");
      }
      return () => undefined;
    },
  };
}
