import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { AppLockRow } from '../../components/appLock/AppLockRow';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { TabScreen } from '../../components/common/TabScreen';
import { ExportCsvRow } from '../../components/export/ExportCsvRow';
import { HealthLinkRow } from '../../components/health/HealthLinkRow';
import { FeedbackRow } from '../../components/settings/FeedbackRow';
import { LinkRow } from '../../components/settings/LinkRow';
import { SettingsFooter } from '../../components/settings/SettingsFooter';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { APPEARANCE_NAMES } from '../../domain/settings';
import { useSetting } from '../../hooks/useSetting';
import type { SettingsScreenProps } from '../../navigation/routes';

export function SettingsScreen({ navigation }: SettingsScreenProps<'Settings'>): ReactElement {
  const unit = useSetting('unit');
  const appearance = useSetting('appearance');
  const hasDailyReminders = useSetting('dailyRemindersEnabled');
  const hasFollowUp = useSetting('followUpEnabled');
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);

  return (
    <TabScreen title="Settings">
      <ScreenScrollView ref={scrollView}>
        <SettingsSection title="General">
          <LinkRow
            icon="speedometer-outline"
            label="Pressure unit"
            value={unit}
            onPress={() => navigation.navigate('PressureUnit')}
          />
          <LinkRow
            icon="contrast"
            label="Appearance"
            value={APPEARANCE_NAMES[appearance]}
            onPress={() => navigation.navigate('Appearance')}
          />
          <LinkRow
            icon="notifications-outline"
            label="Reminders"
            value={hasDailyReminders || hasFollowUp ? 'On' : 'Off'}
            onPress={() => navigation.navigate('Reminders')}
          />
          <LinkRow
            icon="apps-outline"
            label="Widgets"
            onPress={() => navigation.navigate('Widgets')}
          />
        </SettingsSection>
        <SettingsSection title="Health and privacy">
          <HealthLinkRow />
          <AppLockRow />
        </SettingsSection>
        <SettingsSection title="Your data">
          <ExportCsvRow />
          <LinkRow
            icon="document-text-outline"
            label="PDF report"
            onPress={() => navigation.navigate('Report')}
          />
          <LinkRow
            icon="archive-outline"
            label="Backup and restore"
            description="Take your log to a new iPhone"
            onPress={() => navigation.navigate('Backup')}
          />
          <LinkRow
            icon="trash-outline"
            label="Delete all data"
            isDestructive
            onPress={() => navigation.navigate('DeleteAll')}
          />
        </SettingsSection>
        <SettingsSection title="About">
          <FeedbackRow />
          <LinkRow
            icon="shield-checkmark-outline"
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <LinkRow
            icon="code-slash-outline"
            label="Licenses"
            onPress={() => navigation.navigate('Licenses')}
          />
        </SettingsSection>
        <SettingsFooter />
      </ScreenScrollView>
    </TabScreen>
  );
}
