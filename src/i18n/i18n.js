import { createInstance } from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import { DEFAULT_LANGUAGE_CODE } from './languages';
import englishTranslation from './locales/en.json';

/** Each `import()` becomes a separate chunk of the web bundle. */
const TRANSLATION_LOADERS = {
  en: async () => ({ default: englishTranslation }),
  ur: () => import('./locales/ur.json'),
  ar: () => import('./locales/ar.json'),
  hi: () => import('./locales/hi.json'),
  es: () => import('./locales/es.json'),
  zh: () => import('./locales/zh.json'),
};

export async function loadTranslation(languageCode) {
  const { default: translation } = await TRANSLATION_LOADERS[languageCode]();
  return translation;
}

/**
 * Creates an i18next instance that translates into English synchronously.
 * `changeLanguage` loads any other language on first use.
 */
export function createI18n() {
  const i18n = createInstance().use(resourcesToBackend(loadTranslation));
  i18n.init({
    lng: DEFAULT_LANGUAGE_CODE,
    fallbackLng: DEFAULT_LANGUAGE_CODE,
    initAsync: false,
    partialBundledLanguages: true,
    resources: { en: { translation: englishTranslation } },
    // Strings are rendered as text and never as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
