import { expect, test } from '../fixtures';

test('locked card states', async ({ page, app, backend, captureScreen }) => {
  await app.launch({ account: await backend.createAccount(), url: 'skyfolio://daily' });
  await expect(page.getByText('Members only')).toBeVisible();
  await captureScreen('daily-locked', { isMainScreen: true });

  await page.getByLabel('Membership number').fill('0');
  await page.getByRole('button', { name: 'Verify membership' }).click();
  await expect(page.getByText('Number not found')).toBeVisible();
  await captureScreen('daily-number-not-found');
});

test('feature and archive', async ({ page, app, backend, device, network, captureScreen }) => {
  await app.launch({ account: await backend.signInSeeded('member') });
  const releaseRequests = await network.holdRequests('GET /daily');
  await app.openTab('Daily');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('daily-loading');

  await releaseRequests();
  await expect(page.getByRole('button', { name: /^Photograph by/ })).toBeVisible();
  await captureScreen('daily', { isMainScreen: true });

  await device.setState({ isAirplaneMode: true });
  await captureScreen('daily-offline');
  await device.setState({ isAirplaneMode: false });

  const archivedDay = page.getByRole('button', { name: /^\w+day \d+ / }).nth(3);
  await archivedDay.scrollIntoViewIfNeeded();
  await captureScreen('daily-archive');

  await archivedDay.click();
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await captureScreen('daily-past-feature');
});

test('error and missing day', async ({ page, app, backend, network, captureScreen }) => {
  await app.launch({ account: await backend.signInSeeded('member') });
  await network.failRequests('GET /daily');
  await app.openTab('Daily');
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen('daily-error');

  await network.stubResponse('GET /daily', { date: '2027-01-10', feature: null });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No feature today')).toBeVisible();
  await captureScreen('daily-no-feature');
});
