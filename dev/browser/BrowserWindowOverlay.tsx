/* eslint-disable -- UNIMPLEMENTED */
import type { ReactNode } from 'react';

export function BrowserWindowOverlay({ children }: { children: ReactNode }) {
  return children;
}
