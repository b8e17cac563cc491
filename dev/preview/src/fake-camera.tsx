import type { CameraService, PhotoViewProps, ScannerViewProps } from '@plant-safety/mobile/src/services/app-services';
import { useImperativeHandle, useRef, type CSSProperties, type ReactElement } from 'react';
import { useDeviceSettings } from './device-settings';
import { drawSamplePhoto } from './sample-photos';

const SCENE_URI = `data:image/svg+xml,${encodeURIComponent(drawSamplePhoto({ subject: 'pump', isDefective: true }))}`;

const inputStyle: CSSProperties = {
  position: 'absolute',
  inset: 'auto 12px 12px',
  minWidth: 0,
  padding: 14,
  border: 0,
  borderRadius: 12,
  font: '14px monospace',
};

function getSceneStyle(brightness: number): CSSProperties {
  return {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
    filter: `brightness(${brightness})`,
  };
}

function PhotoView({ ref, isTorchOn }: PhotoViewProps): ReactElement {
  const imageRef = useRef<HTMLImageElement>(null);
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const image = imageRef.current;
      if (!image) throw new Error('PhotoView is not mounted');
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), {
        width: image.naturalWidth,
        height: image.naturalHeight,
      });
      canvas.getContext('2d')?.drawImage(image, 0, 0);
      return canvas.toDataURL('image/jpeg', 0.7);
    },
  }));
  return <img ref={imageRef} alt="" src={SCENE_URI} style={getSceneStyle(isTorchOn ? 1.2 : 0.9)} />;
}

function ScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactElement {
  return (
    <form action={(formData) => onScan(String(formData.get('code')))}>
      <img alt="" src={SCENE_URI} style={getSceneStyle(isTorchOn ? 0.7 : 0.35)} />
      <input name="code" aria-label="Simulated code" placeholder="Preview: type a code, Enter" style={inputStyle} />
    </form>
  );
}

export const fakeCamera: CameraService = {
  usePermission() {
    const isDenied = useDeviceSettings((settings) => settings.isCameraDenied);
    return { status: isDenied ? 'denied' : 'granted', requestPermission: async () => !isDenied };
  },
  PhotoView,
  ScannerView,
};
