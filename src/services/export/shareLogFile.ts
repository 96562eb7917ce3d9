import type { SqlExecutor } from '../../gateways/database';
import type { ExportFile } from '../../gateways/files';
import type { ServiceContext } from '../serviceContext';

/**
 * Replaces the cached files with a new one and opens the share sheet for it. `writeContent` runs
 * in a transaction, so all of its batches come from one snapshot of the log.
 */
export function shareLogFile(
  { database, exportMutex, gateways: { files } }: ServiceContext,
  fileName: string,
  writeContent: (connection: SqlExecutor, file: ExportFile) => Promise<void>,
): Promise<void> {
  return exportMutex.runExclusive(async () => {
    files.deleteCachedFiles();
    const file = files.createExportFile(fileName);
    try {
      await database.runTransaction((connection) => writeContent(connection, file));
    } catch (error) {
      // On a full disk, the partial file would occupy the space that the next entry needs.
      files.deleteCachedFiles();
      throw error;
    }
    await files.shareFile(file.uri);
  });
}
