import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { type Topic, TopicList } from '../common/TopicList';

const TOPICS: Topic[] = [
  {
    icon: 'phone-portrait-outline',
    title: 'Only while the app is open',
    description:
      'Stillair takes a reading when you open it, then every 10 minutes. Charts are dotted where there are none.',
  },
  {
    icon: 'trending-up-outline',
    title: 'A trend takes two readings',
    description:
      'They need to be about 3 hours apart. A change of 1 hPa or more is Rising or Falling.',
  },
  {
    icon: 'business-outline',
    title: 'Height changes the value',
    description: 'Going up three floors lowers it by about 1 hPa.',
  },
  {
    icon: 'partly-sunny-outline',
    title: 'Weather apps show another figure',
    description: 'They adjust pressure to sea level. Stillair shows it as it is where you are.',
  },
];

interface PressureInfoSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function PressureInfoSheet({ isVisible, onClose }: PressureInfoSheetProps): ReactElement {
  const navigation = useNavigation();

  function openReminders(): void {
    navigation.navigate('Tabs', {
      screen: 'SettingsTab',
      params: { screen: 'Reminders', initial: false },
    });
  }

  return (
    <Sheet title="About these readings" isVisible={isVisible} onClose={onClose}>
      <TopicList topics={TOPICS} />
      <Button
        variant="secondary"
        icon="notifications-outline"
        label="Set up reminders"
        onPress={openReminders}
      />
    </Sheet>
  );
}
