import type { Page } from '@playwright/test';
import guide from '../../src/assets/guide.gen.json' with { type: 'json' };
import { expect, test } from '../fixtures';
import { captureAndCrop } from '../fixtures/spotActions';

/** Tall enough for the virtualized list to mount every rare entry at once. */
const TALL_VIEWPORT = { width: 390, height: 2600 };
/** The sun never reaches 58° here, whenever the test runs. */
const SVALBARD_COORDINATES = { lat: 78.22, lon: 15.63 };

async function pressButtons(page: Page, labels: string[]): Promise<void> {
  for (const label of labels) {
    await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
  }
}

test('check 2: the rare filter shows only rare entries, each with its kind', async ({
  app,
  page,
}) => {
  const rareTypes = guide.types.filter(type => type.rarity === 'rare');
  await page.setViewportSize(TALL_VIEWPORT);
  await app.launch();
  await pressButtons(page, ['Browse the guide first']);

  await page.getByRole('checkbox', { name: 'Rare' }).click();

  const cards = page.getByRole('button', { name: /, (Cloud|Optical effect), / });
  await expect(cards).toHaveCount(rareTypes.length);
  for (const { name, kind } of rareTypes) {
    const kindLabel = kind === 'cloud' ? 'Cloud' : 'Optical effect';
    await expect(cards.filter({ hasText: name })).toHaveText(`${name}${kindLabel}Rare`);
  }
});

test('a later launch revalidates the stored guide by ETag', async ({ app, page }) => {
  const firstResponse = page.waitForResponse('**/guide');
  await app.launch();
  const { etag } = (await firstResponse).headers();

  // Repeats until the first launch has finished storing its response.
  await expect(async () => {
    const [response] = await Promise.all([page.waitForResponse('**/guide'), app.launch()]);
    expect(response.request().headers()['if-none-match']).toBe(etag);
    expect(response.status()).toBe(304);
  }).toPass();
});

test('the helper ranks an arc that the sun rules out last, with the reason', async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.createAccount();
  await app.launch({ account, device: { coordinates: SVALBARD_COORDINATES } });
  await app.openTab('Spot');
  await captureAndCrop(page);

  await pressButtons(page, ['An optical effect', 'Well away from it', 'A level band']);

  await expect(page.getByRole('radio')).toHaveText([
    /^Parhelic circle/,
    /^Circumhorizon arc.*The sun was too low for this: it needs 58°/,
  ]);
});

test.describe('with the network off from the first launch', () => {
  let requests: string[];

  test.beforeEach(async ({ app, network, page }) => {
    requests = network.recordRequests();
    await app.launch({ device: { isAirplaneMode: true } });
    await pressButtons(page, ['Browse the guide first']);
  });

  test('a guest searches the guide and reads an entry', async ({ page }) => {
    await page.getByLabel('Search by name or look').fill('kelvin');
    await pressButtons(page, ['Fluctus']);

    await expect(page.getByText('Curls like breaking surf')).toBeVisible();
    await expect(page.getByText('Why the waves break')).toBeVisible();
    await expect(
      page.getByRole('button', { name: /^Enlarge picture/ }).locator('img')
    ).toHaveJSProperty('naturalWidth', 1200);
    expect(requests).toEqual([]);
  });

  test('the helper identifies a lenticular cloud', async ({ page }) => {
    await pressButtons(page, ['What am I looking at', 'A cloud', 'Middle', 'Feature', 'A lens']);
    await pressButtons(page, ['Lenticularis']);

    await expect(page.getByRole('heading', { name: 'Lenticularis' })).toBeVisible();
    expect(requests).toEqual([]);
  });
});

test('the gallery scrolls from the reference photos to the illustration', async ({ page, app }) => {
  await app.launch({ url: 'skyfolio://guide/cumulus' });
  const pictures = page.getByRole('button', { name: /^Enlarge picture/ });
  await expect(pictures.first()).not.toContainText('Illustration');

  await pictures.first().hover();
  await page.mouse.wheel(12 * page.viewportSize()!.width, 0);

  await expect(pictures.filter({ hasText: 'Illustration' })).toBeInViewport({ ratio: 0.9 });
});
