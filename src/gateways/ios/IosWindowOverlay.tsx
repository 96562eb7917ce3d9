/* eslint-disable -- UNIMPLEMENTED */
import type { ReactNode } from 'react';

export function IosWindowOverlay({ children }: { children: ReactNode }) {
  return children;
}
