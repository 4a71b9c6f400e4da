import { useState } from 'react';
import { AppProviders } from './src/components/app/AppProviders';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { LaunchGate } from './src/components/app/LaunchGate';
import { ThemedStatusBar } from './src/components/app/ThemedStatusBar';
import { useAppLifecycle } from './src/components/app/useAppLifecycle';
import { useStorageNotices } from './src/hooks/useStorageNotices';
import { AppNavigator } from './src/navigation/AppNavigator';
import { createStores } from './src/stores/createStores';

/** `services` is the result of createServices. */
export function App({ services }) {
  const [stores] = useState(() => createStores(services));

  return (
    <AppProviders services={services} stores={stores}>
      <ThemedStatusBar />
      <LaunchGate>
        <LoadedApp />
      </LaunchGate>
    </AppProviders>
  );
}

function LoadedApp() {
  useAppLifecycle();
  useStorageNotices();

  return (
    <ErrorBoundary>
      <AppNavigator />
    </ErrorBoundary>
  );
}
