import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CalendarCell } from './CalendarCell';
import { SPACE } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import type { LocalMonth } from '../../domain/calendar';
import { formatEntryCount, formatLongMonth, formatShortMonth } from '../../domain/calendarFormat';
import { AppText } from '../common/AppText';

interface MonthCellProps {
  month: LocalMonth;
  entryCount: number;
  isSelected: boolean;
  isFiltered: boolean;
  onPress: () => void;
}

export function MonthCell({
  month,
  entryCount,
  isSelected,
  isFiltered,
  onPress,
}: MonthCellProps): ReactElement {
  const hasEntries = entryCount > 0;
  const countText = formatEntryCount(entryCount, isFiltered);
  return (
    <CalendarCell
      label={`${formatLongMonth(month)}, ${countText}`}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <AppText
        weight={hasEntries ? 'semibold' : 'regular'}
        color={hasEntries ? 'text' : 'secondaryText'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatShortMonth(month)}
      </AppText>
      <AppText
        variant="micro"
        color="secondaryText"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.count}
      >
        {hasEntries ? countText : '–'}
      </AppText>
    </CalendarCell>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: SPACE.sm, width: '25%' },
  count: { textAlign: 'center' },
});
