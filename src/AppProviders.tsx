import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { SheetProvider } from '@/components/SheetProvider';
import { ToastHost } from '@/components/ToastHost';
import { RuntimeContext } from '@/hooks/useRuntime';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import type { AppRuntime } from '@/services/runtime';
import { darkTheme, lightTheme, ThemeContext } from '@/theme';

interface AppProvidersProps extends PropsWithChildren {
  runtime: AppRuntime;
}

export function AppProviders({ runtime, children }: AppProvidersProps) {
  const { SafeAreaProvider } = runtime.services;
  const systemScheme = useColorScheme();
  const appearance = useStore(runtime.settingsStore, state => state.settings.appearance);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  useEffect(() => {
    // Native pickers, keyboards and system bars follow this override, not ThemeContext.
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <QueryClientProvider client={runtime.queryClient}>
            <ThemeContext value={isDark ? darkTheme : lightTheme}>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <NavigationRoot>
                <SheetProvider>{children}</SheetProvider>
              </NavigationRoot>
              <ToastHost />
            </ThemeContext>
          </QueryClientProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
