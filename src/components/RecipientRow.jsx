import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import useRecipientLabels from '../hooks/useRecipientLabels';
import AvatarButton from './AvatarButton';
import DirectionalText from './DirectionalText';

/** A name and number to pick, with the matches of `query` highlighted. */
function RecipientRow({ recipient, query, contentStyle, onPick }) {
  const { colors } = useTheme();
  const { title, subtitle } = useRecipientLabels(recipient);
  return (
    <AvatarButton
      recipient={recipient}
      contentStyle={contentStyle}
      onPress={() => onPick(recipient)}>
      <DirectionalText
        variant="bodyLarge"
        numberOfLines={1}
        text={title}
        query={query}
      />
      {Boolean(subtitle) && (
        <DirectionalText
          variant="bodyMedium"
          text={subtitle}
          query={query}
          style={{ color: colors.onSurfaceVariant }}
        />
      )}
    </AvatarButton>
  );
}

export default memo(RecipientRow);
