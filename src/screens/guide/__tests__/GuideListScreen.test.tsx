import { screen } from '@testing-library/react-native';
import { createConfirmedSpotting, createProfile, createSpotting } from 'dev/testing';
import { renderApp } from 'dev/testing/renderApp';

const CARD_LABEL = /, (Cloud|Optical effect), /;

function getCardLabels(): string[] {
  return screen
    .getAllByRole('button', { name: CARD_LABEL })
    .map(card => card.props.accessibilityLabel);
}

function getChip(name: string) {
  return screen.getByRole('checkbox', { name });
}

describe('GuideListScreen', () => {
  it('combines the kind and rarity filters', async () => {
    const { user } = await renderApp({ signedInAs: 'guest' });

    await user.press(getChip('Optical effects'));
    await user.press(getChip('Rare'));

    expect(getCardLabels().sort()).toEqual(
      ['Circumhorizon arc', 'Fogbow', 'Glory', 'Parhelic circle', 'Subsun'].map(
        name => `${name}, Optical effect, Rare`
      )
    );
  });

  it('clears a filter when its chip is pressed again', async () => {
    const { user } = await renderApp({ signedInAs: 'guest' });

    await user.press(getChip('Rare'));
    await user.press(getChip('Rare'));

    expect(getChip('All')).toBeChecked();
  });

  it('finds a type by its everyday name', async () => {
    const { user } = await renderApp({ signedInAs: 'guest' });

    await user.paste(screen.getByLabelText('Search by name or look'), 'mammatus');

    expect(getCardLabels()).toEqual(['Mamma, Cloud, Uncommon']);
  });

  it('resets the search and the filters from the no-results state', async () => {
    const { user } = await renderApp({ signedInAs: 'guest' });
    await user.press(getChip('Rare'));
    await user.paste(screen.getByLabelText('Search by name or look'), 'mammatus');

    await user.press(screen.getByRole('button', { name: 'Show all 58' }));

    expect(screen.getByText('58 clouds and optical effects')).toBeOnTheScreen();
  });

  it('marks collected types and types that await votes', async () => {
    const profile = createProfile();
    createConfirmedSpotting({ ownerId: profile.id, typeId: 'cumulus' });
    createSpotting({ ownerId: profile.id, typeId: 'stratocumulus' });

    await renderApp({ signedInAs: profile });

    expect(getCardLabels().slice(0, 3)).toEqual([
      'Cumulus, Cloud, Common, Collected',
      'Stratocumulus, Cloud, Common, Awaiting votes',
      'Stratus, Cloud, Common',
    ]);
  });
});
