import { useState } from 'react';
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
      <PermissionsCard
        device={sharer}
        names={[
          'receiveSms',
          'sendSms',
          'phoneState',
          'contacts',
          'notifications',
        ]}
      />
      <SystemSettingsCard device={sharer} />
      <NotificationsCard device={sharer} />
    </>
  );
}

function ReceiverTab({ sharer, receiver }) {
  return (
    <>
      <ConditionsCard device={receiver} />
      <CameraCard device={receiver} linkCode={sharer.state.linkCode} />
      <PermissionsCard device={receiver} names={['camera', 'notifications']} />
      <NotificationsCard device={receiver} />
    </>
  );
}

const TABS = {
  Texts: TextsTab,
  'SIM phone': SharerTab,
  'Linked device': ReceiverTab,
};
const TAB_OPTIONS = Object.keys(TABS).map(name => [name, name]);

export default function ControlPanel({ sharer, receiver }) {
  const [tabName, setTabName] = useState('Texts');
  const Tab = TABS[tabName];

  return (
    <aside className="panel" aria-label="Control panel">
      <SegmentedControl
        label="Controls"
        options={TAB_OPTIONS}
        value={tabName}
        onChange={setTabName}
      />
      <div className="cards">
        {sharer.state && receiver.state ? (
          <Tab sharer={sharer} receiver={receiver} />
        ) : (
          <p className="hint">Waiting for the devices to start…</p>
        )}
      </div>
    </aside>
  );
}
