import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons side by side or, with large text, stacked at full width. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return <View style={[styles.buttons, !isLargeText && styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  buttons: { gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
