import type { PropsWithChildren } from 'react';
import { LightStatusBar } from '@/components/LightStatusBar';
import { Screen } from '@/components/Screen';
import { darkTheme, ThemeContext } from '@/theme';

/** An edge-to-edge screen that is dark in both themes, as a camera is. */
export function DarkScreen({ children }: PropsWithChildren) {
  return (
    <ThemeContext value={darkTheme}>
      <LightStatusBar />
      <Screen isEdgeToEdge>{children}</Screen>
    </ThemeContext>
  );
}
