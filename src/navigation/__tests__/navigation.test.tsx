import { act, screen } from '@testing-library/react-native';
import { createProfile, renderComponent } from 'dev/testing';
import { renderApp } from 'dev/testing/renderApp';
import { Text } from '@/components/Text';
import { parseDeepLink } from '../deepLinks';

describe('parseDeepLink', () => {
  it.each(['skyfolio://oauth/callback?code=1', 'skyfolio://unknown', 'https://example.org/guide'])(
    'returns null for %s',
    url => {
      expect(parseDeepLink(url)).toBeNull();
    }
  );
});

describe('a link at cold start', () => {
  it('opens a guide entry on a first launch without sign-in', async () => {
    await renderApp({ initialUrl: 'skyfolio://guide/lenticularis' });

    expect(await screen.findByRole('button', { name: 'Spot this' })).toBeOnTheScreen();
  });

  it('does not prompt again after the user chooses to browse as a guest', async () => {
    const { user } = await renderApp({ initialUrl: 'skyfolio://daily' });

    await user.press(await screen.findByRole('button', { name: 'Browse the guide first' }));

    expect(await screen.findByRole('heading', { name: 'Guide' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('E-mail address')).toBeNull();
  });

  it('leaves the tabs below the screen that it opens', async () => {
    const { user } = await renderApp({
      signedInAs: createProfile(),
      initialUrl: 'skyfolio://profile',
    });

    await user.press(await screen.findByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('heading', { name: 'Guide' })).toBeOnTheScreen();
  });
});

describe('a link while the app is open', () => {
  it('closes the sheet that would cover its screen', async () => {
    const { services, user } = await renderApp({
      signedInAs: createProfile(),
      initialUrl: 'skyfolio://profile',
    });
    await user.press(await screen.findByRole('button', { name: 'Sign out' }));

    await act(() => services.links.emitUrl('skyfolio://guide/lenticularis'));

    expect(await screen.findByRole('button', { name: 'Spot this' })).toBeOnTheScreen();
    expect(screen.queryByText('Sign out?')).toBeNull();
  });
});

describe('the error boundary', () => {
  it('restores the app with "Start again" after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    let isBroken = true;
    function UnstableScreen() {
      if (isBroken) {
        throw new Error('render failure');
      }
      return <Text>Restored</Text>;
    }
    const { user } = await renderComponent(<UnstableScreen />);
    isBroken = false;

    await user.press(await screen.findByRole('button', { name: 'Start again' }));

    expect(await screen.findByText('Restored')).toBeOnTheScreen();
  });
});
