import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, SPACE } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';

export interface SettingsRowContent {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
}

interface SettingsRowProps extends SettingsRowContent {
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function SettingsRow({
  icon,
  label,
  description,
  isDestructive = false,
  children,
}: SettingsRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.stackedRow]}>
      {!isLargeText && <IconTile icon={icon} />}
      <View style={!isLargeText && styles.text}>
        <AppText weight="medium" color={isDestructive ? 'destructiveText' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="footnote" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.md,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  stackedRow: {
    alignItems: 'flex-start',
    flexDirection: 'column',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md,
  },
  text: { flex: 1 },
});
