import { useTranslation } from 'react-i18next';
import useAction from '../hooks/useAction';
import useGrantPermission from '../hooks/useGrantPermission';
import useServices from '../hooks/useServices';
import useSharer from '../hooks/useSharer';
import useSharerState from '../hooks/useSharerState';
import { isolateLeftToRight, isolateText } from '../i18n/bidi';
import { formatAddress } from '../utils/address';
import { ISSUE_FIXES } from '../utils/issueFixes';
import { getRegionCode } from '../utils/sims';
import NoticeBanner from './NoticeBanner';

function getRecipient({ displayName, address }, regionCode) {
  return displayName
    ? isolateText(displayName)
    : isolateLeftToRight(formatAddress(address, regionCode));
}

/** A banner for the last failed reply, and one for each `PhoneIssue`. */
export default function SharerNotices() {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const sharer = useSharer();
  const runAction = useAction();
  const grantPermission = useGrantPermission();
  const issues = useSharerState(state => state.issues);
  const failedReply = useSharerState(state => state.failedReply);
  const regionCode = useSharerState(state => getRegionCode(state.sims, null));

  async function fixIssue(issue) {
    const { permissionName, settingsPage } = ISSUE_FIXES[issue];
    if (permissionName) {
      await grantPermission(permissionName, settingsPage);
    } else {
      await systemSettings.openPage(settingsPage);
    }
    await sharer.refreshPhoneStatus();
  }

  return (
    <>
      {failedReply && (
        <NoticeBanner
          icon="alert-circle-outline"
          tone="error"
          title={t('linkedDevices.failedReply', {
            recipient: getRecipient(failedReply, regionCode),
          })}
          text={t(`failure.${failedReply.failureReason}.title`)}
          onDismiss={() => sharer.dismissFailedReply()}
        />
      )}
      {issues.map(issue => (
        <NoticeBanner
          key={issue}
          icon={ISSUE_FIXES[issue].icon}
          tone={ISSUE_FIXES[issue].tone}
          text={t(`sharerIssues.${issue}`)}
          actionLabel={t('sharerIssues.fix')}
          onAction={() => runAction(() => fixIssue(issue))}
        />
      ))}
    </>
  );
}
