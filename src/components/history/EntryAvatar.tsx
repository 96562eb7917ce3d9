import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { Rating } from '../../domain/entry';
import { Icon } from '../common/Icon';
import { MoodFace } from '../logging/MoodFace';

interface EntryAvatarProps {
  mood: Rating | null;
  size: number;
}

/** The mood's face, or a neutral figure for an entry that has only a condition. */
export function EntryAvatar({ mood, size }: EntryAvatarProps): ReactElement {
  const { colors } = useTheme();
  if (mood !== null) {
    return <MoodFace mood={mood} size={size} />;
  }
  return (
    <View
      style={[styles.disc, { backgroundColor: colors.raisedSurface, height: size, width: size }]}
    >
      <Icon name="body-outline" size="lg" color="secondaryText" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', borderRadius: RADIUS.full, justifyContent: 'center' },
});
