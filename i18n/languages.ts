export type Language = 'en' | 'ko';

/** Each language's name for itself, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ko: '한국어' };

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  const languageCodes = languageTags.map((tag) => tag.toLowerCase().split('-')[0]);
  return languageCodes.find((code) => code === 'en' || code === 'ko') ?? 'en';
}
