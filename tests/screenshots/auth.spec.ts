import { expect, test } from '../fixtures';

test('sign-in states', async ({ page, app, device, network, captureScreen }) => {
  const sendButton = page.getByRole('button', { name: 'Send me a code' });
  await app.launch();
  await expect(page.getByText('or continue with')).toBeVisible();
  await captureScreen('sign-in', { isMainScreen: true });

  await sendButton.click();
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await captureScreen('sign-in-invalid');

  await network.failRequests('POST /auth/code', 429, 'rate_limited');
  await page.getByLabel('E-mail address').fill('robin@example.com');
  await sendButton.click();
  await expect(page.getByText('Too many tries')).toBeVisible();
  await captureScreen('sign-in-rate-limited');

  await app.launch();
  await device.setState({ isAirplaneMode: true });
  await expect(page.getByText('Signing in needs signal')).toBeVisible();
  await captureScreen('sign-in-offline');
});

test('code and first profile states', async ({ page, app, backend, captureScreen }) => {
  const email = backend.createEmail();
  await app.launch();
  await page.getByLabel('E-mail address').fill(email);
  const code = await backend.waitForCode(email, () =>
    page.getByRole('button', { name: 'Send me a code' }).click()
  );
  const codeField = page.getByLabel('Six-digit code');
  await codeField.fill('482');
  await captureScreen('verify-code', { isMainScreen: true });

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Code not valid')).toBeVisible();
  await captureScreen('verify-code-invalid');

  await codeField.fill(code);
  await expect(page.getByText('Welcome, spotter')).toBeVisible();
  await captureScreen('create-profile', { isMainScreen: true });

  await page.getByRole('button', { name: 'Start spotting' }).click();
  await expect(page.getByText('Use at least 2 characters')).toBeVisible();
  await captureScreen('create-profile-invalid');

  await page.getByRole('button', { name: 'Home country' }).click();
  await expect(page.getByRole('radio', { name: 'Albania' })).toBeVisible();
  await captureScreen('country-picker');

  await page.getByLabel('Search countries').fill('Atlantis');
  await expect(page.getByText('No country found')).toBeVisible();
  await captureScreen('country-picker-no-results');
});
