/* eslint-disable -- UNIMPLEMENTED */
export function LicensesScreen() {
  return null;
}
