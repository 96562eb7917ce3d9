import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SPACE } from '../../constants/layout';

export interface IllustratedMessageProps {
  /** Usually an `IconDisc`. */
  illustration: ReactNode;
  title: string;
  description?: string;
}

/** A centered illustration with text: the head of a topic screen, or the body of an empty state. */
export function IllustratedMessage({
  illustration,
  title,
  description,
}: IllustratedMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText
        role="heading"
        variant={description === undefined ? 'heading' : 'subtitle'}
        style={styles.text}
      >
        {title}
      </AppText>
      {description !== undefined && (
        <AppText color="secondaryText" style={styles.text}>
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.sm },
  illustration: { marginBottom: SPACE.sm },
  text: { textAlign: 'center' },
});
