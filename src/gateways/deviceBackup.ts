export interface DeviceBackupGateway {
  /** Sets whether iPhone and iCloud backups skip the database. The database must exist. */
  setDatabaseExcluded(isExcluded: boolean): Promise<void>;
}
