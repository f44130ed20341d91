import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mic from 'lucide-react-native/icons/mic';
import ServerOff from 'lucide-react-native/icons/server-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRowPosition } from '@/components/ui/CardRow';
import { useAppServices } from '@/hooks/useAppServices';

import { InformationRow } from './InformationRow';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

const PRIVACY_TOPICS = [
  { key: 'files', icon: FileText },
  { key: 'network', icon: ServerOff },
  { key: 'credentials', icon: KeyRound },
  { key: 'speech', icon: Mic },
] as const;

export function AboutGroup() {
  const { t } = useTranslation();
  const { platform } = useAppServices();

  return (
    <SettingsGroup title={t('settings.about.title')}>
      <InformationRow
        isFirst
        icon={ShieldCheck}
        title={t('settings.about.privacy')}
        subtitle={t('settings.about.privacySummary')}
      >
        <View>
          {PRIVACY_TOPICS.map(({ key, icon }, index) => (
            <SettingsRow
              key={key}
              {...getRowPosition(index, PRIVACY_TOPICS.length)}
              icon={icon}
              title={t(`settings.privacy.${key}.title`)}
              subtitle={t(`settings.privacy.${key}.message`)}
            />
          ))}
        </View>
      </InformationRow>
      <SettingsRow
        isLast
        icon={Info}
        title={t('settings.about.version')}
        detail={platform.appVersion}
      />
    </SettingsGroup>
  );
}
