import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Subheading from './Subheading';

export default function SectionTitle({ style, children }) {
  const { colors } = useTheme();
  return (
    <Subheading
      variant="titleSmall"
      style={[styles.title, { color: colors.primary }, style]}>
      {children}
    </Subheading>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 8, paddingHorizontal: 4 },
});
