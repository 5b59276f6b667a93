import { useDeviceStore } from '../device/deviceStore';
import type { DeviceControls } from '../device/types';

export function NotificationSection({ getDevice }: { getDevice(): DeviceControls }) {
  const { notifications, reminders } = useDeviceStore();
  const items = [...notifications.toReversed(), ...reminders];
  return (
    <section>
      <h2>Notifications and reminders</h2>
      {items.length === 0 && <p>Those that the app raises appear here, and can be tapped.</p>}
      {items.map(({ id, title, body }) => (
        <button key={id} className="notification" onClick={() => getDevice().tapNotification(id)}>
          {title}
          <small>{body}</small>
        </button>
      ))}
    </section>
  );
}
