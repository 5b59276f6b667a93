import { act, screen } from '@testing-library/react-native';
import { createConfirmedSpotting, createProfile, createReferencePhoto } from 'dev/testing';
import { renderApp } from 'dev/testing/renderApp';

function renderDetail(typeId: string) {
  return renderApp({ signedInAs: 'guest', initialUrl: `skyfolio://guide/${typeId}` });
}

describe('GuideDetailScreen', () => {
  it('shows the illustration while the type has no reference photo', async () => {
    await renderDetail('lenticularis');

    expect(await screen.findByText('Illustration')).toBeOnTheScreen();
  });

  it('puts a credited reference photo before the illustration', async () => {
    createReferencePhoto('lenticularis', { contributorName: 'Aroha', country: 'NZ' });

    await renderDetail('lenticularis');

    expect(await screen.findByText('Aroha, New Zealand')).toBeOnTheScreen();
    expect(screen.getByLabelText('Enlarge picture: Illustration 2 / 2')).toBeOnTheScreen();
  });

  it('puts the illustration first while offline', async () => {
    createReferencePhoto('lenticularis', { contributorName: 'Aroha', country: 'NZ' });
    const { services } = await renderDetail('lenticularis');
    await screen.findByText('Aroha, New Zealand');

    await act(() => services.networkMonitor.setIsOnline(false));

    expect(screen.getByLabelText('Enlarge picture: Illustration 1 / 2')).toBeOnTheScreen();
  });

  it('opens a picture full screen', async () => {
    const { user } = await renderDetail('lenticularis');

    await user.press(await screen.findByRole('button', { name: /^Enlarge picture/ }));

    expect(screen.getByText('Lenticularis · Illustration')).toBeOnTheScreen();
  });

  it.each([
    ['cumulus', '2 stars for your first'],
    ['lenticularis', '3 stars for your first'],
    ['fluctus', '5 stars for your first'],
  ])('offers for %s "%s"', async (typeId, expectedOffer) => {
    await renderDetail(typeId);

    expect(await screen.findByText(expectedOffer)).toBeOnTheScreen();
  });

  it('offers no bonus for a collected type', async () => {
    const profile = createProfile();
    createConfirmedSpotting({ ownerId: profile.id, typeId: 'fluctus' });

    await renderApp({ signedInAs: profile, initialUrl: 'skyfolio://guide/fluctus' });

    expect(await screen.findByText('1 star for each new one')).toBeOnTheScreen();
  });

  it('shows the safety note of an effect near the sun', async () => {
    await renderDetail('sundog');

    expect(await screen.findByText(/Never look at the sun/)).toBeOnTheScreen();
  });

  it('compares the type with a similar one', async () => {
    const { user } = await renderDetail('lenticularis');

    await user.press(await screen.findByRole('button', { name: /^Compare with Cap cloud/ }));

    expect(await screen.findByText('Smooth dome covering a summit')).toBeOnTheScreen();
  });

  it('asks a guest to sign in for "Spot this"', async () => {
    const { user } = await renderDetail('lenticularis');

    await user.press(await screen.findByRole('button', { name: 'Spot this' }));

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('explains a link to an unknown type', async () => {
    await renderDetail('unknown-type');

    expect(await screen.findByText('Not in the guide')).toBeOnTheScreen();
  });
});
