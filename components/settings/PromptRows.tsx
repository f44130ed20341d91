import type { LucideIcon } from 'lucide-react-native';
import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RowPosition } from '@/components/ui/CardRow';
import { PromptSheet } from '@/components/ui/PromptSheet';
import { getFileErrorMessage } from '@/hooks/files/fileErrors';
import { formatDirectoryPath } from '@/i18n/formatters';
import { parseEntryName } from '@/services/fileOperations/entryNames';
import { formatMomentDate } from '@/services/templates/renderTemplate';
import { normalizeSettingPath } from '@/services/vaultConfig/vaultSettings';

import { SettingsRow } from './SettingsRow';

interface PromptRowProps extends RowPosition {
  title: string;
  value: string;
  isLocked: boolean;
  onChange(value: string): void;
}

/** The message for the first segment of `typedPath` that is not a valid name, or null. */
function validatePath(typedPath: string): string | null {
  const segments = normalizeSettingPath(typedPath).split('/').filter(Boolean);
  try {
    segments.forEach((segment) => parseEntryName(segment, ''));
    return null;
  } catch (error) {
    return getFileErrorMessage(error);
  }
}

/** The directory need not exist: it is created with the first file that goes into it. */
export function DirectoryPathRow({ value, onChange, ...rowProps }: PromptRowProps) {
  const { t } = useTranslation();
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const directoryPath = normalizeSettingPath(value);

  return (
    <>
      <SettingsRow
        {...rowProps}
        hasChevron
        icon={Folder}
        subtitle={formatDirectoryPath(directoryPath) || t('common.rootDirectory')}
        onPress={() => setIsPromptVisible(true)}
      />
      <PromptSheet
        isVisible={isPromptVisible}
        title={rowProps.title}
        subtitle={t('settings.notes.directoryHint')}
        label={t('settings.notes.directory')}
        placeholder={t('common.rootDirectory')}
        confirmLabel={t('common.save')}
        initialValue={directoryPath}
        validate={validatePath}
        onSubmit={(typedPath) => onChange(normalizeSettingPath(typedPath))}
        onClose={() => setIsPromptVisible(false)}
      />
    </>
  );
}

interface DateFormatRowProps extends PromptRowProps {
  icon: LucideIcon;
  /** The formatted date becomes a file path, so it has to be a valid one. */
  isPath?: boolean;
}

export function DateFormatRow({ value, onChange, isPath, ...rowProps }: DateFormatRowProps) {
  const { t, i18n } = useTranslation();
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const [now] = useState(Date.now);
  const formatExample = (format: string) =>
    formatMomentDate(format, { now, language: i18n.language });

  function validateFormat(format: string): string | null {
    if (format.trim() === '') return t('settings.notes.formatRequired', { example: value });
    return isPath ? validatePath(formatExample(format)) : null;
  }

  return (
    <>
      <SettingsRow
        {...rowProps}
        hasChevron
        subtitle={value}
        onPress={() => setIsPromptVisible(true)}
      />
      <PromptSheet
        isVisible={isPromptVisible}
        title={rowProps.title}
        label={t('settings.notes.format')}
        confirmLabel={t('common.save')}
        initialValue={value}
        getHint={(format) => t('settings.notes.formatPreview', { example: formatExample(format) })}
        validate={validateFormat}
        onSubmit={(format) => onChange(format.trim())}
        onClose={() => setIsPromptVisible(false)}
      />
    </>
  );
}
