// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { AppProviders } from './app-providers';
import type { AppServices } from './services/app-services';

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
