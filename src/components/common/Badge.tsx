import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

interface BadgeProps {
  label: string;
  isMuted?: boolean;
}

export function Badge({ label, isMuted = false }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, isMuted && styles.muted, { backgroundColor: colors.raisedSurface }]}
    >
      <AppText variant="footnote" weight="medium" color={isMuted ? 'secondaryText' : 'text'}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADIUS.pill,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm + SPACE.xxs,
    paddingVertical: SPACE.xs,
  },
  muted: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xxs },
});
