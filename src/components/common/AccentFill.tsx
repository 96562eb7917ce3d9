import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ACCENT_GRADIENT } from '../../constants/colors';

/** The gold background of a primary or selected control. The parent clips it with `overflow`. */
export function AccentFill(): ReactElement {
  return <LinearGradient colors={ACCENT_GRADIENT} style={StyleSheet.absoluteFill} />;
}
