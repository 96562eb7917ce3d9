import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, SPACE } from '../../constants/layout';
import { useGateways } from '../../contexts/GatewaysContext';
import {
  type DayPeriod,
  getDayPeriod,
  type MinuteOfDay,
  toReferenceTimestamp,
} from '../../domain/reminderTimes';
import { getMinuteOfDay } from '../../domain/time';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';

const PERIOD_ICONS: Record<DayPeriod, IconName> = {
  morning: 'cafe-outline',
  afternoon: 'sunny-outline',
  evening: 'moon-outline',
  night: 'bed-outline',
};
const DUPLICATE_MESSAGE = 'Already set';

interface ReminderTimeRowProps {
  /** The row's position, from 1. */
  rowNumber: number;
  time: MinuteOfDay;
  isDuplicate: boolean;
  onChange: (time: MinuteOfDay) => void;
  onRemove: () => void;
}

export function ReminderTimeRow({
  rowNumber,
  time,
  isDuplicate,
  onChange,
  onRemove,
}: ReminderTimeRowProps): ReactElement {
  const { NativeDatePicker } = useGateways();
  useAnnouncement(isDuplicate ? DUPLICATE_MESSAGE : null);
  return (
    <View style={styles.row}>
      <IconTile icon={PERIOD_ICONS[getDayPeriod(time)]} />
      <View style={styles.time}>
        <NativeDatePicker
          label={`Reminder ${rowNumber}`}
          mode="time"
          value={toReferenceTimestamp(time)}
          utcOffsetMinutes={0}
          onChange={(timestamp) => onChange(getMinuteOfDay(timestamp, 0))}
        />
        {isDuplicate && (
          <AppText variant="footnote" color="secondaryText">
            {DUPLICATE_MESSAGE}
          </AppText>
        )}
      </View>
      <IconButton
        label={`Remove reminder ${rowNumber}`}
        icon="trash-outline"
        color="secondaryText"
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: BUTTON_HEIGHT,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.xs,
  },
  time: {
    alignItems: 'center',
    columnGap: SPACE.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: SPACE.md,
  },
});
