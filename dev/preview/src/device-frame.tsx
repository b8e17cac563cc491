import type { CSSProperties, ReactElement } from 'react';
import { useDeviceSettings, type DeviceSettings } from './device-settings';
import { useTabLock } from './use-tab-lock';

const SWITCHES: [keyof DeviceSettings, string][] = [
  ['isAirplaneMode', 'Airplane mode'],
  ['isCameraDenied', 'Deny the camera'],
  ['areNotificationsDenied', 'Deny notifications'],
];

const pageStyle: CSSProperties = {
  display: 'flex',
  flex: 1,
  gap: 48,
  alignItems: 'center',
  justifyContent: 'center',
  background: '#CFD6DA',
  color: '#0F1B20',
  font: '16px/1.5 system-ui, sans-serif',
};
const frameStyle: CSSProperties = {
  width: 390,
  height: 'min(844px, 92vh)',
  border: '10px solid #0F1B20',
  borderRadius: 36,
};

export function DeviceFrame(): ReactElement {
  const settings = useDeviceSettings();
  const tabLockState = useTabLock();
  if (tabLockState === 'blocked') {
    return (
      <main style={pageStyle}>
        <p>The preview is open in another tab. Close that tab, or use a private window for a second phone.</p>
      </main>
    );
  }
  return (
    <main style={pageStyle}>
      {tabLockState === 'acquired' && <iframe title="Plant Safety" src={window.location.href} style={frameStyle} />}
      <section style={{ width: 300 }}>
        <h1>Phone preview</h1>
        <p>
          The camera, pickers and pushes are simulated. The demo plant and its people are fictional; the terminal lists
          their accounts. To scan equipment, type its tag, such as P-201A. For a second phone, open a private window.
        </p>
        {SWITCHES.map(([name, label]) => (
          <label key={name} style={{ display: 'block', padding: '6px 0' }}>
            <input
              type="checkbox"
              checked={settings[name]}
              onChange={({ target }) => useDeviceSettings.setState({ [name]: target.checked })}
            />{' '}
            {label}
          </label>
        ))}
      </section>
    </main>
  );
}
