import { useState } from 'react';
import { SHARER_PERMISSION_NAMES } from '../fakes/fakePermissions';
import CameraCard from './CameraCard';
import ConditionsCard from './ConditionsCard';
import IncomingSmsCard from './IncomingSmsCard';
import NotificationsCard from './NotificationsCard';
import PermissionsCard from './PermissionsCard';
import RadioCard from './RadioCard';
import SegmentedControl from './SegmentedControl';
import SimsCard from './SimsCard';
import SystemSettingsCard from './SystemSettingsCard';

function TextsTab({ sharer }) {
  return (
    <>
      <IncomingSmsCard device={sharer} />
      <RadioCard device={sharer} />
    </>
  );
}

function SharerTab({ sharer }) {
  return (
    <>
      <ConditionsCard device={sharer} />
      <SimsCard device={sharer} />
      <PermissionsCard device={sharer} names={SHARER_PERMISSION_NAMES} />
      <SystemSettingsCard device={sharer} />
      <NotificationsCard device={sharer} />
    </>
  );
}

function ReceiverTab({ sharer, receiver }) {
  return (
    <>
      <ConditionsCard device={receiver} />
      <CameraCard device={receiver} linkCode={sharer.state?.linkCode} />
      <PermissionsCard device={receiver} names={['camera', 'notifications']} />
      <NotificationsCard device={receiver} />
    </>
  );
}

/** A tab's content appears once the device of its `role` has started. */
const TABS = [
  { name: 'Texts', role: 'sharer', Content: TextsTab },
  { name: 'SIM phone', role: 'sharer', Content: SharerTab },
  { name: 'Linked device', role: 'receiver', Content: ReceiverTab },
];
const TAB_OPTIONS = TABS.map(({ name }) => [name, name]);

/** Every tab stays mounted, so that its form fields keep their values. */
export default function ControlPanel({ sharer, receiver }) {
  const [tabName, setTabName] = useState('Texts');
  const devices = { sharer, receiver };

  return (
    <aside className="panel" aria-label="Control panel">
      <SegmentedControl
        label="Controls"
        options={TAB_OPTIONS}
        value={tabName}
        onChange={setTabName}
      />
      {TABS.map(({ name, role, Content }) => (
        <div key={name} className="cards" hidden={name !== tabName}>
          {devices[role].state ? (
            <Content {...devices} />
          ) : (
            <p className="hint">Waiting for the device to start…</p>
          )}
        </div>
      ))}
    </aside>
  );
}
