import type { DailyResult } from '@/services/api/types';
import { expect, test } from '../fixtures';

test("check 9: a valid member number unlocks today's feature", async ({
  page,
  app,
  backend,
  timezoneId,
}) => {
  const account = await backend.createAccount();
  await app.launch({ account });
  await expect(page.getByRole('tab', { name: 'Daily' })).toBeHidden();
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Daily feature Members only' }).click();
  await expect(page.getByText('A new sky every morning')).toBeVisible();

  await page.getByLabel('Membership number').fill(await backend.createMemberNumber());
  await page.getByRole('button', { name: 'Verify membership' }).click();

  const photo = page.getByRole('button', { name: /^Photograph by/ });
  await expect(photo.locator('img').last()).not.toHaveJSProperty('naturalWidth', 0);
  const { data } = await account.http.get<DailyResult>('/daily', {
    params: { timeZone: timezoneId },
  });
  const { caption, quoteText, quoteSource, artTitle, artArtist } = data.feature!;
  const captionEnd = caption.split(/[*_'"\n]/).at(-1)!;
  for (const expectedText of [captionEnd, quoteText, quoteSource, artTitle!, artArtist!]) {
    await expect(page.getByText(expectedText).first()).toBeVisible();
  }
});

test.describe('on a day with no feature', () => {
  // No other test reads this zone's date, which is a day ahead of the default zone's.
  const timeZone = 'Pacific/Kiritimati';
  test.use({ timezoneId: timeZone });

  test('check 10: "No feature today" shows above the archive', async ({ page, app, backend }) => {
    const restoreFeature = await backend.removeDailyFeature(timeZone);
    await app.launch({ account: await backend.createMember() });

    await app.openTab('Daily');

    await expect(page.getByText('No feature today')).toBeVisible();
    await expect(page.getByText('Past 30 days')).toBeVisible();
    await expect(page.getByRole('button', { name: /^\w+day \d+ / }).first()).toBeVisible();
    await restoreFeature();
  });
});
