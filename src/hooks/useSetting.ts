import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import type { Settings } from '../domain/settings';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().stores.settings, (settings) => settings[name]);
}
