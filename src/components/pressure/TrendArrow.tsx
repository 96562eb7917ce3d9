import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TextColor } from '../../constants/colors';
import type { Trend } from '../../domain/trend';
import { Icon } from '../common/Icon';

const ARROW_ROTATIONS = { rising: '-45deg', steady: '0deg', falling: '45deg' } as const;

interface TrendArrowProps {
  trend: Trend;
  color?: TextColor;
}

/** Renders nothing for an unknown trend. */
export function TrendArrow({ trend, color }: TrendArrowProps): ReactElement | null {
  if (trend === 'unknown') {
    return null;
  }
  return (
    <View style={{ transform: [{ rotate: ARROW_ROTATIONS[trend] }] }}>
      <Icon name="arrow-forward" size="sm" color={color} />
    </View>
  );
}
