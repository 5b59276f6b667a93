import { cleanup, render, userEvent, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { prepareServices, type LaunchOptions } from './session';

interface RenderAppOptions extends LaunchOptions {
  /** The deep link that launches the app, such as `skyfolio://collection`. */
  initialUrl?: string;
}

/** Launches the whole app, in place of any earlier launch, and waits for its first screen. */
export async function renderApp({ initialUrl, ...options }: RenderAppOptions = {}) {
  await cleanup();
  const services = await prepareServices(options);
  services.links.initialUrl = initialUrl ?? null;
  services.splash.hide.mockClear();

  await render(<App services={services} />);
  await waitFor(() => expect(services.splash.hide).toHaveBeenCalled());
  return { services, user: userEvent.setup() };
}
