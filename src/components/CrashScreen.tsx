import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** The error boundary's fallback. Resetting it starts the navigator again at its first screen. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <EmptyState
        isAlert
        icon={CloudLightning}
        title="Something went wrong"
        message="Skyfolio hit a problem. Your saved spottings are safe."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
