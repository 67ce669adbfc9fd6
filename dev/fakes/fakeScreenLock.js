/** A `ScreenLockService` that is enrolled and accepts the user by default. */
export function createFakeScreenLock() {
  const promptMessages = [];
  let isAvailable = true;
  let isAuthenticated = true;
  let isAppSwitcherHidden = false;

  return {
    isAvailable: async () => isAvailable,
    async authenticateUser(promptMessage) {
      promptMessages.push(promptMessage);
      return isAuthenticated;
    },
    async setAppSwitcherHidden(isHidden) {
      isAppSwitcherHidden = isHidden;
    },

    setAvailable(value) {
      isAvailable = value;
    },
    /** Sets the result of later `authenticateUser` calls. */
    setAnswer(value) {
      isAuthenticated = value;
    },
    listPromptMessages: () => [...promptMessages],
    isAppSwitcherHidden: () => isAppSwitcherHidden,
  };
}
