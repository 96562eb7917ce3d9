import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import { MOOD_FILLS } from '../../constants/colors';
import { useTheme } from '../../contexts/ThemeContext';
import type { Rating } from '../../domain/entry';

const MOUTH_PATHS: Record<Rating, string> = {
  1: 'M15.5 34Q24 24 32.5 34',
  2: 'M17.5 32Q24 27 30.5 32',
  3: 'M17.5 30.5H30.5',
  4: 'M16.5 28.5Q24 35.5 31.5 28.5',
  5: 'M16 27.5H32Q31 37 24 37Q17 37 16 27.5Z',
};
const SMILING_EYES_PATH = 'M14 20.5Q17.2 15.5 20.4 20.5M27.6 20.5Q30.8 15.5 34 20.5';

interface MoodFaceProps {
  mood: Rating;
  size: number;
  isMuted?: boolean;
}

export function MoodFace({ mood, size, isMuted = false }: MoodFaceProps): ReactElement {
  const { colors } = useTheme();
  const featureColor = isMuted ? colors.secondaryText : colors.onAccentText;
  const stroke = {
    stroke: featureColor,
    strokeWidth: 2.2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill={isMuted ? colors.raisedSurface : MOOD_FILLS[mood]} />
      {mood === 5 ? (
        <Path d={SMILING_EYES_PATH} fill="none" {...stroke} />
      ) : (
        <>
          <Circle cx={17.5} cy={19.5} r={2.3} fill={featureColor} />
          <Circle cx={30.5} cy={19.5} r={2.3} fill={featureColor} />
        </>
      )}
      <Path d={MOUTH_PATHS[mood]} fill={mood === 5 ? featureColor : 'none'} {...stroke} />
    </Svg>
  );
}
