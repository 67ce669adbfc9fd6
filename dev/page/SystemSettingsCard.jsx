import Card from './Card';
import SwitchRow from './SwitchRow';

const SETTING_LABELS = {
  isAutomaticTimeEnabled: 'Automatic date and time',
  isBatteryOptimized: 'Battery optimisation',
  isHibernationEnabled: 'Pause app if unused',
};

export default function SystemSettingsCard({ device }) {
  return (
    <Card title="Android settings">
      {Object.entries(SETTING_LABELS).map(([name, label]) => (
        <SwitchRow
          key={name}
          label={label}
          isOn={device.state.sms.systemStatus[name]}
          onChange={value =>
            device.runCommand('setSystemStatus', { [name]: value })
          }
        />
      ))}
      <p className="hint">
        On a real phone, the app opens these settings. Here, change them on this
        panel.
      </p>
    </Card>
  );
}
