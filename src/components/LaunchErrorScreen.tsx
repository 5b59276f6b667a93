import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import type { AppServices } from '@/services/types';
import { darkTheme, lightTheme, ThemeContext } from '@/theme';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface LaunchErrorScreenProps {
  services: Pick<AppServices, 'SafeAreaProvider' | 'splash'>;
  onRetry(): void;
}

/** Replaces the splash screen when the device's storage cannot be read. It needs no runtime. */
export function LaunchErrorScreen({ services, onRetry }: LaunchErrorScreenProps) {
  const { SafeAreaProvider, splash } = services;
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  useEffect(() => {
    splash.hide();
  }, [splash]);

  return (
    <SafeAreaProvider>
      <ThemeContext value={theme}>
        <Screen>
          <EmptyState
            isAlert
            icon={CloudLightning}
            title="Skyfolio couldn't start"
            message="It couldn't read what it keeps on this phone. If the phone is out of space, free some up."
            action={{ label: 'Try again', onPress: onRetry }}
          />
        </Screen>
      </ThemeContext>
    </SafeAreaProvider>
  );
}
