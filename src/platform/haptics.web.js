const SUCCESS_DURATION_MS = 30;
const SELECTION_DURATION_MS = 10;

/** Only Android browsers vibrate, and only after a tap. */
function vibrateDevice(durationMs) {
  if (navigator.userActivation?.hasBeenActive) {
    navigator.vibrate?.(durationMs);
  }
}

/** @returns {import('../types/ServiceTypes').Services['haptics']} */
export function createHapticsService() {
  return {
    playSuccess: () => vibrateDevice(SUCCESS_DURATION_MS),
    playSelection: () => vibrateDevice(SELECTION_DURATION_MS),
  };
}
