import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoodFace } from './MoodFace';
import { MOOD_FILLS } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { MOOD_NAMES, type Rating, RATINGS } from '../../domain/entry';
import { ScalingPressable } from '../common/ScalingPressable';

const FACE_SIZE = 50;

export interface RatingSelectorProps {
  /** `radio` where one rating can be selected, and `checkbox` where several can. */
  role: 'radio' | 'checkbox';
  selectedRatings: readonly Rating[];
  onToggle: (rating: Rating) => void;
}

/** All faces are in color until one is selected. */
export function MoodSelector({
  role,
  selectedRatings,
  onToggle,
}: RatingSelectorProps): ReactElement {
  return (
    <View style={styles.row}>
      {RATINGS.map((mood) => {
        const isSelected = selectedRatings.includes(mood);
        return (
          <ScalingPressable
            key={mood}
            role={role}
            aria-label={`Mood ${mood}, ${MOOD_NAMES[mood]}`}
            aria-checked={isSelected}
            onPress={() => onToggle(mood)}
            style={[styles.ring, isSelected && { borderColor: MOOD_FILLS[mood] }]}
          >
            <MoodFace
              mood={mood}
              size={FACE_SIZE}
              isMuted={selectedRatings.length > 0 && !isSelected}
            />
          </ScalingPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the space that each face reserves for its selection ring.
  row: { flexDirection: 'row', justifyContent: 'space-between', marginVertical: -SPACE.xs },
  ring: {
    borderColor: 'transparent',
    borderRadius: RADIUS.full,
    borderWidth: SPACE.xxs,
    padding: SPACE.xxs,
  },
});
