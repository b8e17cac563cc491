import { useImperativeHandle, useState, useSyncExternalStore, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
  type CameraOutput,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput, type TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';
import type { CameraService, PhotoViewProps, ScannerViewProps } from '../services/app-services';

// A new array would recreate the scanner on each render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function BackCamera({ output, isTorchOn }: { output: CameraOutput; isTorchOn: boolean }): ReactElement | null {
  const device = useCameraDevice('back');
  const isActive = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
  const [isRunning, setIsRunning] = useState(false);
  // The device is undefined while the device list loads.
  if (!device) return null;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[output]}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      // The library applies torchMode only when it changes, and a session that stops turns the torch off.
      torchMode={device.hasTorch && isRunning ? torchMode : undefined}
      // Android's default SurfaceView supports neither the frame's clipping nor a sheet's fade.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
    />
  );
}

function PhotoView({ ref, isTorchOn }: PhotoViewProps): ReactElement {
  // The defaults are HEIC on iOS, which the server does not read, and 12 megapixels, which take 48 MB to resize.
  const output = usePhotoOutput({ containerFormat: 'jpeg', targetResolution: CommonResolutions.FHD_4_3 });
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await output.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));
  return <BackCamera output={output} isTorchOn={isTorchOn} />;
}

function ScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactElement {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) onScan(barcode.rawValue);
    },
    // An error concerns one frame; scanning continues with the next.
    onError: () => undefined,
  });
  return <BackCamera output={output} isTorchOn={isTorchOn} />;
}

export const nativeCamera: CameraService = {
  usePermission() {
    const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
    if (hasPermission) return { status: 'granted', requestPermission };
    return { status: canRequestPermission ? 'undetermined' : 'denied', requestPermission };
  },
  PhotoView,
  ScannerView,
};
