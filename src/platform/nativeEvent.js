/** Returns a function that subscribes a listener to `eventName` and returns its `Unsubscribe`. */
export function wrapNativeEvent(nativeModule, eventName) {
  return listener => {
    const subscription = nativeModule.addListener(eventName, () => listener());
    return () => subscription.remove();
  };
}
