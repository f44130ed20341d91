import Captions from 'lucide-react-native/icons/captions';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getAssetsPath } from '@/services/files/paths';
import {
  TRANSCRIPTION_LANGUAGES,
  updateSettings,
  useSettingsStore,
} from '@/store/useSettingsStore';

import { InformationRow } from './InformationRow';
import { PickerRow } from './PickerRow';
import { SettingsGroup } from './SettingsGroup';

export function RecordingGroup() {
  const { t } = useTranslation();
  const transcriptionLanguage = useSettingsStore((settings) => settings.transcriptionLanguage);
  const examplePath = `${t('settings.recording.exampleTitle')}.md`;

  return (
    <SettingsGroup title={t('settings.recording.title')}>
      <InformationRow
        isFirst
        icon={Mic}
        title={t('settings.recording.location')}
        subtitle={t('settings.recording.besideNote')}
      >
        <View>
          <ListRow
            isFirst
            icon={FileText}
            title={examplePath}
            subtitle={t('settings.recording.exampleNote')}
          />
          <ListRow
            isLast
            icon={Folder}
            iconTone="accent"
            title={getAssetsPath(examplePath)}
            subtitle={t('settings.recording.exampleDirectory')}
          />
        </View>
        <Text variant="bodySmall" color="textSecondary">
          {t('settings.recording.locationMessage')}
        </Text>
      </InformationRow>
      <PickerRow
        isLast
        icon={Captions}
        title={t('settings.recording.transcriptionLanguage')}
        sheetSubtitle={t('settings.recording.transcriptionMessage')}
        options={TRANSCRIPTION_LANGUAGES.map((value) => ({
          value,
          label: t(`settings.recording.languages.${value}`),
        }))}
        value={transcriptionLanguage}
        onChange={(value) => updateSettings({ transcriptionLanguage: value })}
      />
    </SettingsGroup>
  );
}
