import { createContext, use } from 'react';

import type { Gateways } from '../gateways/gateways';

export const GatewaysContext = createContext<Gateways | null>(null);

export function useGateways(): Gateways {
  const gateways = use(GatewaysContext);
  if (gateways === null) {
    throw new Error('useGateways requires a GatewaysContext ancestor');
  }
  return gateways;
}
