import {
  getToneFill,
  BADGE_FILL_OPACITY,
  darkColors,
  lightColors,
  NOTICE_FILL_OPACITY,
} from '@/constants/colors';
import { editorColors } from '@/constants/editorColors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const SURFACES = ['page', 'raised', 'card'] as const;
const TONES = ['accent', 'error', 'success', 'warning'] as const;
const EDITOR_HUES = ['red', 'orange', 'green', 'cyan', 'blue', 'purple'] as const;
const TEXT_COLORS = ['text', 'textSecondary', 'textTertiary'] as const;

function parseChannel(hexColor: string, channelIndex: number): number {
  const digits = hexColor.slice(1 + 2 * channelIndex, 3 + 2 * channelIndex) || 'ff';
  return parseInt(digits, 16) / 255;
}

/** The WCAG relative luminance of `layers`, composited from the first (opaque) to the last. */
function getLuminance(layers: string[]): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, channelIndex) => {
    const value = layers.reduce((below, layer) => {
      const alpha = parseChannel(layer, 3);
      return parseChannel(layer, channelIndex) * alpha + below * (1 - alpha);
    }, 0);
    const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearValue;
  }, 0);
}

function getContrast(foreground: string, backgroundLayers: string[]): number {
  const luminances = [
    getLuminance(backgroundLayers),
    getLuminance([...backgroundLayers, foreground]),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrast matches the WCAG reference value for #767676 on white', () => {
  expect(getContrast('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
] as const)('%s palette', (scheme, colors) => {
  function getMinContrast(foreground: string, ...fills: string[]): number {
    return Math.min(
      ...SURFACES.map((surface) => getContrast(foreground, [colors[surface], ...fills])),
    );
  }

  test.each([...TEXT_COLORS, ...TONES])('%s meets AA on every surface', (name) => {
    expect(getMinContrast(colors[name])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each([...TEXT_COLORS, ...TONES])('%s meets AA on a selected row', (name) => {
    expect(getMinContrast(colors[name], colors.tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(TONES)('%s meets AA in a badge', (tone) => {
    const fill = getToneFill(colors, tone, BADGE_FILL_OPACITY);
    expect(getMinContrast(colors[tone], fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(TONES)('%s meets AA in a notice', (tone) => {
    const fill = getToneFill(colors, tone, NOTICE_FILL_OPACITY);
    expect(getMinContrast(colors[tone], fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['accentFill', 'error'] as const)('a button label meets AA on %s', (fill) => {
    expect(getContrast(colors.onAccent, [colors[fill]])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(EDITOR_HUES)('the editor’s %s meets AA in a code block', (hue) => {
    expect(getMinContrast(editorColors[scheme][hue], colors.mutedFill)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test('a placeholder meets AA in an input', () => {
    expect(getMinContrast(colors.textTertiary, colors.input)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test('text meets AA on a search highlight', () => {
    expect(getMinContrast(colors.text, colors.highlight)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('a control outline meets AA on every surface', () => {
    expect(getMinContrast(colors.controlOutline)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
