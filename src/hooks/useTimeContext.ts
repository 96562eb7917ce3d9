import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import type { TimeContext } from '../domain/timeContext';

export function useTimeContext(): TimeContext {
  return useStore(useServices().stores.time);
}
