import type { DeviceSettings, PanelProps } from '../device/types';

interface SettingSelectProps<Key extends keyof DeviceSettings> extends PanelProps {
  label: string;
  setting: Key;
  options: Record<string, DeviceSettings[Key]>;
}

function SettingSelect<Key extends keyof DeviceSettings>(props: SettingSelectProps<Key>) {
  const { label, setting, options, state, controls } = props;
  const names = Object.keys(options);
  return (
    <label>
      {label}
      <select
        value={names.find((name) => options[name] === state[setting])}
        onChange={(event) => controls.updateSettings({ [setting]: options[event.target.value] })}
      >
        {names.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

export function SettingsPanel(props: PanelProps) {
  return (
    <section>
      <h2>Phone</h2>
      <SettingSelect
        {...props}
        label="Network"
        setting="network"
        options={{ Online: 'online', 'Airplane mode': 'offline', 'No internet': 'unresponsive' }}
      />
      <SettingSelect
        {...props}
        label="NFC"
        setting="nfc"
        options={{ On: 'available', Off: 'disabled', Unsupported: 'unsupported' }}
      />
      <SettingSelect
        {...props}
        label="Notifications"
        setting="notificationPermission"
        options={{ 'Not asked yet': 'undetermined', Allowed: 'granted', Denied: 'denied' }}
      />
      <SettingSelect
        {...props}
        label="Camera"
        setting="deniedPhotoSource"
        options={{ Allowed: null, Denied: 'camera' }}
      />
      <SettingSelect
        {...props}
        label="Find My"
        setting="hasFindMy"
        options={{ Installed: true, Absent: false }}
      />
      <SettingSelect
        {...props}
        label="Map tiles"
        setting="hasMapTiles"
        options={{ Load: true, Fail: false }}
      />
    </section>
  );
}
