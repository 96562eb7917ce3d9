/* eslint-disable -- UNIMPLEMENTED */
export function PrivacyScreen() {
  return null;
}
