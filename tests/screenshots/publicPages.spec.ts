import path from 'node:path';
import type { Page } from '@playwright/test';
import { waitForMessage } from '../../dev/client/inbox';
import { expect, test as baseTest } from '../fixtures';
import { findAccessibilityViolations } from '../fixtures/accessibilityAudit';

// These are web pages and not app screens, so they are captured at their full height.
const test = baseTest.extend<{ capturePage: (name: string) => Promise<void> }>({
  baseURL: ({ stack }, provide) => provide(stack.apiUrl),
  capturePage: ({ page, screenshotDirectory }, provide) =>
    provide(async name => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        expect.soft(await findAccessibilityViolations(page), `${name}-${colorScheme}`).toEqual([]);
        if (screenshotDirectory) {
          const file = path.join(screenshotDirectory, `${name}-${colorScheme}.png`);
          await page.screenshot({ path: file, fullPage: true });
        }
      }
    }),
});

async function submitCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

test('privacy, rules and support', async ({ page, capturePage }) => {
  await page.goto('/privacy');
  await capturePage('page-privacy');

  await page.getByRole('link', { name: 'Rules' }).click();
  await capturePage('page-rules');

  await page.getByRole('link', { name: 'Support', exact: true }).click();
  await page.getByText('How do I earn stars?').click();
  await capturePage('page-support');
});

test('account deletion on the web', async ({ page, backend, capturePage }) => {
  const { profile, http } = await backend.createAccount();
  await page.goto('/delete-account');
  await capturePage('page-deletion');

  await page.getByLabel('E-mail address').fill(profile.email!);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await submitCode(page, '12345');
  await expect(page.getByText('Code not valid')).toBeVisible();
  await capturePage('page-deletion-code');

  const resendCode = () => page.getByRole('button', { name: 'Send a new code' }).click();
  await submitCode(page, await backend.waitForCode(profile.email!, resendCode));
  await expect(page.getByRole('heading', { name: 'Your account is closed' })).toBeVisible();
  await capturePage('page-deletion-complete');
  await expect(http.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('the code and export e-mails', async ({ page, backend, stack, capturePage }) => {
  const { profile, http } = await backend.createAccount();
  const email = profile.email!;
  async function showMessage(sendMessage: () => Promise<unknown>): Promise<void> {
    await page.setContent((await waitForMessage(stack.inboxUrl, email, sendMessage)).html!);
  }

  await showMessage(() => http.post('/auth/code', { email }));
  await capturePage('mail-code');

  await showMessage(() => http.post('/me/export'));
  await capturePage('mail-export');
  const downloadUrl = await page.getByText('Download my data').getAttribute('href');
  expect((await page.request.get(downloadUrl!)).headers()['content-type']).toBe('application/zip');
});
