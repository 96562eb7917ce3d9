import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReportThumbnail } from './ReportThumbnail';
import { SymptomDaysRow } from './SymptomDaysRow';
import { SPACE } from '../../constants/layout';
import { formatCount } from '../../domain/countFormat';
import { SYMPTOM_TAGS } from '../../domain/entry';
import type { ReportSummary } from '../../domain/report';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionLabel } from '../common/SectionLabel';

interface ReportSummaryCardProps {
  /** undefined while it loads. */
  summary: ReportSummary | undefined;
  dayCount: number;
}

export function ReportSummaryCard({ summary, dayCount }: ReportSummaryCardProps): ReactElement {
  return (
    <Card isTinted style={styles.card}>
      <View style={styles.header}>
        <View style={styles.totals}>
          <SectionLabel>In this report</SectionLabel>
          {summary ? (
            <>
              <AppText variant="title">
                {formatCount(summary.entryCount, 'entry', 'entries')}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {`Logged on ${summary.loggedDayCount} of ${formatCount(dayCount, 'day', 'days')}`}
              </AppText>
            </>
          ) : (
            <AppText color="secondaryText">Counting entries…</AppText>
          )}
        </View>
        <ReportThumbnail />
      </View>
      {summary && (
        <View style={styles.symptoms}>
          {SYMPTOM_TAGS.map((tag) => (
            <SymptomDaysRow key={tag} tag={tag} summary={summary} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, paddingVertical: SPACE.lg },
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md },
  totals: { flex: 1, gap: SPACE.xxs },
  symptoms: { gap: SPACE.xs },
});
