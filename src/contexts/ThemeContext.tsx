import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { useGateways } from './GatewaysContext';
import { type Palette, PALETTES } from '../constants/colors';
import type { ColorScheme } from '../domain/settings';

interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  isReduceMotionEnabled: boolean;
}

const AppThemeContext = createContext<Theme | null>(null);

interface AppThemeProviderProps {
  children: ReactNode;
}

export function AppThemeProvider({ children }: AppThemeProviderProps): ReactElement {
  const { accessibility, appearance } = useGateways();
  const colorScheme = useSyncExternalStore(appearance.subscribe, appearance.getColorScheme);
  const [isReduceMotionEnabled, setIsReduceMotionEnabled] = useState(false);

  useEffect(() => accessibility.observeReduceMotion(setIsReduceMotionEnabled), [accessibility]);

  const theme = useMemo(
    () => ({ colorScheme, colors: PALETTES[colorScheme], isReduceMotionEnabled }),
    [colorScheme, isReduceMotionEnabled],
  );
  return <AppThemeContext value={theme}>{children}</AppThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(AppThemeContext);
  if (theme === null) {
    throw new Error('useTheme requires an AppThemeProvider ancestor');
  }
  return theme;
}
