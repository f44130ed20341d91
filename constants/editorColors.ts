import { darkColors, lightColors, type Colors } from './colors';

function selectEditorColors(colors: Colors) {
  return {
    text: colors.text,
    secondaryText: colors.textSecondary,
    markup: colors.textTertiary,
    accent: colors.accent,
    accentFill: colors.accentFill,
    onAccentFill: colors.onAccent,
    tint: colors.tint,
    card: colors.card,
    cardBorder: colors.cardBorder,
    mutedFill: colors.mutedFill,
    divider: colors.divider,
    border: colors.floatingBorder,
    outline: colors.controlOutline,
    searchHighlight: colors.highlight,
    orange: colors.warning,
  };
}

/** The hues colour callouts and code. `yellow` is only ever a translucent fill behind text. */
export const editorColors = {
  light: {
    ...selectEditorColors(lightColors),
    red: '#B92F22',
    yellow: '#F5C400',
    green: '#236E32',
    cyan: '#0B6B75',
    blue: '#1F5FBF',
    purple: '#7B3FB8',
  },
  dark: {
    ...selectEditorColors(darkColors),
    red: '#FF7B72',
    yellow: '#F5C400',
    green: '#7BCB8A',
    cyan: '#5CC8D0',
    blue: '#79B0FF',
    purple: '#C9A0FF',
  },
};
