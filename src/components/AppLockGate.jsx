import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import AppLockContext from '../AppLockContext';
import useAppLock from '../hooks/useAppLock';
import LockScreen from '../screens/LockScreen';

/**
 * Covers `children`, with their dialogs, while the app is locked. They stay
 * mounted, so navigation and typed text survive.
 */
export default function AppLockGate({ children }) {
  const { isLocked, unlockApp } = useAppLock();
  return (
    <AppLockContext value={isLocked}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}>
        <Portal.Host>{children}</Portal.Host>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen onUnlock={unlockApp} />
        </View>
      )}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
