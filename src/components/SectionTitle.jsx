import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

export default function SectionTitle({ style, children }) {
  const { colors } = useTheme();
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="titleSmall"
      style={[styles.title, { color: colors.primary }, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 8, paddingHorizontal: 4 },
});
