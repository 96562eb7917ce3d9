import type { ReactElement } from 'react';

import { IconDisc } from '../../components/common/IconDisc';
import { IllustratedMessage } from '../../components/common/IllustratedMessage';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { Section } from '../../components/common/Section';
import { type Topic, TopicList } from '../../components/common/TopicList';

const ON_DEVICE_TOPICS: Topic[] = [
  {
    icon: 'phone-portrait-outline',
    title: 'Your log',
    description:
      'Stillair stores your entries and notes, any unsaved draft, pressure readings and your settings. It never asks for your name or location.',
  },
  {
    icon: 'apps-outline',
    title: 'Widgets',
    description: 'They get the latest pressure, its trend and its time, and never an entry.',
  },
  {
    icon: 'notifications-outline',
    title: 'Reminders',
    description: 'Your iPhone schedules them itself. Their text says nothing about your entries.',
  },
];

const OPT_IN_TOPICS: Topic[] = [
  {
    icon: 'cloud-outline',
    title: 'iPhone and iCloud backups',
    description: 'Your log is left out of them, unless you include it in Backup and restore.',
  },
  {
    icon: 'heart-outline',
    title: 'Apple Health',
    description:
      'With the Health link on, Stillair writes headache, fatigue and mood, and nothing else. It never reads from Health.',
  },
  {
    icon: 'share-outline',
    title: 'Files you share',
    description:
      "A CSV, PDF report or backup file goes only where you send it. It isn't encrypted, so anyone who has it can read it.",
  },
  {
    icon: 'mail-outline',
    title: 'Feedback',
    description: 'The email holds what you write and the app version, and nothing from your log.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <ScreenScrollView>
      <IllustratedMessage
        illustration={<IconDisc icon="shield-checkmark-outline" />}
        title="Your log stays on this iPhone"
        description="No account, no tracking and no ads. Stillair never connects to the internet."
      />
      <Section title="On this iPhone">
        <TopicList topics={ON_DEVICE_TOPICS} />
      </Section>
      <Section
        title="Only if you choose"
        footnote="“Delete all data” in Settings erases your log from this iPhone. It can't reach backups or files you have shared."
      >
        <TopicList topics={OPT_IN_TOPICS} />
      </Section>
    </ScreenScrollView>
  );
}
