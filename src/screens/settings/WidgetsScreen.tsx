/* eslint-disable -- UNIMPLEMENTED */
export function WidgetsScreen() {
  return null;
}
