import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../theme';
import AppButton from './AppButton';
import AppIconButton from './AppIconButton';

/** Floats over a list whose newest message is out of view, "up" or "down". */
export default function JumpButton({ direction, newCount, onPress }) {
  const { t } = useTranslation();
  const icon = direction === 'up' ? 'arrow-up' : 'arrow-down';
  return (
    <Surface elevation={3} style={[styles.surface, styles[direction]]}>
      {newCount > 0 ? (
        <AppButton
          mode="tonal"
          icon={icon}
          label={t('conversation.newTexts', { count: newCount })}
          onPress={onPress}
        />
      ) : (
        <AppIconButton
          icon={icon}
          label={t('conversation.jumpToNewest')}
          onPress={onPress}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  up: { top: 8 },
  down: { bottom: 12 },
});
