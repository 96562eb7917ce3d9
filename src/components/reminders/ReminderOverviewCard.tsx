import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ReminderTimeline } from './ReminderTimeline';
import { SPACE } from '../../constants/layout';
import { formatCount } from '../../domain/countFormat';
import { countDailyTrends, PRESET_REMINDER_TIMES } from '../../domain/reminderTimes';
import { useSetting } from '../../hooks/useSetting';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

const EXPLANATION =
  "A trend takes two readings about 3 hours apart, and Stillair reads pressure only while it's open.";

function describeTrendCount(trendCount: number): string {
  return trendCount === 0
    ? 'No times are 3 hours apart yet'
    : `Your times can give ${formatCount(trendCount, 'trend', 'trends')} a day`;
}

/** Explains the 3-hour interval with the daily times, or with the preset while they are off. */
export function ReminderOverviewCard(): ReactElement {
  const isExample = !useSetting('dailyRemindersEnabled');
  const storedTimes = useSetting('dailyReminderMinutes');
  const times = isExample ? PRESET_REMINDER_TIMES : storedTimes;
  return (
    <Card isTinted style={styles.card}>
      <AppText role="heading" variant="heading">
        Why 3 hours?
      </AppText>
      <AppText color="secondaryText">{EXPLANATION}</AppText>
      <ReminderTimeline times={times} isExample={isExample} />
      <AppText
        variant="caption"
        weight="medium"
        color={isExample ? 'secondaryText' : 'accentText'}
        style={styles.caption}
      >
        {isExample ? 'Example: each arc is a trend' : describeTrendCount(countDailyTrends(times))}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingTop: SPACE.lg },
  caption: { textAlign: 'center' },
});
