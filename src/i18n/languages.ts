export type Language = 'en' | 'zh';

/** Each name is in its own language, so that it is recognizable in any interface language. */
export const languageNames: Record<Language, string> = {en: 'English', zh: '中文'};

/** Maps a BCP 47 tag to a supported language. */
export function resolveLanguage(languageTag: string): Language {
  return languageTag.startsWith('zh') ? 'zh' : 'en';
}
