export const QUIET_LINES = [
  'Noted. Take it easy.',
  'Saved. Nothing more to do.',
  "That's written down.",
  'Noted. One thing at a time.',
  'Kept, just as you said it.',
  'Saved. Go at your own pace.',
  'Thanks for checking in.',
  "It's in your log now.",
  "Noted. There's no hurry.",
  'Saved. This moment is yours.',
  'A small note, safely kept.',
  'Done. That was enough.',
  'Noted. Go gently.',
  'Saved. You can set this down.',
  'Written. Take your time.',
  'Kept for whenever you want it.',
  'Noted, quietly.',
  'Saved. The rest can wait.',
  "That's all for now.",
  'Logged. Easy does it.',
] as const;

export interface QuietLine {
  index: number;
  text: string;
}

/** Picks any line except the one at `previousIndex`. `randomFraction` is in [0, 1). */
export function selectQuietLine(previousIndex: number, randomFraction: number): QuietLine {
  const candidates = QUIET_LINES.map((text, index) => ({ index, text })).filter(
    ({ index }) => index !== previousIndex,
  );
  const line = candidates[Math.floor(randomFraction * candidates.length)];
  if (!line) {
    throw new RangeError(`randomFraction must be in [0, 1), received ${randomFraction}`);
  }
  return line;
}
