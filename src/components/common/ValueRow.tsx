import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { MIN_TOUCH_TARGET, SPACE } from '../../constants/layout';

interface ValueRowProps {
  label: string;
  description?: string | null;
  value?: string;
  /** Shown before `value`. */
  children?: ReactNode;
}

/** A read-only row of a `RowGroup`. The value wraps below the label when both do not fit. */
export function ValueRow({ label, description, value, children }: ValueRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <AppText color="secondaryText">{label}</AppText>
        <View style={styles.value}>
          {children}
          {value !== undefined && <AppText weight="medium">{value}</AppText>}
        </View>
      </View>
      {description ? (
        <AppText variant="footnote" color="secondaryText">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm + SPACE.xxs,
  },
  line: {
    alignItems: 'center',
    columnGap: SPACE.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.xs,
  },
  value: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    gap: SPACE.sm,
  },
});
