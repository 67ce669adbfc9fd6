import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useAction from '../hooks/useAction';
import useIsVisible from '../hooks/useIsVisible';
import useOpenSettings from '../hooks/useOpenSettings';
import useServices from '../hooks/useServices';
import { ISSUE_FIXES } from '../utils/issueFixes';
import AppIcon from './AppIcon';
import ListRow from './ListRow';

const { icon, settingsPage } = ISSUE_FIXES.battery_optimized;

/** Offers an Android receiver the exemption that lets its service restart in the background. */
export default function BatterySavingRow() {
  const { t } = useTranslation();
  const { sms } = useServices();
  const runAction = useAction();
  const openSettings = useOpenSettings();
  const isVisible = useIsVisible();
  const [systemStatus, setSystemStatus] = useState(null);

  useEffect(() => {
    if (isVisible) {
      runAction(() => sms.getSystemStatus().then(setSystemStatus));
    }
  }, [isVisible, runAction, sms]);

  if (!systemStatus?.isBatteryOptimized) {
    return null;
  }
  return (
    <ListRow
      icon={icon}
      title={t('simPhone.issues.battery_optimized.title')}
      description={t('simPhone.issues.battery_optimized.hint')}
      trailing={<AppIcon name="open-in-new" />}
      onPress={() => openSettings(settingsPage)}
    />
  );
}
