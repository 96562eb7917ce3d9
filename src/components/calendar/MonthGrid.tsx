import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayCell } from './DayCell';
import { SPACE } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { listWeekdays, listWeeks, type LocalMonth, type MoodsByDate } from '../../domain/calendar';
import { formatWeekdayInitial } from '../../domain/calendarFormat';
import type { LocalDate } from '../../domain/time';
import { useTimeContext } from '../../hooks/useTimeContext';
import { AppText } from '../common/AppText';

interface MonthGridProps {
  month: LocalMonth;
  moodsByDate: MoodsByDate;
  selectedDate: LocalDate;
  isFiltered: boolean;
  onSelectDate: (date: LocalDate) => void;
}

export function MonthGrid({
  month,
  moodsByDate,
  selectedDate,
  isFiltered,
  onSelectDate,
}: MonthGridProps): ReactElement {
  const { firstWeekday } = useTimeContext();
  return (
    <View>
      {/* VoiceOver skips the initials, because the label of each day names its weekday. */}
      <View aria-hidden style={styles.row}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="footnote"
            color="secondaryText"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={[styles.column, styles.weekday]}
          >
            {formatWeekdayInitial(weekday)}
          </AppText>
        ))}
      </View>
      {listWeeks(month, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {date !== null && (
                <DayCell
                  date={date}
                  moods={moodsByDate.get(date) ?? []}
                  isSelected={date === selectedDate}
                  isFiltered={isFiltered}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  weekday: { paddingBottom: SPACE.sm, paddingTop: SPACE.xxs, textAlign: 'center' },
});
