import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../common/EmptyState';
import { GaugeDial } from '../pressure/GaugeDial';

const ILLUSTRATION_SIZE = 132;

export function EmptyLogState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<GaugeDial size={ILLUSTRATION_SIZE} needleAngle={0} />}
      title="No entries yet. Log from the Now tab."
      actionLabel="Go to Now"
      onAction={() => navigation.navigate('Tabs', { screen: 'NowTab' })}
    />
  );
}
