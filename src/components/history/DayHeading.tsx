import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import type { LocalDate } from '../../domain/time';
import { formatDayHeading } from '../../domain/timeFormat';
import { useTimeContext } from '../../hooks/useTimeContext';
import { SectionLabel } from '../common/SectionLabel';

interface DayHeadingProps {
  date: LocalDate;
}

export function DayHeading({ date }: DayHeadingProps): ReactElement {
  const { today } = useTimeContext();
  return <SectionLabel style={styles.heading}>{formatDayHeading(date, today)}</SectionLabel>;
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACE.sm, paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
});
