import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MOOD_FILLS } from '../../constants/colors';
import { BORDER_WIDTH, RADIUS, SPACE } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import type { Rating } from '../../domain/entry';
import { AppText } from '../common/AppText';

const DOT_SIZE = 7;
const DOTS_PER_ROW = 4;
const MAX_DOT_COUNT = 2 * DOTS_PER_ROW;

interface MoodDotsProps {
  moods: readonly (Rating | null)[];
}

/**
 * A dot in the color of each mood, or a ring for an entry without one. If two rows cannot hold
 * them, the second row shows the number of remaining entries.
 */
export function MoodDots({ moods }: MoodDotsProps): ReactElement {
  const { colors } = useTheme();
  const visibleMoods = moods.length > MAX_DOT_COUNT ? moods.slice(0, DOTS_PER_ROW) : moods;
  const remainingCount = moods.length - visibleMoods.length;
  return (
    <View style={styles.dots}>
      {visibleMoods.map((mood, index) => (
        <View
          key={index}
          testID="mood-dot"
          style={[
            styles.dot,
            mood === null
              ? { borderColor: colors.secondaryText, borderWidth: BORDER_WIDTH }
              : { backgroundColor: MOOD_FILLS[mood] },
          ]}
        />
      ))}
      {remainingCount > 0 && (
        <AppText
          variant="micro"
          color="secondaryText"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {`+${remainingCount}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xxs,
    justifyContent: 'center',
    width: DOTS_PER_ROW * (DOT_SIZE + SPACE.xxs),
  },
  dot: { borderRadius: RADIUS.full, height: DOT_SIZE, width: DOT_SIZE },
});
