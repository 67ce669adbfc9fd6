import { DAY_MS, HOUR_MS } from '../../src/utils/durations';
import Card from './Card';
import SelectRow from './SelectRow';
import SwitchRow from './SwitchRow';

const SKEW_OPTIONS = [
  [0, 'Correct'],
  [2 * HOUR_MS, '2 hours ahead'],
  [-2 * HOUR_MS, '2 hours behind'],
  [365 * DAY_MS, 'A year ahead'],
];

const BATTERY_OPTIONS = [100, 84, 40, 9].map(percent => [
  percent,
  `${percent}%`,
]);

export default function ConditionsCard({ device }) {
  const { isOnline, skewMs, battery } = device.state;
  const updateBattery = changes =>
    device.runCommand('setBattery', { ...battery, ...changes });

  return (
    <Card title="Conditions">
      <SwitchRow
        label="Network"
        isOn={isOnline}
        onChange={value => device.callFake('network', 'setOnline', value)}
      />
      <SelectRow
        label="Clock"
        options={SKEW_OPTIONS}
        value={skewMs}
        onChange={value => device.callFake('clock', 'setSkew', value)}
      />
      {battery && (
        <>
          <SelectRow
            label="Battery"
            options={BATTERY_OPTIONS}
            value={battery.percent}
            onChange={percent => updateBattery({ percent })}
          />
          <SwitchRow
            label="Charging"
            isOn={battery.isCharging}
            onChange={isCharging => updateBattery({ isCharging })}
          />
        </>
      )}
    </Card>
  );
}
