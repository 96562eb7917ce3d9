/* eslint-disable -- UNIMPLEMENTED */
export function RemindersScreen() {
  return null;
}
