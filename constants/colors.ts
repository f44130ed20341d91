/** Appends `opacity` (0 to 1) to a `#RRGGBB` color as its alpha channel. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

const ORANGE = '#EC5C39';
const AMBER = '#F5A623';
const WHITE = '#FFFFFF';
const NEAR_BLACK = '#171213';
const BLACK = '#000000';

export const darkColors = {
  page: '#140F10',
  /** Bars, sheets and toasts. */
  raised: '#1A1516',
  card: '#1A1A1B',
  cardBorder: applyOpacity(ORANGE, 0.22),
  /** Icon tiles and selected rows. */
  tint: applyOpacity(ORANGE, 0.1),
  input: applyOpacity(WHITE, 0.05),

  text: WHITE,
  textSecondary: applyOpacity(WHITE, 0.7),
  textTertiary: applyOpacity(WHITE, 0.55),

  mutedFill: applyOpacity(WHITE, 0.05),
  divider: applyOpacity(WHITE, 0.07),
  floatingBorder: applyOpacity(WHITE, 0.14),
  controlOutline: '#666666',

  /** Text, links and icons. Filled surfaces use `accentFill` with `onAccent`. */
  accent: '#EC6B4A',
  accentFill: '#EC5C39',
  onAccent: '#140F10',
  highlight: applyOpacity(ORANGE, 0.22),

  error: '#FF5555',
  success: '#33A646',
  warning: AMBER,

  gradientStart: applyOpacity(ORANGE, 0.19),
  gradientEnd: applyOpacity(ORANGE, 0),
  backdrop: applyOpacity(BLACK, 0.6),
  shadow: applyOpacity(BLACK, 0.45),
  switchThumb: '#FFFFFF',
  transparent: 'transparent',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  page: '#F8F5F4',
  raised: WHITE,
  card: '#FFF9F6',
  cardBorder: applyOpacity('#D84A28', 0.2),
  tint: '#FFF0E9',
  input: WHITE,

  text: NEAR_BLACK,
  textSecondary: applyOpacity(NEAR_BLACK, 0.72),
  textTertiary: applyOpacity(NEAR_BLACK, 0.62),

  mutedFill: applyOpacity(NEAR_BLACK, 0.05),
  divider: applyOpacity(NEAR_BLACK, 0.08),
  floatingBorder: applyOpacity(NEAR_BLACK, 0.14),
  controlOutline: '#A08984',

  accent: '#B7331B',
  accentFill: '#C74226',
  onAccent: WHITE,
  highlight: applyOpacity(ORANGE, 0.22),

  error: '#B72E22',
  success: '#237133',
  warning: '#89590C',

  gradientStart: applyOpacity(ORANGE, 0.09),
  gradientEnd: applyOpacity(ORANGE, 0),
  backdrop: applyOpacity(NEAR_BLACK, 0.32),
  shadow: applyOpacity(NEAR_BLACK, 0.18),
  switchThumb: WHITE,
  transparent: 'transparent',
};

/** The opaque colors from which badges and notices derive their fills. */
export type Tone = 'accent' | 'error' | 'success' | 'warning';

export const BADGE_FILL_OPACITY = 0.13;
export const NOTICE_FILL_OPACITY = 0.08;

export function getToneFill(colors: Colors, tone: Tone, opacity: number): string {
  // The light palette's warning text is brown, which turns gray at a low opacity.
  return applyOpacity(tone === 'warning' ? AMBER : colors[tone], opacity);
}
