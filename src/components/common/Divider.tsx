import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

interface DividerProps {
  leftInset?: number;
}

export function Divider({ leftInset = 0 }: DividerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ backgroundColor: colors.divider, height: BORDER_WIDTH, marginLeft: leftInset }}
    />
  );
}
