import type { ReactElement } from 'react';
import { G, Path, Rect, Svg } from 'react-native-svg';

import { PALETTES } from '../../constants/colors';

/** The report is printed on white in either theme. */
const PAPER_COLORS = PALETTES.light;

/** A drawing of the report's first page. */
export function ReportThumbnail(): ReactElement {
  return (
    <Svg width={52} height={68} aria-hidden>
      <Rect
        x={0.5}
        y={0.5}
        width={51}
        height={67}
        rx={5}
        fill={PAPER_COLORS.surface}
        stroke={PAPER_COLORS.inactiveTrack}
      />
      <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M9 20H43M9 25H43M9 30H43M9 54H43M9 59H32" stroke={PAPER_COLORS.inactiveTrack} />
        <Path d="M9 20H28M9 25H19M9 30H23" stroke={PAPER_COLORS.text} />
        <Path d="M9.5 11H31" stroke={PAPER_COLORS.text} strokeWidth={3} />
        <Path d="M9 45L15 39L21 43L26 37L34 47L39 41L43 43" stroke={PAPER_COLORS.accent} />
      </G>
    </Svg>
  );
}
