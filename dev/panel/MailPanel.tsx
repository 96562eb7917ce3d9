/* eslint-disable -- UNIMPLEMENTED */
import type { PanelProps } from './PanelControls';

export function MailPanel({ fakes }: PanelProps) {
  return null;
}
