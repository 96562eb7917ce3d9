import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, ClipPath, Defs, G, Path, Rect, Svg } from 'react-native-svg';

import { MOOD_FILLS, type Palette, PALETTES } from '../../constants/colors';
import { BORDER_WIDTH, RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { RATINGS } from '../../domain/entry';
import type { AppearancePreference } from '../../domain/settings';

const VIEW_BOX = { width: 88, height: 156 };

interface MiniatureScreenProps {
  colors: Palette;
}

function MiniatureScreen({ colors }: MiniatureScreenProps): ReactElement {
  return (
    <>
      <Rect {...VIEW_BOX} fill={colors.background} />
      <Rect x={7} y={11} width={22} height={6} rx={3} fill={colors.text} />
      <G fill={colors.surface} stroke={colors.cardBorder}>
        <Rect x={6} y={24} width={76} height={54} rx={7} />
        <Rect x={6} y={83} width={76} height={45} rx={7} />
      </G>
      <Rect x={12} y={35} width={32} height={9} rx={3} fill={colors.text} />
      <G fill="none" stroke={colors.chartLine} strokeWidth={1.5} strokeLinecap="round">
        <Circle cx={65} cy={41} r={10} strokeWidth={1} />
        <Path d="M65 41L69 35M13 70L27 65L40 59L51 63L60 62L75 68" />
      </G>
      {RATINGS.map((mood) => (
        <Circle key={mood} cx={3.5 + 13.5 * mood} cy={96} r={5.2} fill={MOOD_FILLS[mood]} />
      ))}
      <Rect x={12} y={110} width={34} height={10} rx={5} fill={colors.raisedSurface} />
      <Rect x={50} y={110} width={26} height={10} rx={5} fill={colors.raisedSurface} />
      <Rect x={6} y={134} width={76} height={14} rx={5} fill={colors.accent} />
    </>
  );
}

interface ThemePreviewProps {
  preference: AppearancePreference;
}

/** A drawing of Now. For the system preference it is split diagonally between both themes. */
export function ThemePreview({ preference }: ThemePreviewProps): ReactElement {
  const { colors } = useTheme();
  const clipPathId = useId();
  return (
    <View style={[styles.frame, { borderColor: colors.inactiveTrack }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <MiniatureScreen colors={preference === 'dark' ? PALETTES.dark : PALETTES.light} />
        {preference === 'system' && (
          <>
            <Defs>
              <ClipPath id={clipPathId}>
                <Path d={`M${VIEW_BOX.width} 0V${VIEW_BOX.height}H0Z`} />
              </ClipPath>
            </Defs>
            <G clipPath={`url(#${clipPathId})`}>
              <MiniatureScreen colors={PALETTES.dark} />
            </G>
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: VIEW_BOX.width / VIEW_BOX.height,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    overflow: 'hidden',
  },
});
