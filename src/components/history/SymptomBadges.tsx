import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { SYMPTOM_NAMES, type SymptomTag } from '../../domain/entry';
import { Badge } from '../common/Badge';

interface SymptomBadgesProps {
  tags: readonly SymptomTag[];
}

export function SymptomBadges({ tags }: SymptomBadgesProps): ReactElement {
  return (
    <View style={styles.row}>
      {tags.map((tag) => (
        <Badge key={tag} label={SYMPTOM_NAMES[tag]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: SPACE.xs + SPACE.xxs },
});
