import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';

interface RowFooterProps {
  children: ReactNode;
}

/** Holds a notice below the settings row that it is about. */
export function RowFooter({ children }: RowFooterProps): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { paddingBottom: SPACE.md, paddingHorizontal: SPACE.lg },
});
