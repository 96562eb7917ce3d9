import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IllustratedMessage, type IllustratedMessageProps } from '../common/IllustratedMessage';
import { ScreenScrollView } from '../common/ScreenScrollView';

interface CenteredMessageLayoutProps extends IllustratedMessageProps {
  children: ReactNode;
}

/** Fills the screen with a message above `children`, and announces the title to VoiceOver. */
export function CenteredMessageLayout({
  children,
  ...messageProps
}: CenteredMessageLayoutProps): ReactElement {
  useAnnouncement(messageProps.title);
  return (
    <ScreenScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <IllustratedMessage {...messageProps} />
      {children}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: 2 * SPACE.xxl },
});
