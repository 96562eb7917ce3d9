import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { SectionLabel } from '../common/SectionLabel';

interface FormFieldProps {
  label: string;
  /** Shown opposite the label, where its appearance moves nothing. */
  status?: string | null;
  children: ReactNode;
}

export function FormField({ label, status, children }: FormFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <SectionLabel>{label}</SectionLabel>
        {status ? (
          <AppText variant="footnote" weight="semibold" color="accentText">
            {status}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  header: {
    columnGap: SPACE.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
