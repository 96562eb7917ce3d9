import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from './Button';
import { IllustratedMessage, type IllustratedMessageProps } from './IllustratedMessage';
import { SPACE } from '../../constants/layout';

interface EmptyStateProps extends IllustratedMessageProps {
  actionLabel: string;
  onAction: () => void;
}

/** Fills the screen with a message and the next step. */
export function EmptyState({
  actionLabel,
  onAction,
  ...messageProps
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <IllustratedMessage {...messageProps} />
      <Button label={actionLabel} onPress={onAction} style={styles.button} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACE.lg,
    justifyContent: 'center',
    padding: SPACE.lg,
    paddingBottom: 2 * SPACE.xxl,
  },
  button: { alignSelf: 'center', paddingHorizontal: SPACE.xxl },
});
