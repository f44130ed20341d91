import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { iconSizes } from '@/constants/spacing';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputProps } from './InputBox';

interface SearchFieldProps extends InputProps {
  /** The VoiceOver label, and the default placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={[styles.box, style]}
      leading={<Icon icon={Search} size={iconSizes.md} color="textSecondary" />}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon={CircleX}
            size={40}
            iconSize={iconSizes.md}
            color="textTertiary"
            label={t('common.clearText')}
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ box: { minHeight: 46, borderWidth: 1.5 } });
