/* eslint-disable -- UNIMPLEMENTED */
export interface DeviceBackupGateway {}
