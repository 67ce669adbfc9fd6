import { useTranslation } from 'react-i18next';
import AppButton from './AppButton';
import EmptyState from './EmptyState';

const DEFAULT_APPEARANCE = {
  icon: 'alert-circle-outline',
  tone: 'error',
  actionKey: 'common.tryAgain',
};

const APPEARANCE_BY_REASON = {
  locked: {
    icon: 'lock-outline',
    tone: 'primary',
    actionKey: 'appLock.unlock',
  },
  code_expired: {
    icon: 'timer-off-outline',
    tone: 'primary',
    actionKey: 'showCode.refresh',
  },
  expired: {
    icon: 'timer-off-outline',
    tone: 'warning',
    actionKey: 'showCode.newCode',
  },
  cancelled: {
    icon: 'link-variant-off',
    tone: 'warning',
    actionKey: 'showCode.newCode',
  },
  mismatch: {
    icon: 'shield-alert-outline',
    tone: 'error',
    actionKey: 'showCode.newCode',
  },
  no_network: {
    icon: 'wifi-off',
    tone: 'warning',
    actionKey: 'common.tryAgain',
  },
  link_limit: {
    icon: 'devices',
    tone: 'warning',
    actionKey: 'showCode.showDevices',
  },
};

/** Replaces the link code with the explanation of `reason` and one button. */
export default function LinkCodeProblem({ reason, onAction }) {
  const { t } = useTranslation();
  const { icon, tone, actionKey } =
    APPEARANCE_BY_REASON[reason] ?? DEFAULT_APPEARANCE;
  const translateField = field =>
    t([
      `showCode.problems.${reason}.${field}`,
      `showCode.problems.unknown.${field}`,
    ]);
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={translateField('title')}
      body={translateField('body')}>
      <AppButton label={t(actionKey)} onPress={onAction} />
    </EmptyState>
  );
}
