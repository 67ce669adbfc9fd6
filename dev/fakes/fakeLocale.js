/** A `LocaleService` that records the language instead of reloading the app. */
export function createFakeLocale({ languageTags = ['en-US'] } = {}) {
  let currentLanguageTags = languageTags;
  let appliedLanguage = null;
  let isRestartRequired = false;
  return {
    getLanguageTags: () => currentLanguageTags,
    async applyLanguage(language) {
      appliedLanguage = language;
      return { isRestartRequired };
    },

    getAppliedLanguage: () => appliedLanguage,
    setLanguageTags(value) {
      currentLanguageTags = value;
    },
    setRestartRequired(value) {
      isRestartRequired = value;
    },
  };
}
