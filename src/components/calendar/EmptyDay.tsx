import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import type { LocalDate } from '../../domain/time';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { DayHeading } from '../history/DayHeading';

interface EmptyDayProps {
  date: LocalDate;
  isFiltered: boolean;
}

export function EmptyDay({ date, isFiltered }: EmptyDayProps): ReactElement {
  return (
    <>
      <DayHeading date={date} />
      <Card style={styles.card}>
        <IconTile icon={isFiltered ? 'search-outline' : 'calendar-clear-outline'} />
        <AppText color="secondaryText" style={styles.message}>
          {isFiltered ? 'No matching entries on this day' : 'No entries on this day'}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.lg },
  message: { flex: 1 },
});
