import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT } from '../theme';
import AppIconButton from './AppIconButton';

/**
 * The top app bar. It grows with the font scale.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.children] Shown before `title`, or instead of it.
 * @param {() => void} [props.onBack] Adds the back arrow.
 * @param {import('react').ReactNode} [props.actions] `AppIconButton` elements.
 */
export default function ScreenHeader({
  title,
  onBack,
  actions,
  isElevated = true,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const containerStyle = {
    backgroundColor: isElevated ? colors.header : colors.background,
    paddingTop: insets.top,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View style={containerStyle}>
      <View style={styles.bar}>
        {onBack && (
          <AppIconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <View style={[styles.content, !onBack && styles.contentWithoutBack]}>
          {children}
          {title && (
            <Text
              role="heading"
              variant="titleLarge"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
              style={styles.title}>
              {title}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingStart: 4,
  },
  contentWithoutBack: { paddingStart: 12 },
  title: { flexShrink: 1 },
});
