/* eslint-disable -- UNIMPLEMENTED */
import type { ReactNode } from 'react';

export function AppLockBoundary({ children }: { children: ReactNode }) {
  return children;
}
