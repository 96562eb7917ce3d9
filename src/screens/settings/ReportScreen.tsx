/* eslint-disable -- UNIMPLEMENTED */
export function ReportScreen() {
  return null;
}
