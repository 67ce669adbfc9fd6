import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

function subscribeToViewport(listener) {
  window.visualViewport.addEventListener('resize', listener);
  window.visualViewport.addEventListener('scroll', listener);
  return () => {
    window.visualViewport.removeEventListener('resize', listener);
    window.visualViewport.removeEventListener('scroll', listener);
  };
}

function getKeyboardOverlap() {
  const { height, offsetTop, scale } = window.visualViewport;
  return Math.max(
    0,
    Math.floor(window.innerHeight - height * scale - offsetTop),
  );
}

/** Fills its parent and shrinks its content above an on-screen keyboard. */
export default function KeyboardAvoider({ style, children }) {
  const paddingBottom = useSyncExternalStore(
    subscribeToViewport,
    getKeyboardOverlap,
  );
  return (
    <View style={[styles.container, style, { paddingBottom }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
