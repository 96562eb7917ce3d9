import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PictureText } from './PictureText';
import { SPACE } from '../../constants/layout';
import type { WidgetContent } from '../../domain/widgetContent';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { TrendBadge } from '../pressure/TrendBadge';

/** The metrics of targets/widget/SmallView.swift on a 393-point iPhone. */
const WIDGET_SIZE = 158;
const WIDGET_RADIUS = 24;
const WIDGET_PADDING = 14;
const VALUE_TEXT_STYLE = { fontSize: 32, lineHeight: 38, letterSpacing: -1.2 };

interface SmallWidgetProps {
  content: WidgetContent | null;
}

export function SmallWidget({ content }: SmallWidgetProps): ReactElement {
  return (
    <Card isTinted style={styles.widget}>
      <View style={styles.header}>
        <PictureText variant="sectionLabel" color="secondaryText">
          Pressure
        </PictureText>
        <Icon name="speedometer-outline" color="accentText" />
      </View>
      <View style={styles.pressure}>
        <PictureText
          weight="light"
          color={content?.isStale ? 'secondaryText' : 'text'}
          style={VALUE_TEXT_STYLE}
        >
          {content?.formattedValue ?? '—'}
        </PictureText>
        <PictureText variant="footnote" weight="medium" color="secondaryText">
          {content?.unit}
        </PictureText>
      </View>
      {content ? (
        <>
          <TrendBadge
            trend={content.trend}
            isMuted={content.isStale || content.trend === 'unknown'}
            allowFontScaling={false}
          />
          <PictureText variant="micro" weight="regular" color="secondaryText">
            {content.formattedTime}
            <PictureText variant="micro" weight="bold" color="secondaryText">
              {content.staleSuffix}
            </PictureText>
          </PictureText>
        </>
      ) : (
        <PictureText variant="footnote" color="secondaryText">
          {'Open Stillair to take\na reading'}
        </PictureText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  widget: {
    alignItems: 'flex-start',
    borderRadius: WIDGET_RADIUS,
    height: WIDGET_SIZE,
    justifyContent: 'space-between',
    minWidth: WIDGET_SIZE,
    paddingHorizontal: WIDGET_PADDING,
    paddingVertical: WIDGET_PADDING,
  },
  header: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  pressure: { alignItems: 'baseline', flexDirection: 'row', gap: SPACE.xs },
});
