/* eslint-disable -- UNIMPLEMENTED */
export function BackupScreen() {
  return null;
}
