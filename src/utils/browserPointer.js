/** Returns true in a browser whose main input is a touch screen. */
export function isTouchBrowser() {
  return window.matchMedia('(pointer: coarse)').matches;
}
