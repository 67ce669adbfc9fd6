/** Records which haptic effects the app plays. */
export function createFakeHaptics() {
  const playedEffects = [];
  return {
    playSuccess() {
      playedEffects.push('success');
    },
    playSelection() {
      playedEffects.push('selection');
    },

    listPlayedEffects: () => [...playedEffects],
  };
}
