import { useDeviceStore } from '../device/deviceStore';
import type { DeviceState } from '../device/types';

interface SettingSwitchProps<Key extends keyof DeviceState> {
  label: string;
  setting: Key;
  onValue: DeviceState[Key];
  offValue: DeviceState[Key];
}

function SettingSwitch<Key extends keyof DeviceState>(props: SettingSwitchProps<Key>) {
  const { label, setting, onValue, offValue } = props;
  const isOn = useDeviceStore(state => state[setting] === onValue);
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={() => useDeviceStore.setState({ [setting]: isOn ? offValue : onValue })}
      />
    </label>
  );
}

const DENIAL = { onValue: 'blocked', offValue: 'granted' } as const;

export function DeviceSection({ onRelaunch }: { onRelaunch(): void }) {
  return (
    <section>
      <h2>Phone</h2>
      <div className="switches">
        <SettingSwitch label="Airplane mode" setting="isAirplaneMode" onValue offValue={false} />
        <SettingSwitch label="Deny camera" setting="cameraPermission" {...DENIAL} />
        <SettingSwitch label="Dark mode" setting="colorScheme" onValue="dark" offValue="light" />
        <SettingSwitch label="Deny location" setting="locationPermission" {...DENIAL} />
        <SettingSwitch label="200% text" setting="fontScale" onValue={2} offValue={1} />
        <SettingSwitch label="Deny notifications" setting="notificationPermission" {...DENIAL} />
      </div>
      <div className="buttons">
        <button onClick={onRelaunch}>Relaunch the app</button>
      </div>
    </section>
  );
}
