import { useIsFocused } from 'expo-router';
import Scan from 'lucide-react-native/icons/scan';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { useTheme } from '../theme';
import { CameraFrame } from './camera-frame';

/** The time that a code must be out of view before it counts as a new scan. */
const RESCAN_DELAY_MS = 2000;

/** Fills its parent. `onScan` fires once for a code, however long it stays in view. */
export function CodeScanner({ onScan }: { onScan(text: string): void }): ReactElement {
  const { camera, clock } = useServices();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const lastFrameRef = useRef({ text: '', timeMs: 0 });

  function handleFrame(text: string): void {
    const lastFrame = lastFrameRef.current;
    const timeMs = Date.parse(clock.getTime());
    lastFrameRef.current = { text, timeMs };
    if (text !== lastFrame.text || timeMs - lastFrame.timeMs > RESCAN_DELAY_MS) onScan(text.trim());
  }

  return (
    <CameraFrame
      renderView={(isTorchOn) => (
        <>
          {isFocused && <camera.ScannerView isTorchOn={isTorchOn} onScan={handleFrame} />}
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.viewfinder]}>
            <Scan size={240} strokeWidth={0.45} color={colors.heroAccent} />
          </View>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  viewfinder: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
