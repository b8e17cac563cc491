import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { createNativeServices } from './src/adapters/native-services';
import { AppRoot } from './src/app-root';

const services = createNativeServices();

function PhoneApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(PhoneApp);
