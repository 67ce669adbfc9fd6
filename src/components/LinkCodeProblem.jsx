import { useTranslation } from 'react-i18next';
import AppButton from './AppButton';
import EmptyState from './EmptyState';

const DEFAULT_APPEARANCE = {
  icon: 'alert-circle-outline',
  tone: 'error',
  actionKey: 'common.tryAgain',
};

const APPEARANCES_BY_REASON = {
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

/** Says why the sharer shows no code, with the one action that leads on. */
export default function LinkCodeProblem({ reason, onAction }) {
  const { t } = useTranslation();
  const { icon, tone, actionKey } =
    APPEARANCES_BY_REASON[reason] ?? DEFAULT_APPEARANCE;
  const translate = part =>
    t([
      `showCode.problems.${reason}.${part}`,
      `showCode.problems.unknown.${part}`,
    ]);
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={translate('title')}
      body={translate('body')}>
      <AppButton label={t(actionKey)} onPress={onAction} />
    </EmptyState>
  );
}
