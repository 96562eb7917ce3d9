/* eslint-disable -- UNIMPLEMENTED */
import type { ReactNode } from 'react';

export function FakeWindowOverlay({ children }: { children: ReactNode }) {
  return children;
}
