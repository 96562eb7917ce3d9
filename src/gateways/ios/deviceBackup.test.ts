import { requireNativeModule } from 'expo';

import { iosDeviceBackupGateway } from './deviceBackup';

jest.mock('expo', () => {
  const nativeModules = { BackupExclusion: { setExcludedFromBackup: jest.fn() } };
  return { requireNativeModule: (name) => nativeModules[name] };
});
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/Documents/SQLite' }));

const { setExcludedFromBackup } = requireNativeModule('BackupExclusion');

test.each([true, false])(
  'sets the exclusion of the database directory to %s',
  async (isExcluded) => {
    await iosDeviceBackupGateway.setDatabaseExcluded(isExcluded);

    expect(setExcludedFromBackup).toHaveBeenLastCalledWith('/Documents/SQLite', isExcluded);
  },
);

test('rejects when the native call fails', async () => {
  setExcludedFromBackup.mockRejectedValueOnce(new Error('No such directory'));

  await expect(iosDeviceBackupGateway.setDatabaseExcluded(true)).rejects.toThrow(
    'No such directory',
  );
});
