/** Adds `listener` for each of `eventTypes`. Returns a function that removes it. */
export function subscribeToEvents(target, eventTypes, listener) {
  eventTypes.forEach(type => target.addEventListener(type, listener));
  return () =>
    eventTypes.forEach(type => target.removeEventListener(type, listener));
}
