/** Each language under its own name, in the order that pickers show. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  ru: 'Русский',
  uk: 'Українська',
  th: 'ไทย',
  zh: '简体中文',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
export const DEFAULT_LANGUAGE = 'en';
