import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '../../components/common/Chip';
import { Notice } from '../../components/common/Notice';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { DailyReminderSection } from '../../components/reminders/DailyReminderSection';
import { FollowUpSection } from '../../components/reminders/FollowUpSection';
import { ReminderOverviewCard } from '../../components/reminders/ReminderOverviewCard';
import { ReminderPreview } from '../../components/reminders/ReminderPreview';
import { useGateways } from '../../contexts/GatewaysContext';
import { useServices } from '../../contexts/ServicesContext';

export function RemindersScreen(): ReactElement {
  const { links } = useGateways();
  const { permission } = useStore(useServices().reminders.store);
  return (
    <ScreenScrollView>
      <ReminderOverviewCard />
      {permission === 'denied' && (
        <Notice
          tone="info"
          message="Notifications are off for Stillair. Allow them in the Settings app, then turn a reminder on here."
        >
          <Chip role="button" label="Open Settings" onPress={() => links.openSystemSettings()} />
        </Notice>
      )}
      <DailyReminderSection />
      <FollowUpSection />
      <ReminderPreview />
    </ScreenScrollView>
  );
}
