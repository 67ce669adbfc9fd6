/** A `LocaleService` that records the language instead of reloading the app. */
export function createFakeLocale({ languageTags = ['en-US'] } = {}) {
  let appliedLanguage = null;
  let isRestartRequired = false;
  return {
    getLanguageTags: () => languageTags,
    async applyLanguage(language) {
      appliedLanguage = language;
      return { isRestartRequired };
    },

    getAppliedLanguage: () => appliedLanguage,
    setRestartRequired(value) {
      isRestartRequired = value;
    },
  };
}
