import type { Page } from '@playwright/test';
import { expect } from '../fixtures';
import type { BackendDriver } from '../fixtures/BackendDriver';
import {
  createUniqueName,
  openConsolePage,
  pressAndConfirm,
  pressButton,
  signInToConsole,
  test,
} from '../fixtures/curatorConsole';

const REPORTER_COUNT_TO_HIDE = 3;

/** Uploads a spotting, has reports hide it, and opens it from the console's list. */
async function openReportedSpotting(curatorPage: Page, backend: BackendDriver) {
  const displayName = createUniqueName('<b>Owner</b>');
  const owner = await backend.createAccount({ displayName });
  const { id } = await backend.createSpotting(owner);
  for (let index = 0; index < REPORTER_COUNT_TO_HIDE; index++) {
    const reporter = await backend.createAccount();
    await reporter.http.post(`/spottings/${id}/reports`, { subject: 'photo', reason: 'spam' });
  }
  await curatorPage.goto('/admin/reports');
  await curatorPage.getByRole('link', { name: displayName }).click();
  await expect(curatorPage.getByText('Reports have hidden this photo')).toBeVisible();
  return owner;
}

test('dismissing reports returns a photo to the feed', async ({
  curatorPage,
  page,
  app,
  backend,
}) => {
  const { profile } = await openReportedSpotting(curatorPage, backend);
  await pressButton(curatorPage, 'Dismiss reports');
  await expect(curatorPage.getByText('Reports dismissed.')).toBeVisible();

  await app.launch({ account: await backend.createAccount(), url: 'skyfolio://community' });

  await expect(page.getByRole('button', { name: profile.displayName })).toBeVisible();
});

test('a removed spotting leaves the collection', async ({ curatorPage, page, app, backend }) => {
  const owner = await openReportedSpotting(curatorPage, backend);
  await pressAndConfirm(curatorPage, 'Remove spotting');
  await expect(curatorPage.getByText('The spotting is removed.')).toBeVisible();

  await app.launch({ account: owner, url: 'skyfolio://collection' });

  await expect(page.getByText('No spottings yet')).toBeVisible();
});

test('a ban signs a spotter out until it is lifted', async ({
  curatorPage,
  page,
  app,
  backend,
}) => {
  const owner = await openReportedSpotting(curatorPage, backend);
  await pressAndConfirm(curatorPage, 'Ban spotter');
  await expect(curatorPage.getByText('is banned and signed out')).toBeVisible();
  await app.launch({ account: owner });
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();

  await pressButton(curatorPage, 'Lift the ban');
  await expect(curatorPage.getByText('can sign in again')).toBeVisible();

  const account = await backend.signIn(owner.profile.email!);
  await app.launch({ account, url: 'skyfolio://collection' });
  await expect(page.getByRole('button', { name: /^Cumulus/ })).toBeVisible();
});

test('an added curator has access until removed', async ({
  curatorPage,
  browser,
  stack,
  backend,
}) => {
  const email = backend.createEmail();
  await curatorPage.goto('/admin/curators');
  await curatorPage.getByLabel('E-mail address').fill(email);
  await pressButton(curatorPage, 'Add curator');
  await expect(curatorPage.getByText('can now sign in')).toBeVisible();
  const colleaguePage = await openConsolePage(browser, stack.apiUrl);
  await signInToConsole(colleaguePage, backend, email);

  await pressAndConfirm(curatorPage.getByRole('listitem').filter({ hasText: email }), 'Remove');
  await expect(curatorPage.getByText('is no longer a curator')).toBeVisible();

  await colleaguePage.reload();
  await expect(colleaguePage.getByText('Your session has ended.')).toBeVisible();
  await colleaguePage.close();
});
