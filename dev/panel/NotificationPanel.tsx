/* eslint-disable -- UNIMPLEMENTED */
import type { PanelProps } from './PanelControls';

export function NotificationPanel({ fakes }: PanelProps) {
  return null;
}
