import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, userEvent, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { AppProviders } from '@/AppProviders';
import { createRuntime, type LaunchOptions } from './session';

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen inside the app's providers. */
export async function renderComponent(element: ReactElement, options: LaunchOptions = {}) {
  const runtime = await createRuntime(options);

  function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders runtime={runtime}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">{() => children}</Stack.Screen>
        </Stack.Navigator>
      </AppProviders>
    );
  }

  await render(element, { wrapper: Wrapper });
  await waitFor(() => expect(runtime.services.splash.hide).toHaveBeenCalled());
  return { runtime, services: runtime.services, user: userEvent.setup() };
}
