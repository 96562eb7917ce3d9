/* eslint-disable -- UNIMPLEMENTED */
export function FeedbackRow() {
  return null;
}
