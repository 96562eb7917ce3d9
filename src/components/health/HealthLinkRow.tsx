/* eslint-disable -- UNIMPLEMENTED */
export function HealthLinkRow() {
  return null;
}
