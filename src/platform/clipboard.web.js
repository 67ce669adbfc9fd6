/** @returns {import('../types/ServiceTypes').Services['clipboard']} */
export function createClipboardService() {
  return { copyText: text => navigator.clipboard.writeText(text) };
}
