import { expect, test } from '../fixtures';

test('an ended session', async ({ page, app, backend, captureScreen }) => {
  const account = await backend.createAccount();
  await account.http.post('/auth/sign-out');

  await app.launch({ account });

  await expect(page.getByText("You've been signed out")).toBeVisible();
  await captureScreen('sign-in-session-ended');
});

test('a render error', async ({ page, app, backend, network, consoleMonitor, captureScreen }) => {
  consoleMonitor.allowMessages(/TypeError/);
  await network.stubResponse('GET /feed', { items: [{ id: 'malformed' }], nextCursor: null });

  await app.launch({ account: await backend.createAccount(), url: 'skyfolio://community' });

  await expect(page.getByRole('button', { name: 'Start again' })).toBeVisible();
  await captureScreen('crash');
});
