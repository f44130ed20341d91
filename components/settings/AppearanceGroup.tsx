import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { updateSettings, useSettingsStore } from '@/store/useSettingsStore';

import { ControlRow } from './ControlRow';
import { SettingsGroup } from './SettingsGroup';

export function AppearanceGroup() {
  const { t } = useTranslation();
  const settings = useSettingsStore();

  return (
    <SettingsGroup title={t('settings.appearance.title')}>
      <ControlRow isFirst icon={SunMoon} title={t('settings.appearance.theme')}>
        <SegmentedControl
          label={t('settings.appearance.theme')}
          options={[
            { value: 'system', label: t('settings.system') },
            { value: 'light', label: t('settings.appearance.light') },
            { value: 'dark', label: t('settings.appearance.dark') },
          ]}
          value={settings.appearance}
          onChange={(appearance) => updateSettings({ appearance })}
        />
      </ControlRow>
      <ControlRow isLast icon={Languages} title={t('settings.appearance.language')}>
        <SegmentedControl
          label={t('settings.appearance.language')}
          options={[
            { value: 'system', label: t('settings.system') },
            { value: 'en', label: LANGUAGE_NAMES.en },
            { value: 'ko', label: LANGUAGE_NAMES.ko },
          ]}
          value={settings.language}
          onChange={(language) => updateSettings({ language })}
        />
      </ControlRow>
    </SettingsGroup>
  );
}
