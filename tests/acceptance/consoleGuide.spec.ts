import { expect } from '../fixtures';
import { createUniqueName, pressAndConfirm, pressButton, test } from '../fixtures/curatorConsole';

test('edited guide text reaches the app', async ({ curatorPage, page, app, backend }) => {
  const summary = createUniqueName('<i>Summary</i>');
  await curatorPage.goto('/admin/guide');
  await curatorPage.getByRole('link', { name: /^Virga/ }).click();
  await curatorPage.getByLabel('Summary').fill(summary);
  await curatorPage.getByLabel('Key features').fill('Hangs like a veil\nNever lands');
  await curatorPage.getByLabel('Description').fill('## Why it fades\n\nDry air.');
  const heading = { name: 'Why it fades' };
  await expect(curatorPage.getByLabel('Phone preview').getByRole('heading', heading)).toBeVisible();
  await pressButton(curatorPage, 'Save changes');
  await expect(curatorPage.getByText('Saved.')).toBeVisible();

  await app.launch({ account: await backend.createAccount(), url: 'skyfolio://guide/virga' });

  await expect(page.getByText(summary)).toBeVisible();
  await expect(page.getByText('Never lands')).toBeVisible();
  await expect(page.getByRole('heading', heading)).toBeVisible();
});

test('approved photos reach the gallery in order, until removed', async ({
  curatorPage,
  page,
  app,
  backend,
}) => {
  const [firstName, secondName] = [createUniqueName('First'), createUniqueName('Second')];
  const findCard = (name: string) => curatorPage.getByRole('listitem').filter({ hasText: name });
  for (const displayName of [firstName, secondName]) {
    const owner = await backend.createAccount({ displayName, allowsPhotoReuse: true });
    await backend.createDecidedSpotting(owner, 'confirmed', { typeId: 'pileus' });
    await curatorPage.goto('/admin/reference-photos/pileus');
    await pressButton(findCard(displayName), 'Approve');
    await expect(curatorPage.getByText('The photo is now in the guide.')).toBeVisible();
  }
  await pressButton(findCard(secondName), 'Move earlier');
  await expect(curatorPage.getByText('The photo is now number 1.')).toBeVisible();

  const launchOptions = { account: await backend.createAccount(), url: 'skyfolio://guide/pileus' };
  await app.launch(launchOptions);
  await expect(page.getByText(`${secondName}, Ireland`)).toBeInViewport();

  await pressAndConfirm(findCard(secondName), 'Remove');
  await expect(curatorPage.getByText('no longer in the guide')).toBeVisible();
  await app.launch(launchOptions);
  await expect(page.getByText(`${firstName}, Ireland`)).toBeInViewport();
  await expect(page.getByText(secondName)).toBeHidden();
});
