import { useEffect, useState } from 'react';
import { AppProviders } from '@/AppProviders';
import { RootNavigator } from '@/navigation/RootNavigator';
import { loadAppRuntime, type AppRuntime } from '@/services/runtime';
import type { AppServices } from '@/services/types';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps) {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  useEffect(() => {
    loadAppRuntime(services).then(setRuntime);
  }, [services]);

  // The native splash screen stays up until the navigator is ready.
  if (!runtime) {
    return null;
  }
  return (
    <AppProviders runtime={runtime}>
      <RootNavigator />
    </AppProviders>
  );
}
