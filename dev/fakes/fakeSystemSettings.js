/** Records which pages of the system settings the app opens. */
export function createFakeSystemSettings() {
  const openedPages = [];
  return {
    async openPage(page) {
      openedPages.push(page);
    },

    listOpenedPages: () => [...openedPages],
  };
}
