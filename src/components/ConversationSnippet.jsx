import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { collapseWhitespace } from '../utils/textRanges';
import DirectionalText from './DirectionalText';

/** In order of priority: an unread text, a draft, a failure, the last message. */
function describeSnippet({ draft, lastMessage, unreadCount }, t) {
  if (draft !== '' && unreadCount === 0) {
    return { label: t('inbox.draftLabel'), labelColor: 'primary', text: draft };
  }
  if (lastMessage?.status === 'failed') {
    return { text: t('inbox.notSent'), textColor: 'error' };
  }
  if (lastMessage?.direction === 'out') {
    return { label: t('inbox.ownLabel'), text: lastMessage.snippet };
  }
  return {
    text: lastMessage?.snippet.trim() || t('message.emptyBody'),
    textColor: unreadCount > 0 ? 'onSurface' : undefined,
  };
}

/** The second line of an Inbox row. */
export default function ConversationSnippet({ conversation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const {
    label,
    text,
    labelColor = 'onSurfaceVariant',
    textColor = 'onSurfaceVariant',
  } = describeSnippet(conversation, t);
  return (
    <View style={styles.line}>
      {label && (
        <Text variant="bodyMedium" style={{ color: colors[labelColor] }}>
          {label}
        </Text>
      )}
      <DirectionalText
        variant="bodyMedium"
        numberOfLines={1}
        text={collapseWhitespace(text)}
        style={[styles.text, { color: colors[textColor] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', gap: 4 },
  text: { flexShrink: 1 },
});
