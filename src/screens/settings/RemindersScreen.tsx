import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '../../components/common/Notice';
import { OpenSettingsChip } from '../../components/common/OpenSettingsChip';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { DailyReminderSection } from '../../components/reminders/DailyReminderSection';
import { FollowUpSection } from '../../components/reminders/FollowUpSection';
import { ReminderOverviewCard } from '../../components/reminders/ReminderOverviewCard';
import { ReminderPreview } from '../../components/reminders/ReminderPreview';
import { useServices } from '../../contexts/ServicesContext';

export function RemindersScreen(): ReactElement {
  const { permission } = useStore(useServices().reminders.store);
  return (
    <ScreenScrollView>
      <ReminderOverviewCard />
      {permission === 'denied' && (
        <Notice
          tone="info"
          message="Notifications are off for Stillair. Allow them in the Settings app, then turn a reminder on here."
        >
          <OpenSettingsChip />
        </Notice>
      )}
      <DailyReminderSection />
      <FollowUpSection />
      <ReminderPreview />
    </ScreenScrollView>
  );
}
