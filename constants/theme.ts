import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** The `boxShadow` of floating pills and toasts. Cards have no shadow. */
  floatingShadow: string;
}

function createTheme(colors: Colors, isDark: boolean): Theme {
  return { isDark, colors, floatingShadow: `0px 6px 14px ${colors.shadow}` };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);

export const durationsMs = {
  press: 90,
  sheetEnter: 260,
  sheetExit: 220,
  tabIndicator: 260,
  toggle: 180,
  progress: 200,
  toast: 4000,
} as const;
