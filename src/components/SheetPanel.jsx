import BottomSheet from '@devvie/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '../theme';
import AppIconButton from './AppIconButton';

const DRAG_HANDLE_HEIGHT = 25;
const MAX_HEIGHT_FRACTION = 0.8;
const OPEN_DURATION_MS = 350;

/** The panel of an `ActionSheet`. It slides in on mount and can be dragged down. */
export default function SheetPanel({ title, onClose, children }) {
  const { t } = useTranslation();
  const { animation, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const sheetRef = useRef(null);
  const [contentHeight, setContentHeight] = useState(0);
  const height = Math.min(contentHeight, maxHeight);

  useEffect(() => {
    sheetRef.current.open();
  }, []);

  // `modal` is off because the library sizes its backdrop with
  // `StyleSheet.absoluteFillObject`, which React Native has removed.
  return (
    <BottomSheet
      ref={sheetRef}
      modal={false}
      height={height + DRAG_HANDLE_HEIGHT}
      openDuration={OPEN_DURATION_MS * animation.scale}
      android_closeOnBackPress={false}
      disableBodyPanning
      disableKeyboardHandling
      onClose={onClose}
      dragHandleStyle={{ backgroundColor: colors.onSurfaceVariant }}
      style={{ ...styles.sheet, backgroundColor: colors.elevation.level2 }}>
      <ScrollView
        alwaysBounceVertical={false}
        onContentSizeChange={(_width, newHeight) => setContentHeight(newHeight)}
        style={{ height }}
        contentContainerStyle={{ paddingBottom: insets.bottom + 12 }}>
        <View style={styles.header}>
          <Text
            role="heading"
            aria-level={2}
            variant="titleLarge"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </Text>
          <AppIconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {children}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 16,
    paddingEnd: 4,
  },
  title: { flex: 1 },
});
