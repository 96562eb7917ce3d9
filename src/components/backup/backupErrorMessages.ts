import { formatInteger } from '../../domain/countFormat';
import {
  type BackupFault,
  BackupFileError,
  type FileFaultCode,
  type RecordLocation,
} from '../../services/backup/backupFault';
import { MAX_BACKUP_MEGABYTES } from '../../services/backup/backupSchema';

const FILE_NAME_HINT = 'Look for a file whose name starts with “stillair-backup”.';

const FILE_FAULT_MESSAGES: Record<FileFaultCode, string> = {
  tooLarge: `This file is over ${MAX_BACKUP_MEGABYTES} MB, which is too large to restore.`,
  unreadable: `Couldn't read this file as text. ${FILE_NAME_HINT}`,
  empty: 'This file is empty. Try another copy of the backup.',
  csv: `This is a CSV file, which can't be restored. ${FILE_NAME_HINT}`,
  malformed: 'This file is incomplete or damaged. Try another copy of the backup.',
  foreign: `This file isn't a Stillair backup. ${FILE_NAME_HINT}`,
  newerVersion: 'This backup is from a newer version of Stillair. Update the app to restore it.',
};

function formatRecordLocation({ list, index }: RecordLocation): string {
  return `${list === 'entries' ? 'Entry' : 'Reading'} ${formatInteger(index + 1)} in this backup`;
}

function describeFault(fault: BackupFault): string {
  switch (fault.code) {
    case 'invalidField': {
      const subject = fault.record ? formatRecordLocation(fault.record) : 'This backup';
      return fault.field === ''
        ? `${subject} is damaged.`
        : `${subject} has a missing or invalid “${fault.field}”.`;
    }
    case 'duplicateId':
      return `${formatRecordLocation(fault.record)} has the same “id” as an earlier one.`;
    case 'missingReading':
      return `${formatRecordLocation(fault.record)} has a “readingId” that matches no reading in the file.`;
    default:
      return FILE_FAULT_MESSAGES[fault.code];
  }
}

/** Describes a rejection of `pickBackup`. */
export function getBackupErrorMessage(error: unknown): string {
  const cause =
    error instanceof BackupFileError
      ? describeFault(error.fault)
      : "Couldn't open that file. Please try again.";
  return `${cause} Nothing in your log was changed.`;
}
