import Card from './Card';

function Notification({ notification, actionLabel, onAction }) {
  return (
    <li className="row">
      <div>
        <strong dir="auto">{notification.title}</strong>
        <p dir="auto">{notification.body}</p>
      </div>
      {actionLabel && (
        <button className="plain" onClick={onAction}>
          {actionLabel}
        </button>
      )}
    </li>
  );
}

export default function NotificationsCard({ device }) {
  const { notifications, serviceNotification } = device.state;
  return (
    <Card title="Lock screen">
      {notifications.length === 0 && !serviceNotification && (
        <p className="hint">No notifications.</p>
      )}
      <ul>
        {serviceNotification && (
          <Notification
            notification={serviceNotification}
            actionLabel={serviceNotification.actionLabel}
            onAction={() =>
              device.callFake(
                'sms',
                'setPausedFromNotification',
                serviceNotification.action === 'pause',
              )
            }
          />
        )}
        {notifications.map(notification => (
          <Notification
            key={notification.tag}
            notification={notification}
            actionLabel="Open"
            onAction={() =>
              device.callFake(
                'notifications',
                'respondToNotification',
                notification,
              )
            }
          />
        ))}
      </ul>
    </Card>
  );
}
