import KeyRound from 'lucide-react-native/icons/key-round';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { InputHandle } from '@/components/ui/InputBox';
import { Notice } from '@/components/ui/Notice';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { Footnote } from '@/components/vaults/Footnote';
import { spacing } from '@/constants/spacing';
import type { RootScreenProps } from '@/hooks/navigation/useAppNavigation';
import { usePageContentStyle } from '@/hooks/usePageContentStyle';
import { useWebDavForm } from '@/hooks/vaults/useWebDavForm';

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

export function WebDavFormScreen({ route }: RootScreenProps<'WebDavForm'>) {
  const { t } = useTranslation();
  const contentStyle = usePageContentStyle();
  const vaultId = route.params?.vaultId;
  const form = useWebDavForm(vaultId);
  const usernameRef = useRef<InputHandle>(null);
  const passwordRef = useRef<InputHandle>(null);
  const { testStatus } = form;

  function testConnection() {
    Keyboard.dismiss();
    form.testConnection();
  }

  return (
    <Screen>
      <PushedHeader title={t('vaults.source.webdav')} />
      <KeyboardAwareScrollView
        bottomOffset={spacing.xxl}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
      >
        <Card style={styles.fields}>
          <TextField
            {...VERBATIM_INPUT_PROPS}
            label={t('vaults.webdav.address')}
            placeholder="https://nas.example.com/notes"
            inputMode="url"
            autoComplete="url"
            enterKeyHint="next"
            submitBehavior="submit"
            readOnly={vaultId !== undefined}
            value={form.values.address}
            error={form.isAddressInvalid ? t('vaults.webdav.invalidAddress') : null}
            onChangeText={(address) => form.updateValues({ address })}
            onSubmitEditing={() => usernameRef.current?.focus()}
          />
          <TextField
            {...VERBATIM_INPUT_PROPS}
            ref={usernameRef}
            label={t('vaults.webdav.username')}
            autoComplete="username"
            enterKeyHint="next"
            submitBehavior="submit"
            value={form.values.username}
            onChangeText={(username) => form.updateValues({ username })}
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
          <TextField
            {...VERBATIM_INPUT_PROPS}
            ref={passwordRef}
            isPassword
            isInvalid={testStatus === 'unauthorized'}
            label={t('vaults.webdav.password')}
            autoComplete="current-password"
            enterKeyHint="done"
            value={form.values.password}
            onChangeText={(password) => form.updateValues({ password })}
            onSubmitEditing={testConnection}
          />
        </Card>

        {testStatus === 'connected' && (
          <Notice tone="success" message={t('vaults.webdav.connected')} />
        )}
        {testStatus && testStatus !== 'connected' && (
          <Notice tone="error" message={t(`vaults.webdav.failure.${testStatus}`)} />
        )}
        {form.hasSaveFailed && <Notice tone="error" message={t('vaults.connectError.webdav')} />}

        <Button
          label={t('vaults.webdav.test')}
          variant="outline"
          isBusy={form.isTesting}
          onPress={testConnection}
        />
        <Button
          label={t('common.save')}
          isBusy={form.isSaving}
          isDisabled={testStatus !== 'connected'}
          onPress={form.saveVault}
        />
        <Footnote icon={KeyRound} text={t('vaults.webdav.keychain')} />
      </KeyboardAwareScrollView>

      <ConfirmSheet
        isVisible={form.isHttpPromptVisible}
        title={t('vaults.webdav.httpTitle')}
        message={t('vaults.webdav.httpMessage')}
        confirmLabel={t('vaults.webdav.httpConfirm')}
        onConfirm={form.confirmHttp}
        onClose={form.closeHttpPrompt}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.cardGap, marginTop: spacing.sm } });
