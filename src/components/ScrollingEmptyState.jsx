import { ScrollView, StyleSheet } from 'react-native';
import EmptyState from './EmptyState';

/** An `EmptyState` that stays readable with large text or an open keyboard. */
export default function ScrollingEmptyState(emptyStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}>
      <EmptyState {...emptyStateProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
