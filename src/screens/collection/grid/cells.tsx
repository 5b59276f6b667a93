import { memo } from 'react';
import { ProgressBar } from '@/components/ProgressBar';
import { useUploadFraction, useUploadQueue } from '@/hooks/useUploadQueue';
import type { Spotting } from '@/services/api/types';
import type { LocalQueueItem } from '@/services/uploads/queueItem';
import { GridCell, type CellProps } from './GridCell';

function UploadedCellContent({
  spotting: { id, typeId, takenAt, state, thumbUrl },
  ...cellProps
}: CellProps & { spotting: Spotting }) {
  return (
    <GridCell
      {...cellProps}
      spottingId={id}
      typeId={typeId}
      takenAt={takenAt}
      state={state}
      thumbnail={{ url: thumbUrl ?? '' }}
    />
  );
}

/** Subscribes to its own progress, so that an upload re-renders no other cell. */
function QueuedCellContent({
  item: { spottingId, input, state },
  ...cellProps
}: CellProps & { item: LocalQueueItem }) {
  const queue = useUploadQueue();
  const fraction = useUploadFraction(spottingId);
  return (
    // The key stops a recycled cell from showing the previous file while the next one decodes.
    <GridCell
      {...cellProps}
      key={spottingId}
      spottingId={spottingId}
      typeId={input.typeId}
      takenAt={input.takenAt}
      state={state}
      thumbnail={{ fileUri: queue.getPhotoUri(spottingId, 'thumb') }}>
      {state === 'uploading' && <ProgressBar progress={fraction} />}
    </GridCell>
  );
}

export const UploadedCell = memo(UploadedCellContent);
export const QueuedCell = memo(QueuedCellContent);
