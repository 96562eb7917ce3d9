import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from './AppText';

interface SectionLabelProps {
  style?: StyleProp<TextStyle>;
  children: string;
}

export function SectionLabel({ style, children }: SectionLabelProps): ReactElement {
  return (
    <AppText role="heading" variant="sectionLabel" color="secondaryText" style={style}>
      {children}
    </AppText>
  );
}
