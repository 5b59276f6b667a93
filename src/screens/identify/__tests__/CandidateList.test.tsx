import { screen } from '@testing-library/react-native';
import { renderComponent } from 'dev/testing';
import { CandidateList } from '../CandidateList';
import { useIdentification } from '../useIdentification';

const LONDON_MIDWINTER_NOON = { takenAt: '2026-12-21T12:00:00+00:00', lat: 51.5, lon: 0 };

function UnansweredList({ selectedTypeId }: { selectedTypeId: string }) {
  return (
    <CandidateList
      identification={useIdentification(LONDON_MIDWINTER_NOON)}
      selectedTypeId={selectedTypeId}
      onSelect={jest.fn()}
      onBrowseAll={jest.fn()}
    />
  );
}

describe('CandidateList', () => {
  it('shows a selected type that is not among the best matches first', async () => {
    await renderComponent(<UnansweredList selectedTypeId="fluctus" />);

    expect(screen.getAllByRole('radio')[0]).toBe(
      screen.getByRole('radio', { name: /^Fluctus/, checked: true })
    );
  });

  it('gives the reason why the sun rules a type out', async () => {
    await renderComponent(<UnansweredList selectedTypeId="circumhorizon-arc" />);

    expect(screen.getByText('The sun was too low for this: it needs 58°')).toBeOnTheScreen();
  });
});
