import {
  loadSettings,
  saveSettings,
  updateSettings,
  useSettingsStore,
} from '@/store/useSettingsStore';
import { InMemoryKeyValueStore } from '@/test/fakes/InMemoryKeyValueStore';

const defaultSettings = useSettingsStore.getInitialState();

async function createPreferences(storedJson: string) {
  const preferences = new InMemoryKeyValueStore();
  await preferences.setItem('settings', storedJson);
  return preferences;
}

beforeEach(() => updateSettings(defaultSettings));

test('restores saved settings', async () => {
  const preferences = new InMemoryKeyValueStore();
  updateSettings({ appearance: 'dark', isWifiOnly: true });
  await saveSettings(preferences);
  updateSettings(defaultSettings);

  await loadSettings(preferences, {});

  expect(useSettingsStore.getState()).toMatchObject({ appearance: 'dark', isWifiOnly: true });
});

test('resets only the stored field that is invalid', async () => {
  await loadSettings(await createPreferences('{"editorFontSize":900,"isWifiOnly":true}'), {});

  expect(useSettingsStore.getState()).toEqual({ ...defaultSettings, isWifiOnly: true });
});

test.each(['{', 'null', '[]'])('loads the defaults when the stored value is %s', async (json) => {
  await loadSettings(await createPreferences(json), {});

  expect(useSettingsStore.getState()).toEqual(defaultSettings);
});

test.each([
  ['{}', 'ko-KR'],
  ['{"transcriptionLanguage":"ja-JP"}', 'ja-JP'],
])('applies a device default only to a field missing from %s', async (json, expectedLanguage) => {
  await loadSettings(await createPreferences(json), { transcriptionLanguage: 'ko-KR' });

  expect(useSettingsStore.getState().transcriptionLanguage).toBe(expectedLanguage);
});
