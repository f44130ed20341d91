import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowPosition } from '@/components/ui/CardRow';
import { IconButton } from '@/components/ui/IconButton';
import { PromptSheet } from '@/components/ui/PromptSheet';
import { iconSizes } from '@/constants/spacing';
import { useVault } from '@/hooks/vaults/useVault';
import type { BindSetting } from '@/hooks/vaults/useVaultSettings';
import { normalizeSettingPath } from '@/services/vaultConfig/vaultSettings';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function ExcludedPathsGroup({ bindSetting }: { bindSetting: BindSetting }) {
  const { t } = useTranslation();
  const { files } = useVault();
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const { value: prefixes, isLocked, onChange } = bindSetting('excludedPathPrefixes');
  const rowCount = isLocked ? prefixes.length : prefixes.length + 1;

  async function validateDirectory(typedPath: string) {
    const entry = await files.findEntry(normalizeSettingPath(typedPath));
    return entry?.kind === 'directory' ? null : t('settings.notes.missingDirectory');
  }

  function addPrefix(typedPath: string) {
    onChange([...new Set([...prefixes, `${normalizeSettingPath(typedPath)}/`])]);
  }

  if (rowCount === 0) return null;
  return (
    <SettingsGroup title={t('settings.notes.excluded')}>
      {prefixes.map((prefix, index) => (
        <SettingsRow
          key={prefix}
          {...getRowPosition(index, rowCount)}
          isLocked={isLocked}
          icon={EyeOff}
          iconTone="muted"
          title={prefix}
          trailing={
            <IconButton
              icon={X}
              size={32}
              iconSize={iconSizes.md}
              color="textTertiary"
              label={t('settings.notes.removeExcluded', { path: prefix })}
              onPress={() => onChange(prefixes.filter((other) => other !== prefix))}
            />
          }
        />
      ))}
      {!isLocked && (
        <SettingsRow
          isFirst={prefixes.length === 0}
          isLast
          icon={Plus}
          title={t('settings.notes.addExcluded')}
          onPress={() => setIsPromptVisible(true)}
        />
      )}
      <PromptSheet
        isVisible={isPromptVisible}
        title={t('settings.notes.addExcluded')}
        subtitle={t('settings.notes.directoryHint')}
        label={t('settings.notes.directory')}
        confirmLabel={t('settings.notes.addExcludedConfirm')}
        validate={validateDirectory}
        onSubmit={addPrefix}
        onClose={() => setIsPromptVisible(false)}
      />
    </SettingsGroup>
  );
}
