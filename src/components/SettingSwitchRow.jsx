import useAction from '../hooks/useAction';
import useRuntime from '../hooks/useRuntime';
import useRuntimeState from '../hooks/useRuntimeState';
import SwitchRow from './SwitchRow';

/**
 * A `SwitchRow` bound to the boolean `settings[settingName]`.
 *
 * @param {object} props
 * @param {() => Promise<boolean>} [props.checkPrecondition] Must resolve to true before the setting turns on.
 */
export default function SettingSwitchRow({
  settingName,
  checkPrecondition,
  ...rowProps
}) {
  const runtime = useRuntime();
  const runAction = useAction();
  const isOn = useRuntimeState(state => state.settings[settingName]);

  async function updateSetting(isEnabled) {
    if (isEnabled && checkPrecondition && !(await checkPrecondition())) {
      return;
    }
    await runtime.updateSettings({ [settingName]: isEnabled });
  }

  return (
    <SwitchRow
      {...rowProps}
      isOn={isOn}
      onChange={isEnabled => runAction(() => updateSetting(isEnabled))}
    />
  );
}
