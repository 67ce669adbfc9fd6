/** @returns {import('../types/ServiceTypes').LoggerService} */
export function createLoggerService() {
  return {
    logWarning: (eventName, details = {}) => console.warn(eventName, details),
  };
}
