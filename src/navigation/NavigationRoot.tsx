import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CrashScreen } from '@/components/CrashScreen';
import { useServices } from '@/hooks/useRuntime';
import { useTheme } from '@/theme';
import type { RootStackParamList } from './types';
import { useDeepLinks } from './useDeepLinks';

export function NavigationRoot({ children }: PropsWithChildren) {
  const { splash } = useServices();
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(navigationRef, isReady);

  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  function revealApp(isNavigatorMounted: boolean): void {
    setIsReady(isNavigatorMounted);
    splash.hide();
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={() => revealApp(false)}>
      <NavigationContainer ref={navigationRef} theme={theme} onReady={() => revealApp(true)}>
        {children}
      </NavigationContainer>
    </ErrorBoundary>
  );
}
