import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { Section } from '../../components/common/Section';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { type Topic, TopicList } from '../../components/common/TopicList';
import { HomeScreenPicture } from '../../components/widgets/HomeScreenPicture';
import { LockScreenPicture } from '../../components/widgets/LockScreenPicture';
import { SPACE } from '../../constants/layout';
import type { WidgetState } from '../../domain/widgetSnapshot';
import { useWidgetPictures } from '../../hooks/useWidgetPictures';

const STATE_OPTIONS = [
  { value: 'fresh', label: 'Fresh' },
  { value: 'stale', label: 'Stale' },
  { value: 'empty', label: 'Empty' },
] as const;

const STATE_DESCRIPTIONS: Record<WidgetState, string> = {
  fresh: 'Your latest reading, its trend and its time.',
  stale: 'After 2 hours, the reading is marked as stale.',
  empty: 'Widgets are empty until you have a reading.',
};

const HELP_TOPICS: Topic[] = [
  {
    icon: 'apps-outline',
    title: 'Add to your Home Screen',
    description:
      'Touch and hold an empty area. Tap Edit, then Add Widget (or tap +), and choose Stillair.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Add to your Lock Screen',
    description:
      'Touch and hold the Lock Screen and tap Customize. Tap the widget area or the date, and choose Stillair.',
  },
  {
    icon: 'refresh-outline',
    title: 'Tap for a new reading',
    description: "Stillair reads pressure only while it's open. Tap any widget to open Now.",
  },
];

export function WidgetsScreen(): ReactElement {
  const { state, selectState, content, isExample } = useWidgetPictures();
  const titleSuffix = isExample ? ' · Example' : '';
  return (
    <ScreenScrollView>
      <View style={styles.stateSelector}>
        <SegmentedControl
          label="Preview"
          options={STATE_OPTIONS}
          value={state}
          onChange={selectState}
        />
        <AppText variant="caption" color="secondaryText" style={styles.description}>
          {STATE_DESCRIPTIONS[state]}
        </AppText>
      </View>
      <Section title={`Home Screen${titleSuffix}`}>
        <HomeScreenPicture content={content} />
      </Section>
      <Section title={`Lock Screen${titleSuffix}`}>
        <LockScreenPicture content={content} />
      </Section>
      <Section title="How to use them">
        <TopicList topics={HELP_TOPICS} />
      </Section>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  stateSelector: { alignItems: 'center', gap: SPACE.xs },
  description: { textAlign: 'center' },
});
