import type { Rating } from '../domain/entry';
import type { ColorScheme } from '../domain/settings';

const DARK_PALETTE = {
  background: '#0D0F1A',
  surface: '#1A1D2E',
  raisedSurface: '#262A40',
  /** The start of the pressure card's gradient, which ends in `surface`. */
  tintedSurface: '#252A4A',
  tabBar: '#0D0F1A',
  cardBorder: 'rgba(212, 168, 67, 0.1)',
  divider: 'rgba(255, 255, 255, 0.08)',
  inactiveTrack: '#363A52',
  text: '#FFFFFF',
  secondaryText: '#A9ADC0',
  accent: '#D4A843',
  accentText: '#E8C468',
  accentSurface: '#363131',
  accentBorder: 'rgba(212, 168, 67, 0.35)',
  onAccentText: '#0D0F1A',
  chartLine: '#E8C468',
  destructiveText: '#FF9C9C',
  destructiveSurface: '#34252F',
};

export type Palette = typeof DARK_PALETTE;
export type TextColor = Extract<keyof Palette, 'text' | `${string}Text`>;

const LIGHT_PALETTE: Palette = {
  background: '#F5F5F7',
  surface: '#FFFFFF',
  raisedSurface: '#EEEEF3',
  tintedSurface: '#FFF7E3',
  tabBar: '#FFFFFF',
  cardBorder: 'rgba(0, 0, 0, 0.06)',
  divider: 'rgba(0, 0, 0, 0.08)',
  inactiveTrack: '#DEDFE6',
  text: '#1E2761',
  secondaryText: '#5E6278',
  accent: '#D4A843',
  accentText: '#7D5F12',
  accentSurface: '#F7EDD3',
  accentBorder: 'rgba(163, 124, 26, 0.35)',
  onAccentText: '#0D0F1A',
  chartLine: '#A37C1A',
  destructiveText: '#C62828',
  destructiveSurface: '#FAE8E8',
};

export const PALETTES: Record<ColorScheme, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE };

export const ACCENT_GRADIENT = ['#E0B854', '#C79B36'] as const;

export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.25)';

export const MOOD_FILLS: Record<Rating, string> = {
  1: '#9AA3F0',
  2: '#83B9E8',
  3: '#8ED0C0',
  4: '#D8D488',
  5: '#F2B863',
};
