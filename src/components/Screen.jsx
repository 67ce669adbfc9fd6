import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useToastClearance from '../hooks/useToastClearance';
import { MAX_CONTENT_WIDTH } from '../theme';
import KeyboardAvoider from './KeyboardAvoider';
import KeyboardScrollView from './KeyboardScrollView';

/**
 * The frame of a screen: background, safe areas and a centred column.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] A `ScreenHeader`, which pads the top safe area.
 * @param {import('react').ReactNode} [props.footer] Pinned under the body.
 * @param {import('react').ReactNode} [props.floatingAction] A FAB, shown over the body.
 * @param {boolean} [props.isScrollable] The body is padded, scrolls, and keeps a focused field visible.
 * @param {boolean} [props.isKeyboardAvoiding] A body that does not scroll shrinks above the keyboard.
 * @param {number | '100%'} [props.maxWidth]
 * @param {object} [props.contentStyle] Applies to a scrollable body.
 */
export default function Screen({
  header,
  footer,
  floatingAction,
  isScrollable = false,
  isKeyboardAvoiding = false,
  maxWidth = MAX_CONTENT_WIDTH,
  contentStyle,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const handleFooterLayout = useToastClearance();
  const Container = isKeyboardAvoiding ? KeyboardAvoider : View;
  const columnStyle = [styles.column, { maxWidth }];
  const safeAreaStyle = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };

  return (
    <Container style={[styles.fill, { backgroundColor: colors.background }]}>
      {header}
      <View style={[styles.fill, safeAreaStyle]}>
        {isScrollable ? (
          <KeyboardScrollView
            keyboardShouldPersistTaps="handled"
            // With its buttons in the footer, the body needs the focus to scroll by keyboard.
            tabIndex={footer ? 0 : undefined}
            contentContainerStyle={[
              columnStyle,
              styles.scrollContent,
              contentStyle,
            ]}>
            {children}
          </KeyboardScrollView>
        ) : (
          <View style={[styles.fill, columnStyle]}>{children}</View>
        )}
        {footer && (
          <View
            onLayout={handleFooterLayout}
            style={[columnStyle, styles.footer]}>
            {footer}
          </View>
        )}
        {floatingAction && (
          <View
            style={[
              columnStyle,
              styles.floatingAction,
              { bottom: insets.bottom },
            ]}>
            {floatingAction}
          </View>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: 12, padding: 16 },
  footer: { gap: 8, padding: 16, paddingTop: 8 },
  floatingAction: {
    position: 'absolute',
    alignItems: 'flex-end',
    padding: 16,
    pointerEvents: 'box-none',
  },
});
