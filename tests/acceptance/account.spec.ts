import { expect, test } from '../fixtures';

test('check 12: data deletion signs out and empties the feed of others', async ({
  page,
  app,
  backend,
}) => {
  const [account, viewer] = await Promise.all([backend.createAccount(), backend.createAccount()]);
  const spotting = await backend.createSpotting(account);
  expect(await backend.fetchFeedItems(viewer)).toContainEqual(
    expect.objectContaining({ id: spotting.id })
  );
  await app.launch({ account, url: 'skyfolio://profile' });

  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  expect(await backend.fetchFeedItems(viewer)).not.toContainEqual(
    expect.objectContaining({ id: spotting.id })
  );
});

test('social sign-in reaches the account with the same verified address', async ({
  page,
  context,
  app,
  backend,
}) => {
  const { profile } = await backend.createAccount({ displayName: 'Noor Linked' });
  await context.addCookies([{ name: 'oidcEmail', value: profile.email!, url: 'http://127.0.0.1' }]);
  await app.launch();

  await page.getByRole('button', { name: 'Local OIDC' }).click();

  await page.getByRole('button', { name: 'Profile' }).click();
  await expect(page.getByText('Noor Linked')).toBeVisible();
});

test('signing out revokes the token', async ({ page, app, backend }) => {
  const account = await backend.createAccount();
  await app.launch({ account, url: 'skyfolio://profile' });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await expect(account.http.get('/me')).rejects.toMatchObject({ status: 401 });
});
