import { loadTranslation } from '../i18n/i18n';

/**
 * Returns a function that sets the language of `i18n` and resolves after the
 * first attempt. While a translation fails to load, the previous language stays
 * and the load is retried.
 *
 * @param {import('i18next').i18n} i18n
 * @param {import('../utils/scope').Scope} scope
 * @returns {(languageCode: string) => Promise<void>}
 */
export function createLanguageSetter(i18n, scope) {
  let requestedCode = null;
  let firstAttempt = null;

  async function changeLanguage() {
    const languageCode = requestedCode;
    // i18next would switch without the translation, and never load it again.
    await loadTranslation(languageCode);
    if (languageCode === requestedCode) {
      await i18n.changeLanguage(languageCode);
    }
  }

  const retryTask = scope.createTask('change_language', changeLanguage);

  return function setLanguage(languageCode) {
    if (languageCode !== requestedCode) {
      requestedCode = languageCode;
      firstAttempt = changeLanguage().catch(retryTask.requestRun);
    }
    return firstAttempt;
  };
}
