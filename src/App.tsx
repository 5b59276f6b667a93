import { useEffect, useState } from 'react';
import { AppProviders } from '@/AppProviders';
import { LaunchErrorScreen } from '@/components/LaunchErrorScreen';
import { RootNavigator } from '@/navigation/RootNavigator';
import { loadAppRuntime, type AppRuntime } from '@/services/runtime';
import type { AppServices } from '@/services/types';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps) {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  useEffect(() => {
    if (!hasLoadFailed) {
      loadAppRuntime(services).then(setRuntime, () => setHasLoadFailed(true));
    }
  }, [hasLoadFailed, services]);

  if (hasLoadFailed) {
    return <LaunchErrorScreen services={services} onRetry={() => setHasLoadFailed(false)} />;
  }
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
