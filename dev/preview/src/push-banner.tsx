import { useEffect, type CSSProperties, type ReactElement } from 'react';
import { hideBanner, tapBanner, useBanner } from './fake-push';

const VISIBLE_DURATION_MS = 30_000;

const bannerStyle: CSSProperties = {
  position: 'fixed',
  // Above react-native-web's modals.
  zIndex: 10_000,
  top: 4,
  left: 8,
  right: 8,
  display: 'flex',
  borderRadius: 20,
  background: '#26343A',
  boxShadow: '0 8px 24px #00000059',
};
const buttonStyle: CSSProperties = {
  padding: '12px 16px',
  border: 0,
  background: 'none',
  color: '#FFFFFF',
  font: '14px/1.35 Roboto, system-ui, sans-serif',
  textAlign: 'left',
  overflowWrap: 'anywhere',
  cursor: 'pointer',
};

/** Simulates the system's notification banner. */
export function PushBanner(): ReactElement | null {
  const { notification } = useBanner();

  useEffect(() => {
    if (!notification) return undefined;
    const timer = setTimeout(hideBanner, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <aside style={bannerStyle}>
      <button style={{ ...buttonStyle, flex: 1, display: 'grid', gap: 2 }} onClick={() => tapBanner(notification)}>
        <small style={{ color: '#BFE0E1' }}>Simulated push</small>
        <strong>{notification.title}</strong>
        <span>{notification.body}</span>
      </button>
      <button aria-label="Dismiss simulated push" style={{ ...buttonStyle, fontSize: 22 }} onClick={hideBanner}>
        ×
      </button>
    </aside>
  );
}
