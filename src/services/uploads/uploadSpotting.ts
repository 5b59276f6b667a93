import { REQUEST_TIMEOUT_MS } from '@/config/constants';
import type { ApiClient } from '@/services/api/client';
import { ApiError, hasErrorCode } from '@/services/api/errors';
import { patchSpottingType, postSpottingMedia, putSpotting } from '@/services/api/spottings';
import type { Spotting } from '@/services/api/types';
import type { LocalQueueItem } from './queueItem';

interface UploadOptions {
  client: ApiClient;
  abortController: AbortController;
  createMediaForm(): Promise<FormData>;
  onProgress(fraction: number): void;
}

/** Rejects with code `timeout` after REQUEST_TIMEOUT_MS without progress or a response. */
async function uploadMedia(spottingId: string, options: UploadOptions): Promise<Spotting> {
  const { client, abortController } = options;
  const form = await options.createMediaForm();
  let hasStalled = false;
  let isSettled = false;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => {
      hasStalled = true;
      abortController.abort();
    }, REQUEST_TIMEOUT_MS);
  }

  restartStallTimer();
  try {
    return await postSpottingMedia(client, spottingId, form, {
      signal: abortController.signal,
      onProgress(fraction) {
        // axios throttles progress events, so the last one can follow the response.
        if (!isSettled) {
          restartStallTimer();
          options.onProgress(fraction);
        }
      },
    });
  } catch (error) {
    throw hasStalled
      ? new ApiError('timeout', `media upload made no progress for ${REQUEST_TIMEOUT_MS} ms`)
      : error;
  } finally {
    isSettled = true;
    clearTimeout(stallTimer);
  }
}

/** Publishes `item`. Every stage is idempotent, so a retry can start from the first one. */
export async function uploadSpotting(
  { spottingId, input }: LocalQueueItem,
  options: UploadOptions
): Promise<Spotting> {
  const { client } = options;
  const { signal } = options.abortController;
  const record = await putSpotting(client, spottingId, input, signal);
  const spotting = record.state === 'uploading' ? await uploadMedia(spottingId, options) : record;
  if (spotting.typeId === input.typeId) {
    return spotting;
  }

  // An earlier attempt reached the backend before the type was changed on the device.
  try {
    return await patchSpottingType(client, spottingId, input.typeId, signal);
  } catch (error) {
    if (hasErrorCode(error, 'type_locked')) {
      return spotting;
    }
    throw error;
  }
}
