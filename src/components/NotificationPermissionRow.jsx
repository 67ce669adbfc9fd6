import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useAction from '../hooks/useAction';
import useNotifier from '../hooks/useNotifier';
import useNotifierState from '../hooks/useNotifierState';
import useOpenSettings from '../hooks/useOpenSettings';
import useServices from '../hooks/useServices';
import AppButton from './AppButton';
import AppIcon from './AppIcon';
import ListRow from './ListRow';

function getDisplayState(permissionStatus, platform) {
  if (permissionStatus === 'granted' || permissionStatus === 'unavailable') {
    return permissionStatus;
  }
  if (permissionStatus === 'blocked') {
    return platform === 'web' ? 'blockedInBrowser' : 'blocked';
  }
  return 'off';
}

/** The receiver's notification permission, with a button to grant it. */
export default function NotificationPermissionRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { device } = useServices();
  const notifier = useNotifier();
  const runAction = useAction();
  const openSettings = useOpenSettings();
  const permissionStatus = useNotifierState(state => state.permissionStatus);
  const displayState = getDisplayState(permissionStatus, device.platform);
  const isGranted = displayState === 'granted';
  return (
    <>
      <ListRow
        leading={
          <AppIcon
            name={isGranted ? 'bell-outline' : 'bell-off-outline'}
            color={isGranted ? undefined : colors.error}
          />
        }
        title={t(`settings.notifications.${displayState}.title`)}
        description={t(`settings.notifications.${displayState}.description`)}
      />
      <View style={styles.actions}>
        {displayState === 'off' && (
          <AppButton
            mode="tonal"
            label={t('settings.notifications.turnOn')}
            onPress={() => runAction(() => notifier.requestPermission())}
            style={styles.action}
          />
        )}
        {displayState === 'blocked' && (
          <AppButton
            mode="tonal"
            label={t('common.openSettings')}
            onPress={() => openSettings('notifications')}
            style={styles.action}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The button lines up with the row's text.
  actions: { alignItems: 'flex-start', paddingStart: 54, paddingEnd: 16 },
  action: { marginBottom: 8 },
});
