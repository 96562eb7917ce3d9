import type { DeviceBackupGateway } from '../../src/gateways/deviceBackup';

export class FakeDeviceBackupGateway implements DeviceBackupGateway {
  /** iOS includes a new directory in backups. */
  isDatabaseExcluded = false;
  shouldFail = false;

  setDatabaseExcluded(isExcluded: boolean): Promise<void> {
    if (this.shouldFail) {
      return Promise.reject(
        new Error(`Unable to set isExcludedFromBackup to ${String(isExcluded)}`),
      );
    }
    this.isDatabaseExcluded = isExcluded;
    return Promise.resolve();
  }
}
