import { useTheme } from 'react-native-paper';
import useRecipientLabels from '../hooks/useRecipientLabels';
import { findMatchRanges } from '../utils/searchText';
import { collapseWhitespace, getExcerpt } from '../utils/textRanges';
import AvatarButton from './AvatarButton';
import DirectionalText from './DirectionalText';
import RowHeading from './RowHeading';

/** A search result: the part of `message` around its first match of `query`. */
export default function MessageMatch({
  conversation,
  message,
  query,
  onPress,
}) {
  const { colors } = useTheme();
  const { title } = useRecipientLabels(conversation);
  const body = collapseWhitespace(message.body);
  const [firstMatch] = findMatchRanges(body, query);
  return (
    <AvatarButton recipient={conversation} onPress={onPress}>
      <RowHeading title={title} timeMs={message.createdAt} />
      <DirectionalText
        variant="bodyMedium"
        numberOfLines={3}
        text={getExcerpt(body, firstMatch?.start ?? 0)}
        query={query}
        style={{ color: colors.onSurfaceVariant }}
      />
    </AvatarButton>
  );
}
