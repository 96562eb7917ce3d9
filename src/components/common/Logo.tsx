import type { ReactElement } from 'react';

import { GaugeDial } from '../pressure/GaugeDial';

const NEEDLE_ANGLE = 40;

interface LogoProps {
  size: number;
}

/** The dial as it appears in the app icon. */
export function Logo({ size }: LogoProps): ReactElement {
  return <GaugeDial size={size} needleAngle={NEEDLE_ANGLE} />;
}
