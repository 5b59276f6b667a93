import type { Page } from '@playwright/test';
import { expect } from '../fixtures';
import {
  createUniqueName,
  fillFeature,
  fillFeatureText,
  pressButton,
  test,
} from '../fixtures/curatorConsole';

// The console's "today" is the UTC date.
test.use({ timezoneId: 'UTC' });

async function openToday(curatorPage: Page): Promise<void> {
  await curatorPage.goto('/admin/daily');
  await curatorPage.getByRole('link', { name: /^Today/ }).click();
}

/** Opens the editor of a new feature for today, after unpublishing the one that is there. */
async function replaceToday(curatorPage: Page): Promise<void> {
  await openToday(curatorPage);
  await pressButton(curatorPage, 'Unpublish');
  await expect(curatorPage.getByText('The feature is a draft again.')).toBeVisible();
  await openToday(curatorPage);
}

test('an uploaded feature reaches a member', async ({ curatorPage, page, app, backend }) => {
  await replaceToday(curatorPage);
  await fillFeature(curatorPage, 'A **standing** wave. <b>Not bold</b>');
  const preview = curatorPage.getByLabel('Phone preview');
  await expect(preview.locator('strong')).toHaveText('standing');
  await pressButton(curatorPage, /^Schedule for/);
  await expect(curatorPage.getByText('The feature is scheduled')).toBeVisible();

  await app.launch({ account: await backend.createMember(), url: 'skyfolio://daily' });

  const photo = page.getByRole('button', { name: /^Photograph by Inês Carvalho/ });
  await expect(photo.locator('img').last()).toHaveJSProperty('naturalWidth', 1200);
  await expect(page.getByText('A standing wave. <b>Not bold</b>')).toBeVisible();
  await expect(page.getByText('Evening study')).toBeVisible();
});

test("a member's spotting becomes the feature", async ({ curatorPage, page, app, backend }) => {
  const displayName = createUniqueName('Member');
  const member = await backend.createMember({ displayName, allowsPhotoReuse: true });
  await backend.createDecidedSpotting(member, 'confirmed', { typeId: 'cavum' });

  await replaceToday(curatorPage);
  await curatorPage.getByRole('link', { name: 'Choose a member’s spotting' }).click();
  const card = curatorPage.getByRole('listitem').filter({ hasText: displayName });
  await card.getByRole('link', { name: 'Use this photo' }).click();
  await fillFeatureText(curatorPage, 'A hole punched by an aircraft.');
  await pressButton(curatorPage, /^Schedule for/);
  await expect(curatorPage.getByText('The feature is scheduled')).toBeVisible();

  await app.launch({ account: member, url: 'skyfolio://daily' });
  await expect(page.getByRole('button', { name: `Photograph by ${displayName}` })).toBeVisible();
});

test('moving a feature away leaves its day empty', async ({ curatorPage, page, app, backend }) => {
  await openToday(curatorPage);
  const dateField = curatorPage.getByLabel('Date', { exact: true });
  const today = await dateField.inputValue();
  await dateField.fill('2099-01-01');
  await pressButton(curatorPage, 'Move');
  await expect(curatorPage.getByText('The feature is scheduled for 1 Jan 2099.')).toBeVisible();

  await app.launch({ account: await backend.createMember(), url: 'skyfolio://daily' });

  await expect(page.getByText('No feature today')).toBeVisible();
  await dateField.fill(today);
  await pressButton(curatorPage, 'Move');
  await expect(curatorPage.getByText(/^Published/)).toBeVisible();
});

test('leaving the editor with unsaved text asks first', async ({ curatorPage }) => {
  await curatorPage.goto('/admin/daily/new');
  await curatorPage.getByLabel('Caption').pressSequentially('Half');
  const question = curatorPage.waitForEvent('dialog').then(dialog => dialog.dismiss());

  await curatorPage.getByRole('link', { name: 'Overview' }).click({ noWaitAfter: true });
  await question;

  await expect(curatorPage.getByLabel('Caption')).toHaveValue('Half');
});
