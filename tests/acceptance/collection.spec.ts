import { expect, test } from '../fixtures';
import { getButton, getCell } from '../fixtures/spotActions';

const LARGE_COLLECTION_SIZE = 3000;
const MAX_MOUNTED_CELL_COUNT = 120;
/** More than one page of spottings. */
const SCROLL_DISTANCE_PX = 3000;

test('check 1: a new account has an empty collection', async ({ page, app, backend }) => {
  await app.launch({ account: await backend.createAccount() });

  await app.openTab('Collection');

  await expect(page.getByText('No spottings yet — look up!')).toBeVisible();
  await expect(getButton(page, /^0 stars, 0 of 58 collected/)).toBeVisible();
});

test('check 7: a fifth, agreeing vote confirms a spotting and earns its stars', async ({
  page,
  app,
  backend,
}) => {
  const account = await backend.createAccount();
  const spotting = await backend.createSpotting(account, { typeId: 'cumulus' });
  await backend.castVotes(spotting, ['agree', 'agree', 'disagree', 'disagree']);
  await app.launch({ account, url: 'skyfolio://collection' });
  await expect(getCell(page, 'Cumulus', 'Awaiting votes')).toBeVisible();

  await backend.castVotes(spotting, ['agree']);

  await expect(page.getByLabel(/^Cumulus, .*, Confirmed$/)).toBeVisible();
  await expect(page.getByLabel(/^2 stars, 1 of 58 collected/)).toBeVisible();
});

test('check 11: 3,000 spottings scroll with few cells and thumbnails only', async ({
  page,
  app,
  backend,
  network,
}) => {
  test.slow();
  const account = await backend.createAccount();
  await backend.createSpottingsInBulk(account, LARGE_COLLECTION_SIZE);
  const requests = network.recordRequests();
  await app.launch({ account, url: 'skyfolio://collection' });
  const cells = page.getByTestId('collection-cell');
  await expect(cells.first()).toBeVisible();
  let isLastPageLoaded = false;
  page.on('response', async response => {
    if (new URL(response.url()).pathname === '/spottings' && response.ok()) {
      isLastPageLoaded ||= (await response.json()).nextCursor === null;
    }
  });

  let maxCellCount = 0;
  await page.getByTestId('collection-grid').hover();
  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_DISTANCE_PX);
    maxCellCount = Math.max(maxCellCount, await cells.count());
    expect(isLastPageLoaded).toBe(true);
  }).toPass({ intervals: [50] });

  expect(maxCellCount).toBeLessThanOrEqual(MAX_MOUNTED_CELL_COUNT);
  const mediaRequests = requests.filter(request => request.startsWith('GET /media/'));
  expect(mediaRequests).not.toEqual([]);
  expect(mediaRequests.filter(request => !request.includes('thumb'))).toEqual([]);
  await expect(cells.last().locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});
