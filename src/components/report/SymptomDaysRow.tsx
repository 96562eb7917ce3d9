import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { formatCount } from '../../domain/countFormat';
import { SYMPTOM_NAMES, type SymptomTag } from '../../domain/entry';
import type { ReportSummary } from '../../domain/report';
import { AppText } from '../common/AppText';

interface SymptomDaysRowProps {
  tag: SymptomTag;
  /** Has at least one logged day. */
  summary: ReportSummary;
}

export function SymptomDaysRow({ tag, summary }: SymptomDaysRowProps): ReactElement {
  const { colors } = useTheme();
  const dayCount = summary.symptomDayCounts[tag];
  const dayCountText = formatCount(dayCount, 'day', 'days');
  const percent = (100 * dayCount) / summary.loggedDayCount;
  return (
    <View accessible aria-label={`${SYMPTOM_NAMES[tag]}, ${dayCountText}`} style={styles.row}>
      <AppText variant="caption" color="secondaryText" style={styles.name}>
        {SYMPTOM_NAMES[tag]}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.inactiveTrack }]}>
        <View style={[styles.bar, { backgroundColor: colors.chartLine, width: `${percent}%` }]} />
      </View>
      <AppText variant="caption" weight="medium" style={styles.count}>
        {dayCountText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', columnGap: SPACE.sm, flexDirection: 'row', flexWrap: 'wrap' },
  name: { minWidth: '32%' },
  track: { borderRadius: RADIUS.full, flexBasis: '25%', flexGrow: 1 },
  bar: { borderRadius: RADIUS.full, height: SPACE.xs },
  count: { minWidth: '20%', textAlign: 'right' },
});
