/** An in-memory clipboard. */
export function createFakeClipboard() {
  let copiedText = null;
  return {
    async copyText(text) {
      copiedText = text;
    },

    getText: () => copiedText,
  };
}
