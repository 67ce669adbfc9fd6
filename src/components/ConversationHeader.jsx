import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useRecipientLabels from '../hooks/useRecipientLabels';
import AppIconButton from './AppIconButton';
import DirectionalText from './DirectionalText';
import RecipientAvatar from './RecipientAvatar';
import ScreenHeader from './ScreenHeader';

/** Takes single fields of the conversation, so that a new message does not re-render it. */
function ConversationHeader({
  id,
  address,
  displayName,
  lastInboundSlot,
  onBack,
  onOpenMenu,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const recipient = { id, address, displayName, lastInboundSlot };
  const { title, subtitle } = useRecipientLabels(recipient);

  const menuButton = (
    <AppIconButton
      icon="dots-vertical"
      label={t('conversation.optionsFor', { name: title })}
      onPress={onOpenMenu}
    />
  );

  return (
    <ScreenHeader onBack={onBack} actions={menuButton}>
      <RecipientAvatar recipient={recipient} size={40} />
      <View style={styles.lines}>
        <DirectionalText
          role="heading"
          variant="titleMedium"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          text={title}
        />
        {Boolean(subtitle) && (
          <DirectionalText
            variant="bodySmall"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            text={subtitle}
            style={{ color: colors.onSurfaceVariant }}
          />
        )}
      </View>
    </ScreenHeader>
  );
}

export default memo(ConversationHeader);

const styles = StyleSheet.create({
  lines: { flex: 1 },
});
