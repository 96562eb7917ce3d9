import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PictureText } from './PictureText';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { WidgetContent } from '../../domain/widgetContent';
import { Icon } from '../common/Icon';
import { TrendArrow } from '../pressure/TrendArrow';

/** The sizes of Lock Screen widgets on a 393-point iPhone. */
const WIDGET_HEIGHT = 72;
const RECTANGULAR_WIDTH = 160;

interface WidgetProps {
  content: WidgetContent | null;
}

export function InlineWidget({ content }: WidgetProps): ReactElement {
  return (
    <View style={styles.row}>
      {content && content.trend !== 'unknown' ? (
        <TrendArrow trend={content.trend} />
      ) : (
        <Icon name="speedometer-outline" size="sm" />
      )}
      <PictureText weight="medium">
        {content ? `${content.formattedPressure}${content.staleSuffix}` : 'No reading'}
      </PictureText>
    </View>
  );
}

export function RectangularWidget({ content }: WidgetProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.rectangular, { backgroundColor: colors.surface }]}>
      <PictureText variant="heading" color={content?.isStale ? 'secondaryText' : 'text'}>
        {content?.formattedPressure ?? 'No reading'}
      </PictureText>
      {content && (
        <View style={styles.row}>
          <TrendArrow trend={content.trend} />
          <PictureText variant="caption">{content.trendLabel}</PictureText>
        </View>
      )}
      <PictureText variant="footnote" color="secondaryText">
        {content ? `${content.formattedTime}${content.staleSuffix}` : 'Open Stillair'}
      </PictureText>
    </View>
  );
}

export function CircularWidget({ content }: WidgetProps): ReactElement {
  const { colors } = useTheme();
  const color = content?.isStale ? 'secondaryText' : 'text';
  return (
    <View style={[styles.circular, { backgroundColor: colors.surface }]}>
      {content ? (
        <TrendArrow trend={content.trend} color={color} />
      ) : (
        <Icon name="speedometer-outline" />
      )}
      <PictureText weight="semibold" color={color}>
        {content?.formattedValue ?? '—'}
      </PictureText>
      {content && (
        <PictureText variant="micro" color="secondaryText">
          {content.isStale ? 'stale' : content.unit}
        </PictureText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.xs },
  rectangular: {
    borderRadius: RADIUS.card,
    height: WIDGET_HEIGHT,
    justifyContent: 'center',
    minWidth: RECTANGULAR_WIDTH,
    paddingHorizontal: SPACE.md,
  },
  circular: {
    alignItems: 'center',
    borderRadius: RADIUS.full,
    height: WIDGET_HEIGHT,
    justifyContent: 'center',
    width: WIDGET_HEIGHT,
  },
});
