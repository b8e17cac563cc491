import { toInstant, toLocalDateTime } from '@plant-safety/domain/time/plant-time';
import { Fragment, useImperativeHandle } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { FakePushService } from '../features/push/fake-push-service';
import { FakeDevice } from './fake-device';

function PhotoView({ ref }) {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => 'file:///cache/photo.jpg' }));
  return <View />;
}

function ScannerView({ onScan }) {
  return <TextInput aria-label="Simulated code" onChangeText={onScan} />;
}

function DateTimePicker({ mode, value, timeZone, onConfirm }) {
  const confirmText = (text) => onConfirm(toInstant({ ...toLocalDateTime(value, timeZone), [mode]: text }, timeZone));
  return <TextInput aria-label="Simulated picker" onChangeText={confirmText} />;
}

function PdfView({ uri }) {
  return <View aria-label="Simulated PDF" testID={uri} />;
}

/** A `FakeDevice` with the services that render. */
export class FakePhone extends FakeDevice {
  cameraPermission = 'granted';
  timeZone = 'Asia/Shanghai';
  readonly push = new FakePushService();
  readonly openSystemSettings = jest.fn();

  createAppServices(defaultServerUrl) {
    return {
      ...this.createServices(),
      defaultServerUrl,
      deviceLanguage: 'en',
      deviceTimeZone: this.timeZone,
      openSystemSettings: this.openSystemSettings,
      camera: {
        usePermission: () => ({ status: this.cameraPermission, requestPermission: async () => undefined }),
        PhotoView,
        ScannerView,
      },
      push: this.push,
      keyboard: { Provider: Fragment, ScrollView, AvoidingView: View, StickyView: View },
      DateTimePicker,
      PdfView,
    };
  }
}
