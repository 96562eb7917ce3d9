import { BackupFileError } from './backupFault';
import { type Backup, MAX_BACKUP_MEGABYTES } from './backupSchema';
import { validateBackup } from './validateBackup';
import type { PickedFile } from '../../gateways/files';
import type { ProgressListener } from '../progress';

const BYTES_PER_MEGABYTE = 1_000_000;
const JSON_OBJECT_START_PATTERN = /^\{\s*("|$)/;
const CSV_FILE_NAME_PATTERN = /\.csv$/i;

async function readJson(file: PickedFile): Promise<unknown> {
  const rawText = await file.readText().catch((cause: unknown) => {
    throw new BackupFileError({ code: 'unreadable' }, { cause });
  });
  // trim also removes a byte order mark, which JSON.parse rejects.
  const text = rawText.trim();
  if (text === '') {
    throw new BackupFileError({ code: 'empty' });
  }
  try {
    return JSON.parse(text);
  } catch (cause) {
    const code = JSON_OBJECT_START_PATTERN.test(text) ? 'malformed' : 'foreign';
    throw new BackupFileError({ code }, { cause });
  }
}

/** Rejects with a `BackupFileError` unless all of `file` can be restored. */
export async function readBackup(file: PickedFile, onProgress: ProgressListener): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new BackupFileError({ code: 'tooLarge' });
  }
  if (CSV_FILE_NAME_PATTERN.test(file.name)) {
    throw new BackupFileError({ code: 'csv' });
  }
  return validateBackup(await readJson(file), onProgress);
}
