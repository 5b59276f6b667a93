import { render, screen, userEvent } from '@testing-library/react-native';
import { createFakeServices, createProfile, server } from 'dev/testing';
import { renderApp } from 'dev/testing/renderApp';
import { Appearance } from 'react-native';
import { App } from '@/App';
import { writeEntry } from '@/services/storage/entries';

function findSelectedTab(name: RegExp) {
  return screen.findByRole('tab', { name, selected: true });
}

describe('App', () => {
  it('shows Sign-in at the first launch', async () => {
    await renderApp();

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('opens on the guide after a relaunch with the server unreachable', async () => {
    const { services } = await renderApp({ signedInAs: createProfile() });
    server.setFault('*', { type: 'refuse' });

    await renderApp({ services });

    expect(await findSelectedTab(/Guide/)).toBeOnTheScreen();
  });

  it('shows the offline banner while the server is unreachable', async () => {
    server.setFault('*', { type: 'refuse' });

    await renderApp({ signedInAs: 'guest' });

    expect(await screen.findByText(/Skyfolio is out of reach/)).toBeOnTheScreen();
  });

  it('loads the failed screen on Reconnect once the server is reachable', async () => {
    server.setFault('*', { type: 'refuse' });
    const { user } = await renderApp({
      signedInAs: createProfile(),
      initialUrl: 'skyfolio://community',
    });
    await screen.findByText('No connection');
    server.clearFaults();

    await user.press(screen.getByRole('button', { name: 'Reconnect' }));

    expect(await screen.findByText('Nothing to judge right now')).toBeOnTheScreen();
    expect(screen.queryByText(/Skyfolio is out of reach/)).toBeNull();
  });

  it('offers a retry in place of the splash screen when storage cannot be read', async () => {
    const services = createFakeServices();
    const getItem = jest.spyOn(services.keyValueStorage, 'getItem');
    getItem.mockRejectedValue(new Error('disk I/O error'));
    await render(<App services={services} />);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    expect(services.splash.hide).toHaveBeenCalled();

    getItem.mockRestore();
    await userEvent.press(retryButton);

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('opens on the bundled guide when the stored one is damaged', async () => {
    const services = createFakeServices();
    await services.keyValueStorage.setItem('guide', '{"version":');

    await renderApp({ services, signedInAs: 'guest' });

    expect(await findSelectedTab(/Guide/)).toBeOnTheScreen();
  });

  it('applies the appearance setting to native controls', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    const services = createFakeServices();
    await writeEntry(services.keyValueStorage, 'settings', { appearance: 'dark' });

    await renderApp({ services });

    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('opens the screen of the link that launched it', async () => {
    await renderApp({ signedInAs: createProfile(), initialUrl: 'skyfolio://collection' });

    expect(await findSelectedTab(/Collection/)).toBeOnTheScreen();
  });

  it('returns to Sign-in when the server answers 401', async () => {
    server.setFault('GET /me', { type: 'fail', status: 401 });

    await renderApp({ signedInAs: createProfile() });

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });
});
