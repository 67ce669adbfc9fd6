import { useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../theme';

const VERTICAL_INSET = 12;

/** This part of the inset is a border, because scrolled text shows in padding. */
const BORDER_WIDTH = 8;

/** Leaves room for the keyboard and a message on a short window. */
const MAX_WINDOW_FRACTION = 0.3;

/** Returns the style of a field that is at most `maxLineCount` lines tall. */
export default function useComposerInputStyle(maxLineCount) {
  const { colors, fonts } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const { fontFamily, fontSize, lineHeight } = fonts.bodyLarge;
  return {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: Math.min(
      maxLineCount * lineHeight * fontScale + 2 * VERTICAL_INSET,
      height * MAX_WINDOW_FRACTION,
    ),
    paddingHorizontal: 0,
    // iOS ignores `paddingVertical` on a multiline field.
    paddingTop: VERTICAL_INSET - BORDER_WIDTH,
    paddingBottom: VERTICAL_INSET - BORDER_WIDTH,
    borderTopWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    color: colors.onSurface,
    fontFamily,
    fontSize,
    lineHeight,
  };
}
