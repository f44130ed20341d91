import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/spacing';
import { fontFamilies, INLINE_MAX_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

export type InputHandle = ComponentRef<typeof TextInput>;

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<InputHandle>;
}

interface InputBoxProps extends InputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The bordered input that `TextField` and `SearchField` share. */
export function InputBox({
  leading,
  trailing,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={INLINE_MAX_FONT_SCALE}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.accent}
        style={styles.input}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  leading: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
    color: colors.text,
    // The box's border shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
