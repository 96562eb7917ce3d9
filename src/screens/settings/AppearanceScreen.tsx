/* eslint-disable -- UNIMPLEMENTED */
export function AppearanceScreen() {
  return null;
}
