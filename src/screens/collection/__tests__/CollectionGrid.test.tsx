import { act, screen } from '@testing-library/react-native';
import { CollectionScreen } from '@/screens/collection/CollectionScreen';
import { UploadedCell } from '@/screens/collection/grid/cells';
import * as gridCellModule from '@/screens/collection/grid/GridCell';
import { spottingKeys } from '@/services/collection/cache';
import { launchQueue } from '@/services/uploads/__tests__/fixtures';
import { serializeSpotting } from 'dev/fake-server/serializers';
import { createProfile, createSpotting, server } from 'dev/testing';
import { renderComponent } from 'dev/testing/renderComponent';

const LARGE_COLLECTION_SIZE = 3000;

describe('the collection grid', () => {
  it('re-renders one cell on upload progress among 3,000 spottings', async () => {
    const { profile, services, saveSpotting } = await launchQueue();
    await saveSpotting();
    const activeSpottingId = await saveSpotting();
    const spotting = serializeSpotting(server.store, createSpotting({ ownerId: profile.id }));
    const renderCell = jest.spyOn(gridCellModule, 'GridCell');
    const { runtime } = await renderComponent(<CollectionScreen />, {
      signedInAs: profile,
      services,
    });
    await screen.findByRole('button', { name: /Awaiting votes$/ });
    const items = Array.from({ length: LARGE_COLLECTION_SIZE }, (_, index) => ({
      ...spotting,
      id: String(index),
      state: 'confirmed',
    }));
    await act(() =>
      runtime.queryClient.setQueryData(spottingKeys.list(profile.id, {}), {
        pages: [{ items, nextCursor: null }],
        pageParams: [undefined],
      })
    );
    await screen.findAllByRole('button', { name: /Confirmed$/ });
    renderCell.mockClear();

    const progress = { completedCount: 0, totalCount: 2, activeSpottingId, activeFraction: 0.5 };
    await act(() => runtime.uploadQueues.getQueue(profile.id).store.setState({ progress }));

    expect(renderCell.mock.calls.map(([props]) => props.spottingId)).toEqual([activeSpottingId]);
  });

  it('gives a recycled cell a new image view, which has no previous photo', async () => {
    function createCell() {
      const spotting = serializeSpotting(server.store, createSpotting());
      return (
        <UploadedCell
          spotting={spotting}
          aspectRatio={1}
          isSelected={undefined}
          onToggle={() => {}}
        />
      );
    }
    await renderComponent(createCell(), { signedInAs: createProfile() });
    const previousImage = screen.getByTestId('cached-image', { includeHiddenElements: true });

    await screen.rerender(createCell());

    expect(previousImage).not.toBeOnTheScreen();
  });
});
