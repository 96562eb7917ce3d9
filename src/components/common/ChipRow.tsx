import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';

interface ChipRowProps {
  children: ReactNode;
}

export function ChipRow({ children }: ChipRowProps): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  // The negative margin offsets the padding of the chips' touch targets.
  row: { columnGap: SPACE.sm, flexDirection: 'row', flexWrap: 'wrap', marginVertical: -SPACE.xs },
});
