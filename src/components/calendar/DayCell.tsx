import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarCell } from './CalendarCell';
import { MoodDots } from './MoodDots';
import { RADIUS, SPACE } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { describeDay } from '../../domain/calendarFormat';
import type { Rating } from '../../domain/entry';
import { type LocalDate, parseLocalDate } from '../../domain/time';
import { useTimeContext } from '../../hooks/useTimeContext';
import { AccentFill } from '../common/AccentFill';
import { AppText } from '../common/AppText';

const DISC_SIZE = 24;

interface DayCellProps {
  date: LocalDate;
  moods: readonly (Rating | null)[];
  isSelected: boolean;
  isFiltered: boolean;
  onPress: () => void;
}

/** The day of the month, on a gold disc if it is today, above a dot for each entry. */
export function DayCell({
  date,
  moods,
  isSelected,
  isFiltered,
  onPress,
}: DayCellProps): ReactElement {
  const { today } = useTimeContext();
  const isToday = date === today;
  const plainColor = date > today ? 'secondaryText' : 'text';
  return (
    <CalendarCell
      label={describeDay(date, moods, { today, isFiltered })}
      isSelected={isSelected}
      onPress={onPress}
    >
      <View style={styles.disc}>
        {isToday && <AccentFill />}
        <AppText
          weight={isSelected || isToday ? 'semibold' : 'regular'}
          color={isToday ? 'onAccentText' : plainColor}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {parseLocalDate(date).date()}
        </AppText>
      </View>
      <MoodDots moods={moods} />
    </CalendarCell>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    borderRadius: RADIUS.full,
    justifyContent: 'center',
    marginBottom: SPACE.xxs,
    minHeight: DISC_SIZE,
    minWidth: DISC_SIZE,
    overflow: 'hidden',
    paddingHorizontal: SPACE.xs,
  },
});
