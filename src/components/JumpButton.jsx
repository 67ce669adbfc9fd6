import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../theme';
import AppButton from './AppButton';
import AppIconButton from './AppIconButton';

/** Floats over a thread that is scrolled away from its newest message. */
export default function JumpButton({ newCount, onPress }) {
  const { t } = useTranslation();
  return (
    <Surface elevation={3} style={styles.surface}>
      {newCount > 0 ? (
        <AppButton
          mode="tonal"
          icon="arrow-down"
          label={t('conversation.newTexts', { count: newCount })}
          onPress={onPress}
        />
      ) : (
        <AppIconButton
          icon="arrow-down"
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
    bottom: 12,
    alignSelf: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
