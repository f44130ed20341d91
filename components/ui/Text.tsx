import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { typography, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

/** The size of iOS body text at the largest Dynamic Type setting; titles stop growing there. */
const MAX_SCALED_FONT_SIZE = 53;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / typography[variant].fontSize}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
