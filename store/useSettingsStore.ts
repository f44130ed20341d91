import { z } from 'zod';
import { create } from 'zustand';

import type { KeyValueStore } from '@/platform/keyValueStore';

const PREFERENCE_KEY = 'settings';

export const MIN_EDITOR_FONT_SIZE = 13;
export const MAX_EDITOR_FONT_SIZE = 25;
export const TRANSCRIPTION_LANGUAGES = [
  'ko-KR',
  'en-US',
  'en-GB',
  'ja-JP',
  'zh-CN',
  'de-DE',
  'fr-FR',
  'es-ES',
] as const;

// An invalid or missing field takes its default without resetting the others.
const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(['system', 'en', 'ko']).catch('system'),
  editorFontSize: z.number().min(MIN_EDITOR_FONT_SIZE).max(MAX_EDITOR_FONT_SIZE).catch(17),
  isWifiOnly: z.boolean().catch(false),
  transcriptionLanguage: z.enum(TRANSCRIPTION_LANGUAGES).catch('en-US'),
  fileSort: z.enum(['name', 'modified']).catch('modified'),
  searchSort: z.enum(['relevance', 'modified', 'title', 'directory']).catch('relevance'),
  isSourceMode: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = create<Settings>(() => settingsSchema.parse({}));

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

function parseStoredSettings(json: string | null): object {
  try {
    return z.looseObject({}).parse(JSON.parse(json ?? '{}'));
  } catch {
    return {};
  }
}

/** `deviceDefaults` apply to the fields that `preferences` does not hold. */
export async function loadSettings(
  preferences: KeyValueStore,
  deviceDefaults: Partial<Settings>,
): Promise<void> {
  const storedSettings = parseStoredSettings(await preferences.getItem(PREFERENCE_KEY));
  updateSettings(settingsSchema.parse({ ...deviceDefaults, ...storedSettings }));
}

export function saveSettings(preferences: KeyValueStore): Promise<void> {
  return preferences.setItem(PREFERENCE_KEY, JSON.stringify(useSettingsStore.getState()));
}
