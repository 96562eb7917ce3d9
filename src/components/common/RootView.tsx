import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useTheme } from '../../contexts/ThemeContext';

interface RootViewProps {
  children: ReactNode;
}

export function RootView({ children }: RootViewProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <GestureHandlerRootView style={{ backgroundColor: colors.background, flex: 1 }}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </GestureHandlerRootView>
  );
}
