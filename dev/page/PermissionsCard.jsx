import Card from './Card';
import SelectRow from './SelectRow';

const PERMISSION_LABELS = {
  receiveSms: 'Receive SMS',
  sendSms: 'Send SMS',
  phoneState: 'Phone',
  contacts: 'Contacts',
  notifications: 'Notifications',
  camera: 'Camera',
};

const STATUS_OPTIONS = [
  ['granted', 'Granted'],
  ['undetermined', 'Not asked yet'],
  ['denied', 'Denied once'],
  ['blocked', 'Don’t ask again'],
  ['restricted', 'Restricted setting'],
];

export default function PermissionsCard({ device, names }) {
  return (
    <Card title="Permissions">
      {names.map(name => (
        <SelectRow
          key={name}
          label={PERMISSION_LABELS[name]}
          options={STATUS_OPTIONS}
          value={device.state.permissions[name]}
          onChange={status => device.runCommand('setPermission', name, status)}
        />
      ))}
    </Card>
  );
}
