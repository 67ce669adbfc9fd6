import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useIsWide from '../hooks/useIsWide';
import useOpenRequest from '../hooks/useOpenRequest';
import InboxPane from './InboxPane';

/**
 * The navigator's `layout`. On a wide window it keeps the Inbox mounted beside
 * the stack, so that opening a conversation keeps the list's scroll position.
 * A phone uses it in every stage, also in those without an Inbox route.
 */
export default function InboxLayout({ state, children }) {
  const { colors } = useTheme();
  const isWide = useIsWide();
  const hasInbox = state.routeNames.includes('Inbox');
  const selectedKey = state.routes[state.index].params?.conversationKey;
  useOpenRequest(hasInbox);

  return (
    <View style={styles.panes}>
      {isWide && hasInbox && (
        <View
          style={[styles.inboxPane, { borderColor: colors.outlineVariant }]}>
          <InboxPane selectedKey={selectedKey} />
        </View>
      )}
      <View style={styles.stackPane}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  inboxPane: { width: 390, borderEndWidth: StyleSheet.hairlineWidth },
  stackPane: { flex: 1 },
});
