import bundledGuide from '@/assets/guide.gen.json';
import type { Guide } from '@/services/api/types';
import { createGuestClient, expectError } from './support/api';

describe('GET /guide', () => {
  it('returns the bundled guide without a token, apart from reference photos', async () => {
    const { data } = await createGuestClient().get<Guide>('/guide');

    const types = data.types.map(type => ({ ...type, referencePhotos: [] }));
    expect({ ...data, types }).toEqual(bundledGuide);
  });

  it('returns 304 for the current ETag', async () => {
    const http = createGuestClient();
    const { headers } = await http.get('/guide');

    const request = http.get('/guide', { headers: { 'If-None-Match': headers.etag } });

    await expect(request).rejects.toMatchObject({ response: { status: 304 } });
  });
});

it('returns the error shape for an unknown path', async () => {
  await expectError(createGuestClient().get('/unknown'), 404, 'not_found');
});
