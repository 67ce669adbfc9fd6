import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useRecipientLabels from '../hooks/useRecipientLabels';
import AppIconButton from './AppIconButton';
import ConversationMenu from './ConversationMenu';
import DirectionalText from './DirectionalText';
import RecipientAvatar from './RecipientAvatar';
import ScreenHeader from './ScreenHeader';

export default function ConversationHeader({ conversation, onBack, onLeave }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, subtitle } = useRecipientLabels(conversation);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const menuButton = (
    <AppIconButton
      icon="dots-vertical"
      label={t('conversation.optionsFor', { name: title })}
      onPress={() => setIsMenuOpen(true)}
    />
  );

  return (
    <ScreenHeader onBack={onBack} actions={menuButton}>
      <RecipientAvatar recipient={conversation} size={40} />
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
      {isMenuOpen && (
        <ConversationMenu
          conversation={conversation}
          onLeave={onLeave}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
});
