/* eslint-disable -- UNIMPLEMENTED */
export function SaveBackupButton(props: { label: string; variant: 'primary' | 'secondary' }) {
  return null;
}
