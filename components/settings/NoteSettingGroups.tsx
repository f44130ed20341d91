import Brackets from 'lucide-react-native/icons/brackets';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import FilePlus from 'lucide-react-native/icons/file-plus';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Link from 'lucide-react-native/icons/link';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';

import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import type { BindSetting } from '@/hooks/vaults/useVaultSettings';
import { getNoteTitle } from '@/services/files/paths';
import {
  ATTACHMENT_MODES,
  formatAttachmentLocation,
  parseAttachmentLocation,
} from '@/services/vaultConfig/attachmentLocation';

import { PickerRow } from './PickerRow';
import { DateFormatRow, DirectoryPathRow } from './PromptRows';
import { SettingsGroup } from './SettingsGroup';
import { SwitchRow } from './SwitchRow';

const NEW_NOTE_LOCATIONS = ['root', 'current', 'directory'] as const;
const LINK_FORMATS = ['shortest', 'relative', 'absolute'] as const;

interface GroupProps {
  bindSetting: BindSetting;
}

export function NewNotesGroup({ bindSetting }: GroupProps) {
  const { t } = useTranslation();
  const location = bindSetting('newNoteLocation');
  const hasDirectory = location.value === 'directory';
  return (
    <SettingsGroup title={t('settings.notes.newNotes')}>
      <PickerRow
        {...location}
        isFirst
        isLast={!hasDirectory}
        icon={FilePlus}
        title={t('settings.notes.newNoteLocation')}
        options={NEW_NOTE_LOCATIONS.map((value) => ({
          value,
          label: t(`settings.notes.newNoteLocations.${value}`),
        }))}
      />
      {hasDirectory && (
        <DirectoryPathRow
          {...bindSetting('newNoteDirectoryPath')}
          isLast
          title={t('settings.notes.newNoteDirectory')}
        />
      )}
    </SettingsGroup>
  );
}

export function AttachmentsGroup({ bindSetting }: GroupProps) {
  const { t } = useTranslation();
  const { value, isLocked, onChange } = bindSetting('attachmentLocation');
  const location = parseAttachmentLocation(value);
  const hasDirectory = location.directoryPath !== '';
  return (
    <SettingsGroup title={t('settings.notes.attachments')}>
      <PickerRow
        isFirst
        isLast={!hasDirectory}
        isLocked={isLocked}
        icon={Paperclip}
        title={t('settings.notes.attachmentLocation')}
        options={ATTACHMENT_MODES.map((mode) => ({
          value: mode,
          label: t(`settings.notes.attachmentLocations.${mode}`),
        }))}
        value={location.mode}
        onChange={(mode) => onChange(formatAttachmentLocation({ ...location, mode }))}
      />
      {hasDirectory && (
        <DirectoryPathRow
          isLast
          isLocked={isLocked}
          title={t('settings.notes.attachmentDirectory')}
          value={location.directoryPath}
          onChange={(directoryPath) =>
            onChange(formatAttachmentLocation({ ...location, directoryPath }))
          }
        />
      )}
    </SettingsGroup>
  );
}

export function LinksGroup({ bindSetting }: GroupProps) {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('settings.notes.writing')}>
      <PickerRow
        {...bindSetting('linkFormat')}
        isFirst
        icon={Link}
        title={t('settings.notes.linkFormat')}
        options={LINK_FORMATS.map((value) => ({
          value,
          label: t(`settings.notes.linkFormats.${value}`),
        }))}
      />
      <SwitchRow
        {...bindSetting('usesMarkdownLinks')}
        icon={Brackets}
        title={t('settings.notes.markdownLinks')}
        subtitle={t('settings.notes.markdownLinksDescription')}
      />
      <SwitchRow
        {...bindSetting('indentsWithTab')}
        isLast
        icon={ListIndentIncrease}
        title={t('settings.notes.indentsWithTab')}
        subtitle={t('settings.notes.indentsWithTabDescription')}
      />
    </SettingsGroup>
  );
}

export function DailyNotesGroup({ bindSetting }: GroupProps) {
  const { t } = useTranslation();
  const { data } = useVaultQuery(['templates'], ({ templates }) => templates.listTemplates());
  const templateSetting = bindSetting('dailyNoteTemplatePath');
  const templateOptions = (data?.templates ?? []).map(({ path }) => ({
    value: path,
    label: getNoteTitle(path),
  }));
  return (
    <SettingsGroup title={t('settings.notes.dailyNotes')}>
      <DirectoryPathRow
        {...bindSetting('dailyNoteDirectoryPath')}
        isFirst
        title={t('settings.notes.dailyNoteDirectory')}
      />
      <DateFormatRow
        {...bindSetting('dailyNoteFormat')}
        isPath
        icon={Calendar}
        title={t('settings.notes.dailyNoteFormat')}
      />
      <PickerRow
        {...templateSetting}
        isLast
        icon={LayoutTemplate}
        title={t('settings.notes.dailyNoteTemplate')}
        subtitle={getNoteTitle(templateSetting.value)}
        sheetSubtitle={t('settings.notes.templatePickerMessage')}
        options={[{ value: '', label: t('settings.notes.noTemplate') }, ...templateOptions]}
      />
    </SettingsGroup>
  );
}

export function TemplatesGroup({ bindSetting }: GroupProps) {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('settings.notes.templates')}>
      <DirectoryPathRow
        {...bindSetting('templateDirectoryPath')}
        isFirst
        title={t('settings.notes.templateDirectory')}
      />
      <DateFormatRow
        {...bindSetting('templateDateFormat')}
        icon={Calendar}
        title={t('settings.notes.templateDateFormat')}
      />
      <DateFormatRow
        {...bindSetting('templateTimeFormat')}
        isLast
        icon={Clock}
        title={t('settings.notes.templateTimeFormat')}
      />
    </SettingsGroup>
  );
}
