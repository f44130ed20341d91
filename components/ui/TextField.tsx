import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { iconSizes, spacing } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputProps } from './InputBox';
import { Text } from './Text';

interface TextFieldProps extends InputProps {
  label: string;
  error?: string | null;
  /** Shown below the input while there is no error. */
  hint?: string;
  /** Marks the input when its error is shown elsewhere. */
  isInvalid?: boolean;
  isPassword?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  isInvalid,
  isPassword = false,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="rowTitle">
        {label}
      </Text>
      <InputBox
        aria-label={label}
        isInvalid={isInvalid || Boolean(error)}
        secureTextEntry={isPassword && !isPasswordVisible}
        trailing={
          isPassword && (
            <IconButton
              icon={isPasswordVisible ? EyeOff : Eye}
              label={t(isPasswordVisible ? 'common.hidePassword' : 'common.showPassword')}
              color="textTertiary"
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          )
        }
        {...inputProps}
      />
      {error ? (
        <View role="alert" style={styles.error}>
          <Icon icon={CircleAlert} size={iconSizes.sm} color="error" />
          <Text variant="label" color="error" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  errorText: { flex: 1 },
});
