import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DIMMED_OPACITY, RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

const PLACEHOLDER_HEIGHT = 148;
const PLACEHOLDER_OPACITIES = [1, DIMMED_OPACITY, DIMMED_OPACITY / 2];

/** Static card outlines. Queries take milliseconds, so a spinner would only flash. */
export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible aria-label="Loading" aria-busy style={styles.container}>
      {PLACEHOLDER_OPACITIES.map((opacity) => (
        <View
          key={opacity}
          style={[styles.placeholder, { backgroundColor: colors.surface, opacity }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  placeholder: { borderRadius: RADIUS.card, height: PLACEHOLDER_HEIGHT },
});
