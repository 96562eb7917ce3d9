/* eslint-disable -- UNIMPLEMENTED */
import type { PanelProps } from './PanelControls';

export function WidgetPanel({ fakes }: PanelProps) {
  return null;
}
