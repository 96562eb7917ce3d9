/* eslint-disable -- UNIMPLEMENTED */
import type { PanelProps } from './PanelControls';

export function FilePanel({ fakes }: PanelProps) {
  return null;
}
