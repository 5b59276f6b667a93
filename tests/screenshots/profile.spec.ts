import { expect, test } from '../fixtures';

const LONGEST_NAME = 'Wilhelmina Featherstonehaugh-W';

const SHEETS = [
  { name: 'reminder-time', row: 'Daily feature time', title: 'Daily feature time' },
  { name: 'appearance', row: 'Appearance', title: 'Appearance' },
  { name: 'export', row: 'Export my data', title: 'Export your data' },
  { name: 'sign-out', row: 'Sign out', title: 'Sign out?' },
  { name: 'deletion', row: 'Request data deletion', title: 'Delete your data?' },
];

test('profile and its sheets', async ({ page, app, backend, captureScreen }) => {
  await app.launch({ account: await backend.signInSeeded('spotter'), url: 'skyfolio://profile' });
  await expect(page.getByText('Edit name and country')).toBeVisible();
  await captureScreen('profile', { isMainScreen: true });

  for (const { name, row, title } of SHEETS) {
    await page.getByRole('button', { name: row }).click();
    await expect(page.getByRole('dialog', { name: title })).toBeVisible();
    await captureScreen(`profile-${name}`);
    await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 20 } });
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await captureScreen('profile-account');
});

test('profile with the longest text', async ({ page, app, backend, device, captureScreen }) => {
  const account = await backend.createAccount({ displayName: LONGEST_NAME, country: 'GS' });
  await app.launch({ account, url: 'skyfolio://profile' });
  await expect(page.getByText(LONGEST_NAME)).toBeVisible();
  await device.setState({ isAirplaneMode: true });
  await captureScreen('profile-longest-offline', { isMainScreen: true });

  await page.getByRole('button', { name: 'Edit name and country' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('edit-profile-offline', { isMainScreen: true });
});

test('star history states', async ({ page, app, backend, network, captureScreen }) => {
  const historyRow = page.getByRole('button', { name: 'Star history' });
  await app.launch({ account: await backend.signInSeeded('spotter'), url: 'skyfolio://profile' });
  const releaseRequests = await network.holdRequests('GET /me/stars');
  await historyRow.click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('star-history-loading');

  await releaseRequests();
  await expect(page.getByText('A confirmed spotting earns')).toBeVisible();
  await captureScreen('star-history', { isMainScreen: true });

  await app.launch({ account: await backend.createAccount(), url: 'skyfolio://profile' });
  const restoreRequests = await network.failRequests('GET /me/stars');
  await historyRow.click();
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen('star-history-error');

  await restoreRequests();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No stars yet')).toBeVisible();
  await captureScreen('star-history-empty');
});

test('blocked spotter states', async ({ page, app, backend, captureScreen }) => {
  const account = await backend.createAccount();
  const blocked = await backend.createAccount({ displayName: LONGEST_NAME });
  await account.http.put(`/blocks/${blocked.profile.id}`);
  await app.launch({ account, url: 'skyfolio://profile' });
  await page.getByRole('button', { name: 'Blocked spotters' }).click();
  await expect(page.getByText(LONGEST_NAME)).toBeVisible();
  await captureScreen('blocked-spotters', { isMainScreen: true });

  await page.getByRole('button', { name: 'Unblock' }).click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await captureScreen('blocked-spotters-empty');
});
