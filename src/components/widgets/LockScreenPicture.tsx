import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CircularWidget, InlineWidget, RectangularWidget } from './LockScreenWidgets';
import { PictureFrame } from './PictureFrame';
import { PictureText } from './PictureText';
import { SPACE } from '../../constants/layout';
import { describeWidgetContent, type WidgetContent } from '../../domain/widgetContent';

interface LockScreenPictureProps {
  content: WidgetContent | null;
}

/** The inline, rectangular and circular widgets around the Lock Screen's clock. */
export function LockScreenPicture({ content }: LockScreenPictureProps): ReactElement {
  return (
    <PictureFrame
      label={`Lock Screen widgets: ${describeWidgetContent(content)}`}
      style={styles.picture}
    >
      <InlineWidget content={content} />
      <PictureText variant="display" weight="semibold" color="secondaryText">
        9:41
      </PictureText>
      <View style={styles.widgets}>
        <RectangularWidget content={content} />
        <CircularWidget content={content} />
      </View>
    </PictureFrame>
  );
}

const styles = StyleSheet.create({
  picture: { gap: SPACE.xs },
  widgets: { flexDirection: 'row', gap: SPACE.md },
});
