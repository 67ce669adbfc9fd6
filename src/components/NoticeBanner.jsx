import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { getToneColors, RADIUS } from '../theme';
import AppButton from './AppButton';
import AppIcon from './AppIcon';
import AppIconButton from './AppIconButton';

/**
 * An inline alert. `onAction` and `onDismiss` each add a button.
 *
 * @param {object} props
 * @param {'warning' | 'error' | 'info'} [props.tone]
 */
export default function NoticeBanner({
  icon,
  title,
  text,
  tone = 'warning',
  actionLabel,
  onAction,
  onDismiss,
  style,
}) {
  const { t } = useTranslation();
  const { background, foreground } = getToneColors(useTheme(), tone);
  return (
    <View style={[styles.banner, { backgroundColor: background }, style]}>
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <AppIcon name={icon} color={foreground} />
        <View style={styles.text}>
          {title && (
            <Text variant="titleSmall" style={{ color: foreground }}>
              {title}
            </Text>
          )}
          <Text variant="bodyMedium" style={{ color: foreground }}>
            {text}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        {onAction && (
          <AppButton
            mode="text"
            label={actionLabel}
            color={foreground}
            onPress={onAction}
            style={styles.action}
          />
        )}
        {onDismiss && (
          <AppIconButton
            icon="close"
            label={t('common.dismiss')}
            color={foreground}
            onPress={onDismiss}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons move under the message when they do not fit beside it.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.card,
    paddingStart: 16,
    paddingEnd: 4,
    paddingVertical: 2,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 194,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flex: 1, padding: 12 },
  buttons: { maxWidth: '100%', flexDirection: 'row', marginVertical: -4 },
  action: { flexShrink: 1 },
});
