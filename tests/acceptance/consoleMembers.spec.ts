import { expect } from '../fixtures';
import { pressAndConfirm, pressButton, test, uploadMemberList } from '../fixtures/curatorConsole';

test('an import admits a new number and ends a missing one', async ({
  curatorPage,
  page,
  app,
  backend,
}) => {
  const formerMember = await backend.createMember();
  await uploadMemberList(curatorPage, 'Members\r\n\r\nMEMBER NO.;Expires\r\n004217;31.12.2090\r\n');
  await expect(curatorPage.getByRole('row', { name: /4217.*31 Dec 2090/ })).toBeVisible();
  await expect(curatorPage.getByText('will lose the daily feature')).toBeVisible();
  await pressButton(curatorPage, 'Apply changes');
  await expect(curatorPage.getByText('The list is imported: 1 added')).toBeVisible();

  await app.launch({ account: formerMember });
  await expect(page.getByRole('tab', { name: 'Daily' })).toBeHidden();
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Daily feature Members only' }).click();
  await page.getByLabel('Membership number').fill('4217');
  await page.getByRole('button', { name: 'Verify membership' }).click();

  await expect(page.getByText('Past 30 days')).toBeVisible();
});

test('unlinking a number removes the Daily tab', async ({ curatorPage, page, app, backend }) => {
  const member = await backend.createMember();
  await curatorPage.goto('/admin/members');
  await curatorPage.getByLabel('Search members').fill(`#${member.profile.memberNumber}`);
  await pressButton(curatorPage, 'Search');
  await expect(curatorPage.getByRole('rowheader')).toHaveCount(1);
  await pressAndConfirm(curatorPage, 'Unlink');
  await expect(curatorPage.getByText('is free for another account')).toBeVisible();

  await app.launch({ account: member });

  await expect(page.getByRole('tab', { name: 'Guide' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Daily' })).toBeHidden();
});
