import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import useTimeFormat from '../hooks/useTimeFormat';
import DirectionalText from './DirectionalText';

/** The first line of an Inbox row or a search result: a name and a time. */
export default function RowHeading({ title, timeMs, isUnread = false }) {
  const { colors } = useTheme();
  const { formatListTime } = useTimeFormat();
  const weightStyle = isUnread && styles.bold;
  return (
    <View style={styles.line}>
      <DirectionalText
        variant="bodyLarge"
        numberOfLines={1}
        text={title}
        style={[styles.title, weightStyle]}
      />
      <Text
        variant="bodySmall"
        maxFontSizeMultiplier={1.4}
        style={[
          { color: isUnread ? colors.primary : colors.onSurfaceVariant },
          weightStyle,
        ]}>
        {formatListTime(timeMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  bold: { fontWeight: '700' },
});
