/* eslint-disable -- UNIMPLEMENTED */
import type { PanelProps } from './PanelControls';

export function AuthenticationPanel({ fakes }: PanelProps) {
  return null;
}
