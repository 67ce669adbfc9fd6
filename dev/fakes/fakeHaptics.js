/** Haptics that play nothing. */
export function createFakeHaptics() {
  return { playSuccess() {}, playSelection() {} };
}
