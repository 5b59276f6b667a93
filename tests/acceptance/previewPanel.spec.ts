import { expect, test } from '../fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('the control panel signs in as a seeded account', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: /^Newcomer/ }).click();

  await expect(page.frameLocator('iframe').getByRole('tab', { name: 'Collection' })).toBeVisible();
});

test('the control panel casts five votes on the latest spotting', async ({
  page,
  app,
  backend,
}) => {
  const account = await backend.createAccount();
  const spotting = await backend.createSpotting(account);
  await app.launch({ account });
  await page.goto('/');

  await page.getByRole('button', { name: 'All agree' }).click();

  await expect(page.getByText('Your cumulus has its five votes.')).toBeVisible();
  expect(await backend.waitForDecision(account, spotting.id)).toMatchObject({ state: 'confirmed' });
});

test("the control panel's airplane mode takes the app offline", async ({ page, app, backend }) => {
  await app.launch({ account: await backend.createAccount() });
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  await phone.getByRole('tab', { name: 'Community' }).click();

  await page.getByRole('switch', { name: 'Airplane mode' }).click();

  await expect(phone.getByText(/You.re offline/).last()).toBeVisible();
  await expect(page.evaluate(() => fetch('/health'))).rejects.toThrow('Failed to fetch');
});
