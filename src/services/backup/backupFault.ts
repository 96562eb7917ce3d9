export interface RecordLocation {
  list: 'entries' | 'readings';
  /** Zero-based. */
  index: number;
}

export type FileFaultCode =
  'tooLarge' | 'unreadable' | 'empty' | 'csv' | 'malformed' | 'foreign' | 'newerVersion';

/** The reason why a file cannot be restored. */
export type BackupFault =
  | { code: FileFaultCode }
  /** `record` is null for a field outside the records. `field` is empty if the record is no object. */
  | { code: 'invalidField'; record: RecordLocation | null; field: string }
  | { code: 'duplicateId' | 'missingReading'; record: RecordLocation };

export class BackupFileError extends Error {
  readonly fault: BackupFault;

  constructor(fault: BackupFault, options?: ErrorOptions) {
    super(`file must be a valid backup, received one with fault ${JSON.stringify(fault)}`, options);
    this.fault = fault;
  }
}
