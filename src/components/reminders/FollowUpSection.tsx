import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { FOLLOW_UP_EXCLUSION_MINUTES } from '../../domain/reminderSchedule';
import { formatHourOfDay, NIGHT_END, NIGHT_START } from '../../domain/reminderTimes';
import { useSetting } from '../../hooks/useSetting';
import { useTimeContext } from '../../hooks/useTimeContext';
import { SettingsSection } from '../settings/SettingsSection';
import { SwitchRow } from '../settings/SwitchRow';

export function FollowUpSection(): ReactElement {
  const { reminders } = useServices();
  const isEnabled = useSetting('followUpEnabled');
  const timeContext = useTimeContext();
  const nightStart = formatHourOfDay(NIGHT_START, timeContext);
  const nightEnd = formatHourOfDay(NIGHT_END, timeContext);
  return (
    <SettingsSection
      title="After an entry"
      footnote={`Skipped from ${nightStart} to ${nightEnd}, and within ${FOLLOW_UP_EXCLUSION_MINUTES} minutes of a daily reminder.`}
    >
      <SwitchRow
        icon="timer-outline"
        label="Follow-up"
        description="3 hours after you last save"
        isOn={isEnabled}
        onChange={(isOn) => reminders.setFollowUpEnabled(isOn)}
      />
    </SettingsSection>
  );
}
