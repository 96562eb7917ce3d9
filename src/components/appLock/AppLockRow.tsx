/* eslint-disable -- UNIMPLEMENTED */
export function AppLockRow() {
  return null;
}
