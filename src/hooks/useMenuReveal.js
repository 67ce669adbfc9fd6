import { useState } from 'react';
import useIsBrowser from './useIsBrowser';

/**
 * Reveals a row's `RowMenuButton` while a mouse is over the view that receives
 * `rowProps`, or the focus is on the button, which receives `buttonProps`.
 */
export default function useMenuReveal() {
  const isBrowser = useIsBrowser();
  const [isHovered, setIsHovered] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const isRevealed = isBrowser && (isHovered || isFocused);
  return {
    isRevealed,
    rowProps: {
      onPointerEnter: event =>
        setIsHovered(event.nativeEvent.pointerType !== 'touch'),
      onPointerLeave: () => setIsHovered(false),
    },
    buttonProps: { isRevealed, onFocusChange: setIsFocused },
  };
}
