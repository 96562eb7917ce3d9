import type { DeviceBackupGateway } from '../deviceBackup';

export const iosDeviceBackupGateway: DeviceBackupGateway = {};
