/* eslint-disable -- UNIMPLEMENTED */
import type { PanelProps } from './PanelControls';

export function HealthPanel({ fakes }: PanelProps) {
  return null;
}
