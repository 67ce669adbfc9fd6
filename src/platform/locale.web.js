/** @returns {import('../types/ServiceTypes').LocaleService} */
export function createLocaleService() {
  return {
    getLanguageTags: () => [...navigator.languages],
    async applyLanguage({ code, direction }) {
      document.documentElement.lang = code;
      document.documentElement.dir = direction;
      return { isRestartRequired: false };
    },
  };
}
