import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { MIN_TOUCH_TARGET, RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const TONES = {
  error: { icon: 'alert-circle', iconColor: 'destructiveText', surface: 'destructiveSurface' },
  info: { icon: 'information-circle', iconColor: 'accentText', surface: 'raisedSurface' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
  /** Shown below the message, such as a button that resolves it. */
  children?: ReactNode;
  /** Shown at the trailing edge. */
  accessory?: ReactNode;
}

/** The outcome of an action, shown in place and announced to VoiceOver. */
export function Notice({ tone, message, children, accessory }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { icon, iconColor, surface } = TONES[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: colors[surface] }]}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.content}>
        <AppText role="alert" variant="caption" weight="medium">
          {message}
        </AppText>
        {children}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_TARGET,
    padding: SPACE.md,
  },
  content: { alignItems: 'flex-start', flex: 1, gap: SPACE.xs },
});
