import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PictureFrame } from './PictureFrame';
import { SmallWidget } from './SmallWidget';
import { DIMMED_OPACITY, RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { describeWidgetContent, type WidgetContent } from '../../domain/widgetContent';
import { Logo } from '../common/Logo';

const APP_ICON_SIZE = 58;
const APP_ICON_DIAL_SIZE = 46;

interface HomeScreenPictureProps {
  content: WidgetContent | null;
}

/** The small widget beside four app icons. */
export function HomeScreenPicture({ content }: HomeScreenPictureProps): ReactElement {
  const { colors } = useTheme();
  const iconStyle = [styles.appIcon, { backgroundColor: colors.surface }];
  return (
    <PictureFrame
      label={`Home Screen widget: ${describeWidgetContent(content)}`}
      style={styles.picture}
    >
      <SmallWidget content={content} />
      <View style={styles.appIcons}>
        <View style={iconStyle}>
          <Logo size={APP_ICON_DIAL_SIZE} />
        </View>
        <View style={[iconStyle, styles.dimmed]} />
        <View style={[iconStyle, styles.dimmed]} />
        <View style={[iconStyle, styles.dimmed]} />
      </View>
    </PictureFrame>
  );
}

const styles = StyleSheet.create({
  picture: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.lg + SPACE.xs },
  appIcons: {
    columnGap: SPACE.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.xl,
    width: 2 * APP_ICON_SIZE + SPACE.lg,
  },
  appIcon: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    height: APP_ICON_SIZE,
    justifyContent: 'center',
    width: APP_ICON_SIZE,
  },
  dimmed: { opacity: DIMMED_OPACITY },
});
