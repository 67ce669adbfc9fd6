/** Implements `setVisibleKey` and `listVisibleKeys` for an app with a single window. */
export function createVisibleKeyHolder() {
  let visibleKeys = [];
  return {
    setVisibleKey(conversationKey) {
      visibleKeys = conversationKey === null ? [] : [conversationKey];
    },
    listVisibleKeys: async () => visibleKeys,
  };
}
