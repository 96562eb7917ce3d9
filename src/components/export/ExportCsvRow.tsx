/* eslint-disable -- UNIMPLEMENTED */
export function ExportCsvRow() {
  return null;
}
