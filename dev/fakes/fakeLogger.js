/** A `LoggerService` that records its entries instead of printing them. */
export function createFakeLogger() {
  const warnings = [];
  return {
    logWarning(eventName, details) {
      warnings.push({ eventName, details });
    },

    listWarnings: () => [...warnings],
  };
}
