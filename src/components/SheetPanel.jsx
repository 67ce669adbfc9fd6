import BottomSheet from '@devvie/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '../theme';

const DRAG_HANDLE_HEIGHT = 40;
const MAX_HEIGHT_FRACTION = 0.8;
const OPEN_DURATION_MS = 350;

/** The panel of an `ActionSheet`. It slides in on mount and can be dragged down. */
export default function SheetPanel({ onClose, children }) {
  const { animation, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const sheetRef = useRef(null);
  const [contentHeight, setContentHeight] = useState(0);
  const height = Math.min(contentHeight, maxHeight);

  // Only `open` resizes the library's container to a new `height`.
  useEffect(() => {
    sheetRef.current.open();
  }, [height]);

  // The library sizes its backdrop with `StyleSheet.absoluteFillObject`, which
  // React Native has removed, so `modal` is off and `Backdrop` replaces it.
  return (
    <BottomSheet
      ref={sheetRef}
      modal={false}
      height={height + DRAG_HANDLE_HEIGHT}
      openDuration={OPEN_DURATION_MS * animation.scale}
      // `onClose` unmounts the sheet, which a closing animation would outlive.
      closeDuration={0}
      disableBodyPanning
      disableKeyboardHandling
      onClose={onClose}
      dragHandleStyle={{ backgroundColor: colors.onSurfaceVariant }}
      style={{ ...styles.sheet, backgroundColor: colors.elevation.level2 }}>
      <ScrollView
        alwaysBounceVertical={false}
        onContentSizeChange={(_width, newHeight) => setContentHeight(newHeight)}
        style={{ height }}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + 12 },
        ]}>
        {children}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { paddingHorizontal: 8 },
});
