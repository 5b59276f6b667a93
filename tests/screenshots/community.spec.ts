import { expect, test } from '../fixtures';

const EMPTY_PAGE = { items: [], nextCursor: null };
const LONGEST_NOTE = 'Rolled in off the sea just before the rain, and was gone in ten minutes. '
  .repeat(4)
  .slice(0, 280);

test('feed states', async ({ page, app, backend, device, network, captureScreen }) => {
  await app.launch({ account: await backend.signInSeeded('spotter') });
  const releaseRequests = await network.holdRequests('GET /feed');
  await app.openTab('Community');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('community-loading');

  await releaseRequests();
  await page.getByRole('radio', { name: 'Waiting longest' }).click();
  await expect(page.getByRole('button', { name: /Judge$/ }).first()).toBeVisible();
  await captureScreen('community', { isMainScreen: true });

  await device.setState({ isAirplaneMode: true });
  await captureScreen('community-offline');
  await device.setState({ isAirplaneMode: false });

  await page
    .getByRole('button', { name: /Judge$/ })
    .first()
    .click();
  await expect(page.getByText('Look for')).toBeVisible();
  await captureScreen('judge', { isMainScreen: true });

  await page.getByRole('button', { name: 'Their photo. Enlarge' }).click();
  await expect(page.getByRole('button', { name: 'Close photo' })).toBeVisible();
  await captureScreen('photo-viewer');
});

test('feed without items', async ({ page, app, backend, network, captureScreen }) => {
  await app.launch({ url: 'skyfolio://community' });
  await expect(page.getByText("Help name the world's skies")).toBeVisible();
  await captureScreen('community-guest');

  await network.failRequests('GET /feed');
  await app.launch({ account: await backend.createAccount(), url: 'skyfolio://community' });
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen('community-error');

  await network.stubResponse('GET /feed', EMPTY_PAGE);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Nothing to judge right now')).toBeVisible();
  await captureScreen('community-empty');

  await page.getByRole('button', { name: 'Recent results' }).click();
  await expect(page.getByText('No results yet')).toBeVisible();
  await captureScreen('recent-results-empty');
});

test('judge states', async ({ page, app, backend, network, captureScreen }) => {
  const owner = await backend.createAccount({ displayName: 'Wilhelmina Featherstonehaugh-W' });
  const spotting = await backend.createSpotting(owner, {
    typeId: 'anticrepuscular-rays',
    country: 'GS',
    note: LONGEST_NOTE,
  });
  const account = await backend.createAccount();
  const items = (await backend.fetchFeedItems(account)).filter(({ id }) => id === spotting.id);
  await network.stubResponse('GET /feed', { ...EMPTY_PAGE, items });
  await app.launch({ account, url: 'skyfolio://community' });
  await page.getByRole('button', { name: /^Are these/ }).click();
  await expect(page.getByText('Look for')).toBeVisible();
  await captureScreen('judge-longest', { isMainScreen: true });

  await page.getByRole('button', { name: 'Report or block' }).click();
  await expect(page.getByRole('button', { name: 'Report this photo' })).toBeVisible();
  await captureScreen('judge-moderation-menu');

  await page.getByRole('button', { name: 'Report this photo' }).click();
  await page.getByRole('radio', { name: 'Something else' }).click();
  await captureScreen('judge-report');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 20 } });

  await page.getByRole('button', { name: 'Disagree' }).click();
  await expect(page.getByText('What does it look like?')).toBeVisible();
  await captureScreen('judge-suggestion');

  const restoreRequests = await network.abortRequests('POST /spottings/*/votes');
  await page.getByRole('button', { name: 'Just disagree' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('judge-error');

  await restoreRequests();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText("You're all caught up")).toBeVisible();
  await captureScreen('judge-finished');
});

test('outcome states', async ({ page, app, backend, captureScreen }) => {
  const account = await backend.createAccount();
  await backend.createDecidedSpotting(account, 'confirmed', { typeId: 'lenticularis' });
  await app.launch({ account, url: 'skyfolio://collection' });
  await expect(page.getByText('New in your collection')).toBeVisible();
  await captureScreen('celebration', { isMainScreen: true });

  await app.launch({ account: await backend.signInSeeded('spotter'), url: 'skyfolio://community' });
  await page.getByRole('button', { name: 'Recent results' }).click();
  await expect(page.getByText('You matched').first()).toBeVisible();
  await captureScreen('recent-results', { isMainScreen: true });
});
