export type Language = 'en' | 'zh';

/** Each name is in its own language, so that it is recognizable in any interface language. */
export const languageNames: Record<Language, string> = {en: 'English', zh: '中文'};

/** Returns the first supported language of the ISO 639 `languageCodes`, or English. */
export function resolveLanguage(...languageCodes: string[]): Language {
  return languageCodes.find(code => code === 'en' || code === 'zh') ?? 'en';
}
