import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, getPhotoPath, test } from '../fixtures';
import type { BackendDriver } from '../fixtures/BackendDriver';
import { getButton, getCell, pickType } from '../fixtures/spotActions';

async function signUp(page: Page, backend: BackendDriver, email: string, displayName: string) {
  await page.getByLabel('E-mail address').fill(email);
  const code = await backend.waitForCode(email, () => getButton(page, 'Send me a code').click());
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByLabel('Display name').fill(displayName);
  await page.getByRole('checkbox', { name: 'I accept the community rules' }).click();
  await getButton(page, 'Start spotting').click();
}

/** Scrolls to the spotter's card, because parallel tests can add newer ones above it. */
async function openFeedCard(page: Page, displayName: string) {
  const card = page.getByRole('button', { name: displayName });
  await getButton(page, /Judge$/)
    .first()
    .hover();
  await expect(async () => {
    if (!(await card.isVisible())) {
      await page.mouse.wheel(0, 300);
    }
    expect(await card.isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  await card.click();
}

test('a new spotter signs in, spots a cumulus and earns 2 stars from five votes', async ({
  page,
  app,
  backend,
  secondPhone,
}) => {
  test.slow();
  const email = backend.createEmail();
  const displayName = `Spotter ${randomUUID().slice(0, 8)}`;

  await test.step('sign in with an e-mailed code', async () => {
    await app.launch();
    await signUp(page, backend, email, displayName);
  });

  await test.step('spot a cumulus from a JPEG', async () => {
    await app.openTab('Spot');
    await app.pickPhoto(getButton(page, 'Choose from library'), getPhotoPath('cumulus'));
    await getButton(page, 'Use photo').click();
    await getButton(page, 'I know what it is').click();
    await pickType(page, 'Cumulus');
    await page.getByRole('radio', { name: 'Albania' }).click();
    await getButton(page, 'Save spotting').click();
    await expect(getCell(page, 'Cumulus', 'Awaiting votes')).toBeVisible();
  });

  await test.step('four accounts vote through the API', async () => {
    const { http } = await backend.signIn(email);
    const [spotting] = (await http.get('/spottings')).data.items;
    await backend.castVotes(spotting, ['agree', 'agree', 'disagree', 'disagree']);
  });

  await test.step('a fifth account agrees on the Judge screen', async () => {
    await secondPhone.app.launch({ account: await backend.createAccount() });
    await secondPhone.app.openTab('Community');
    await openFeedCard(secondPhone.page, displayName);
    await getButton(secondPhone.page, 'Agree').click();
  });

  await expect(getCell(page, 'Cumulus', 'Confirmed')).toBeVisible();
  await expect(getButton(page, /^2 stars, 1 of 58 collected/)).toBeVisible();
});
