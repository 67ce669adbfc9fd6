/** @typedef {import('../types/ModelTypes').LanguageCode} LanguageCode */

export const DEFAULT_LANGUAGE_CODE = 'en';

export const LANGUAGES = [
  { code: 'en', nativeName: 'English', direction: 'ltr' },
  { code: 'ur', nativeName: 'اردو', direction: 'rtl' },
  { code: 'ar', nativeName: 'العربية', direction: 'rtl' },
  { code: 'hi', nativeName: 'हिन्दी', direction: 'ltr' },
  { code: 'es', nativeName: 'Español', direction: 'ltr' },
  { code: 'zh', nativeName: '中文', direction: 'ltr' },
];

/** Returns the entry of `LANGUAGES` for a BCP 47 `languageTag`, if any. */
export function findLanguage(languageTag) {
  const [code] = languageTag.toLowerCase().split(/[-_]/);
  return LANGUAGES.find(language => language.code === code);
}

/**
 * @param {LanguageCode | null} languageSetting Null follows the device.
 * @param {string[]} deviceLanguageTags In order of preference.
 * @returns {LanguageCode}
 */
export function resolveLanguage(languageSetting, deviceLanguageTags) {
  const deviceLanguage = deviceLanguageTags.map(findLanguage).find(Boolean);
  return languageSetting ?? deviceLanguage?.code ?? DEFAULT_LANGUAGE_CODE;
}

/**
 * Returns the locale for dates: `languageCode` with the device's region for
 * that language, so that "en" on a British device has a 24-hour clock.
 */
export function resolveLocale(languageCode, deviceLanguageTags) {
  const languageTag = deviceLanguageTags.find(
    tag => findLanguage(tag)?.code === languageCode,
  );
  const region = languageTag?.match(/[-_]([A-Z]{2}|\d{3})\b/)?.[1];
  return region ? `${languageCode}-${region}` : languageCode;
}
