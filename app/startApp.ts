import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { loadAsync } from 'expo-font';

import { fontFamilies } from '@/constants/typography';
import { showToast } from '@/hooks/toast';
import { i18n } from '@/i18n/i18n';
import { resolveLanguage } from '@/i18n/languages';
import type { DevicePlatform } from '@/platform/devicePlatform';
import { createAppServices, type AppServices } from '@/services/appServices';
import { loadSettings, saveSettings, useSettingsStore } from '@/store/useSettingsStore';

const FONT_SOURCES = {
  [fontFamilies.regular]: Poppins_400Regular,
  [fontFamilies.medium]: Poppins_500Medium,
  [fontFamilies.semibold]: Poppins_600SemiBold,
  [fontFamilies.bold]: Poppins_700Bold,
};

function applySettings(platform: DevicePlatform): void {
  const settings = useSettingsStore.getState();
  const language =
    settings.language === 'system'
      ? resolveLanguage(platform.getPreferredLanguages())
      : settings.language;
  if (language !== i18n.language) void i18n.changeLanguage(language);
  platform.systemUi.setAppearance(settings.appearance);
}

export async function startApp(platform: DevicePlatform): Promise<AppServices> {
  const isKoreanDevice = resolveLanguage(platform.getPreferredLanguages()) === 'ko';
  // The system font and the default settings are usable, so neither failure blocks the launch.
  await Promise.allSettled([
    loadAsync(FONT_SOURCES),
    loadSettings(platform.preferences, {
      transcriptionLanguage: isKoreanDevice ? 'ko-KR' : 'en-US',
    }),
  ]);
  applySettings(platform);
  return createAppServices({ platform, getSettings: useSettingsStore.getState });
}

/** Applies and saves each change of the settings. Returns a function that unsubscribes. */
export function subscribeToSettings(platform: DevicePlatform): () => void {
  return useSettingsStore.subscribe(() => {
    applySettings(platform);
    saveSettings(platform.preferences).catch(() =>
      showToast({ message: i18n.t('settings.saveFailed'), tone: 'error' }),
    );
  });
}
