import { StyleSheet, View } from 'react-native';
import IconTile from './IconTile';
import SecondaryText from './SecondaryText';
import Subheading from './Subheading';

/** A centred explanation that replaces a screen's content. `children` are its actions. */
export default function EmptyState({
  icon,
  tone,
  title,
  body,
  style,
  children,
}) {
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={104} style={styles.icon} />
      {title && (
        <Subheading variant="titleLarge" style={styles.text}>
          {title}
        </Subheading>
      )}
      {body && (
        <SecondaryText variant="bodyLarge" style={styles.text}>
          {body}
        </SecondaryText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 24,
  },
  icon: { marginBottom: 16 },
  text: { maxWidth: 360, textAlign: 'center' },
  actions: { maxWidth: '100%', alignItems: 'center', gap: 8, marginTop: 16 },
});
