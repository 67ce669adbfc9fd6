import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import AppIcon from './AppIcon';

/** A browser would move the focus to the button and close the keyboard. */
function keepFocus(event) {
  event.preventDefault();
}

export default function SendButton({ isEnabled, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundColor = isEnabled ? colors.primary : colors.header;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={t('composer.send')}
      disabled={!isEnabled}
      onPress={onPress}
      onMouseDown={keepFocus}
      style={[styles.button, { backgroundColor }]}>
      <AppIcon
        name="send"
        color={isEnabled ? colors.onPrimary : colors.outline}
      />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 52,
    height: 52,
    borderRadius: 26,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
