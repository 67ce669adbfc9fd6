import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS } from '../theme';

const CORNER_ANGLES = ['0deg', '90deg', '180deg', '270deg'];

/** Frames the camera preview in `children`, and covers it while `isLinking`. */
export default function Viewfinder({ isLinking, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundStyle = { backgroundColor: colors.viewfinder };
  return (
    <View style={[styles.viewfinder, backgroundStyle]}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
      {isLinking && (
        <View
          style={[StyleSheet.absoluteFill, backgroundStyle, styles.scrim]}
        />
      )}
      <View style={styles.target}>
        {CORNER_ANGLES.map(rotate => (
          <View
            key={rotate}
            style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
            <View
              style={[styles.corner, { borderColor: colors.onViewfinder }]}
            />
          </View>
        ))}
        {isLinking && (
          <>
            <ActivityIndicator
              aria-hidden
              size="large"
              color={colors.onViewfinder}
            />
            <Text
              role="alert"
              variant="titleMedium"
              style={{ color: colors.onViewfinder }}>
              {t('linkScan.linking')}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  scrim: { opacity: 0.8 },
  target: {
    width: 220,
    height: 220,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    pointerEvents: 'none',
  },
  corner: {
    width: 48,
    height: 48,
    borderTopWidth: 4,
    borderStartWidth: 4,
    borderTopStartRadius: 24,
  },
});
