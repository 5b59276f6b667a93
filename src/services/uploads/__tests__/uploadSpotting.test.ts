import axios, { type InternalAxiosRequestConfig } from 'axios';
import { REQUEST_TIMEOUT_MS } from '@/config/constants';
import { createQueueItem } from '@/services/uploads/queueItem';
import { uploadSpotting } from '@/services/uploads/uploadSpotting';

const INPUT = { typeId: 'cumulus', takenAt: '2026-06-01T14:20:00+01:00', country: 'IE' };
const CHUNK_COUNT = 10;

/** Sends the media in chunks, each of which takes just under the timeout. */
async function sendOverSlowLink(config: InternalAxiosRequestConfig) {
  const isMediaRequest = config.method === 'post';
  for (let loaded = 1; isMediaRequest && loaded <= CHUNK_COUNT; loaded += 1) {
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
    const progress = loaded / CHUNK_COUNT;
    config.onUploadProgress?.({ loaded, bytes: 1, lengthComputable: true, progress });
  }
  const data = { ...INPUT, state: isMediaRequest ? 'awaiting_votes' : 'uploading' };
  return { data, status: 200, statusText: 'OK', headers: {}, config };
}

describe('uploadSpotting', () => {
  it('finishes on a slow link that keeps moving', async () => {
    jest.useFakeTimers();

    const spotting = await uploadSpotting(createQueueItem('id', INPUT), {
      client: axios.create({ adapter: sendOverSlowLink }),
      abortController: new AbortController(),
      createMediaForm: async () => new FormData(),
      onProgress: () => {},
    });

    expect(spotting.state).toBe('awaiting_votes');
  });
});
