const MENU_WIDTH = 264;
const WINDOW_MARGIN = 8;

/**
 * Returns the style that positions a menu at the trailing edge of `anchor`, on the
 * side with more space, and inside the window.
 *
 * @param {{ top: number, bottom: number, left: number, right: number }} anchor
 * @param {{ width: number, height: number }} windowSize
 * @param {'ltr' | 'rtl'} direction
 */
export function getMenuPosition(anchor, windowSize, direction) {
  const alignedLeft =
    direction === 'rtl' ? anchor.left : anchor.right - MENU_WIDTH;
  const maxLeft = windowSize.width - MENU_WIDTH - WINDOW_MARGIN;
  const spaceBelow = windowSize.height - anchor.bottom;
  return {
    width: MENU_WIDTH,
    maxHeight: Math.max(spaceBelow, anchor.top) - WINDOW_MARGIN,
    left: Math.max(WINDOW_MARGIN, Math.min(alignedLeft, maxLeft)),
    ...(spaceBelow >= anchor.top
      ? { top: anchor.bottom }
      : { bottom: windowSize.height - anchor.top }),
  };
}
