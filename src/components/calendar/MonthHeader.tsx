import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACE } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { type LocalMonth, toLocalMonth } from '../../domain/calendar';
import { formatLongMonth } from '../../domain/calendarFormat';
import type { LocalDate } from '../../domain/time';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTimeContext } from '../../hooks/useTimeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ScalingPressable } from '../common/ScalingPressable';
import { TextButton } from '../common/TextButton';

interface MonthHeaderProps {
  month: LocalMonth;
  onPressTitle: () => void;
  onSelectDate: (date: LocalDate) => void;
  onShiftMonth: (monthCount: number) => void;
}

export function MonthHeader({
  month,
  onPressTitle,
  onSelectDate,
  onShiftMonth,
}: MonthHeaderProps): ReactElement {
  const { today } = useTimeContext();
  const title = formatLongMonth(month);
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      <ScalingPressable
        role="button"
        aria-label={`${title}, choose a month`}
        onPress={onPressTitle}
        style={styles.titleButton}
      >
        <AppText
          variant="heading"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <Icon name="chevron-down" size="sm" color="accentText" />
      </ScalingPressable>
      <View style={styles.actions}>
        {month !== toLocalMonth(today) && (
          <TextButton variant="caption" label="Today" onPress={() => onSelectDate(today)} />
        )}
        <IconButton
          label="Previous month"
          icon="chevron-back"
          color="accentText"
          onPress={() => onShiftMonth(-1)}
        />
        <IconButton
          label="Next month"
          icon="chevron-forward"
          color="accentText"
          onPress={() => onShiftMonth(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', flexDirection: 'row', justifyContent: 'space-between' },
  titleButton: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: SPACE.xs,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
  },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row' },
});
