import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { formatMatchCounts, type MatchCounts } from '../../domain/entryFilter';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';

interface MatchSummaryProps {
  counts: MatchCounts;
  onClear: () => void;
}

export function MatchSummary({ counts, onClear }: MatchSummaryProps): ReactElement {
  const summary = formatMatchCounts(counts);
  useAnnouncement(summary);
  return (
    <View style={styles.row}>
      <AppText
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.summary}
      >
        {summary}
      </AppText>
      <TextButton variant="caption" label="Clear" onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the padding of the button's touch target.
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    marginBottom: -SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  summary: { flex: 1, paddingHorizontal: SPACE.xs },
});
