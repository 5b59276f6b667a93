import { toCachedSource } from '../imageSource';

it('toCachedSource leaves the signature out of the cache key', () => {
  const uri = 'https://example.com/media/a.jpg?signature=1';

  expect(toCachedSource(uri)).toEqual({ uri, cacheKey: 'https://example.com/media/a.jpg' });
});
