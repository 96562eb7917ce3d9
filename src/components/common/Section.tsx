import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SectionLabel } from './SectionLabel';
import { SPACE } from '../../constants/layout';

export interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionLabel style={styles.text}>{title}</SectionLabel>}
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  text: { paddingHorizontal: SPACE.xs },
});
