import '@expo/metro-runtime';
import { AppRoot } from '@plant-safety/mobile/src/app-root';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { DeviceFrame } from './src/device-frame';
import { previewServices } from './src/preview-services';
import { PushBanner } from './src/push-banner';

const MIN_FRAMED_WIDTH = 800;
const isFramed = window === window.top && window.innerWidth >= MIN_FRAMED_WIDTH;

/** A wide window shows the app in a phone-sized frame, beside the controls of the fakes. */
function Preview(): ReactElement {
  if (isFramed) return <DeviceFrame />;
  return (
    <>
      <AppRoot services={previewServices} />
      <PushBanner />
    </>
  );
}

registerRootComponent(Preview);
