/* eslint-disable -- UNIMPLEMENTED */
import type { DeviceBackupGateway } from '../../src/gateways/deviceBackup';

export class FakeDeviceBackupGateway implements DeviceBackupGateway {}
