import { type ReactElement, useState } from 'react';

import { ReminderTimeRow } from './ReminderTimeRow';
import { useServices } from '../../contexts/ServicesContext';
import {
  MAX_DAILY_REMINDER_COUNT,
  type MinuteOfDay,
  suggestReminderTime,
} from '../../domain/reminderTimes';
import { useSetting } from '../../hooks/useSetting';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { ICON_ROW_TEXT_INSET } from '../common/IconTile';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SwitchRow } from '../settings/SwitchRow';

export function DailyReminderSection(): ReactElement {
  const { reminders } = useServices();
  const isEnabled = useSetting('dailyRemindersEnabled');
  const storedTimes = useSetting('dailyReminderMinutes');
  // The stored times are sorted and distinct. The rows keep their order and count instead, so that
  // a row neither moves nor unmounts when its open wheel passes the time of another row.
  const [editedTimes, setEditedTimes] = useState<MinuteOfDay[]>([]);
  const rowTimes = editedTimes.length > 0 ? editedTimes : storedTimes;

  async function saveTimes(times: MinuteOfDay[]): Promise<void> {
    setEditedTimes(times);
    if (!(await reminders.setDailyTimes(times))) {
      setEditedTimes([]);
    }
  }

  function addTime(): void {
    void saveTimes([...rowTimes, suggestReminderTime(rowTimes)]);
  }

  function changeTime(rowIndex: number, newTime: MinuteOfDay): void {
    void saveTimes(rowTimes.map((time, index) => (index === rowIndex ? newTime : time)));
  }

  function removeTime(rowIndex: number): void {
    void saveTimes(rowTimes.filter((_time, index) => index !== rowIndex));
  }

  async function applyPreset(): Promise<void> {
    await reminders.applyDailyPreset();
    setEditedTimes([]);
  }

  return (
    <Section title="Every day">
      <RowGroup dividerInset={ICON_ROW_TEXT_INSET}>
        <SwitchRow
          icon="notifications-outline"
          label="Daily reminders"
          description={`Up to ${MAX_DAILY_REMINDER_COUNT} times a day`}
          isOn={isEnabled}
          onChange={(isOn) => reminders.setDailyEnabled(isOn)}
        />
        {isEnabled &&
          rowTimes.map((time, index) => (
            <ReminderTimeRow
              key={index}
              rowNumber={index + 1}
              time={time}
              isDuplicate={rowTimes.indexOf(time) < index}
              onChange={(newTime) => changeTime(index, newTime)}
              onRemove={() => removeTime(index)}
            />
          ))}
      </RowGroup>
      <ChipRow>
        <Chip role="button" label="Use times 3 hours apart" onPress={() => void applyPreset()} />
        {isEnabled && rowTimes.length < MAX_DAILY_REMINDER_COUNT && (
          <Chip role="button" label="Add a time" onPress={addTime} />
        )}
      </ChipRow>
    </Section>
  );
}
