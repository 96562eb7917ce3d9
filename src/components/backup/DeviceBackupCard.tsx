/* eslint-disable -- UNIMPLEMENTED */
export function DeviceBackupCard() {
  return null;
}
