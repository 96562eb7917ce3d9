/* eslint-disable -- UNIMPLEMENTED */
export function DeleteAllScreen() {
  return null;
}
