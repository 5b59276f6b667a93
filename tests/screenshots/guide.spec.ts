import type { Page } from '@playwright/test';
import type { Guide } from '@/services/api/types';
import { expect, test } from '../fixtures';

async function pressButton(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
}

test('guide list', async ({ app, backend, captureScreen, device, page }) => {
  await app.launch({ account: await backend.signInSeeded('spotter') });
  await expect(page.getByRole('button', { name: /^Cumulus, / })).toBeVisible();
  await captureScreen('guide-list', { isMainScreen: true });

  await device.setState({ isAirplaneMode: true });
  await page.getByRole('checkbox', { name: 'Optical effects' }).click();
  await page.getByRole('checkbox', { name: 'Uncommon' }).click();
  await captureScreen('guide-list-filtered-offline');

  await device.setState({ isAirplaneMode: false });
  await page.getByLabel('Search by name or look').fill('teapot');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreen('guide-list-no-results');
});

test('guide detail', async ({ app, backend, captureScreen, page }) => {
  const account = await backend.signInSeeded('newcomer');
  await app.launch({ account, url: 'skyfolio://guide/circumzenithal-arc' });
  await expect(page.getByText('Key features')).toBeVisible();
  await captureScreen('guide-detail', { isMainScreen: true });

  const comparisonButton = page.getByRole('button', { name: /^Compare with Rainbow/ });
  await comparisonButton.scrollIntoViewIfNeeded();
  await captureScreen('guide-detail-scrolled');

  await comparisonButton.click();
  await expect(page.getByText('How to tell them apart')).toBeVisible();
  await captureScreen('guide-comparison', { isMainScreen: true });
});

test('guide gallery', async ({ app, backend, captureScreen, network, page }) => {
  const account = await backend.createAccount();
  const { imageUrl, thumbUrl } = await backend.createSpotting(account, { typeId: 'lenticularis' });
  const { data: guide } = await account.http.get<Guide>('/guide');
  const urls = { imageUrl: imageUrl!, displayUrl: imageUrl!, thumbUrl: thumbUrl! };
  guide.types.find(type => type.id === 'lenticularis')!.referencePhotos = [
    { id: 'first', contributorName: 'Aroha Ngata', country: 'NZ', ...urls },
    { id: 'second', contributorName: 'Tomás Herrera', country: 'CL', ...urls },
  ];
  await network.stubResponse('GET /guide', guide);

  await app.launch({ account, url: 'skyfolio://guide/lenticularis' });
  await expect(page.getByText('Aroha Ngata, New Zealand')).toBeVisible();
  await captureScreen('guide-detail-photos');

  await pressButton(page, 'Enlarge picture: Tomás');
  await expect(page.getByText('Lenticularis · Tomás Herrera, Chile')).toBeVisible();
  await captureScreen('guide-photo-viewer');
});

test('identification helper', async ({ app, captureScreen, page }) => {
  await app.launch();
  await pressButton(page, 'Browse the guide first');
  await pressButton(page, 'What am I looking at');
  await captureScreen('identify-kind');

  await pressButton(page, 'A cloud');
  await captureScreen('identify-level', { isMainScreen: true });

  await pressButton(page, 'Low');
  await pressButton(page, 'Heap');
  await captureScreen('identify-detail');

  await pressButton(page, 'Not sure');
  await captureScreen('identify-candidates', { isMainScreen: true });

  await pressButton(page, 'See all 58');
  await captureScreen('identify-all-types');
});
