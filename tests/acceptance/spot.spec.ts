import { expect, test } from '../fixtures';
import {
  captureAndCrop,
  chooseCollectionAction,
  getButton,
  getCell,
  saveSpotting,
  saveSpottingOffline,
} from '../fixtures/spotActions';

const MAX_UPLOAD_ATTEMPTS = 5;

test('check 3: a cumulus spotted online awaits votes', async ({ page, app, backend }) => {
  await app.launch({ account: await backend.createAccount() });

  await app.openTab('Spot');
  await captureAndCrop(page);
  for (const answer of [/^A cloud/, /^Low/, /^Heap/]) {
    await getButton(page, answer).click();
  }
  await getButton(page, 'Not sure').click();
  await page.getByRole('radio', { name: /^Cumulus\./ }).click();
  await getButton(page, 'Save spotting').click();

  await expect(getCell(page, 'Cumulus', 'Awaiting votes')).toBeVisible();
});

test('check 4: a spotting saved in airplane mode is pending, with no request', async ({
  page,
  app,
  backend,
  network,
}) => {
  await app.launch({ account: await backend.createAccount(), device: { isAirplaneMode: true } });
  const requests = network.recordRequests();

  await saveSpotting(page, 'Cumulus');

  await expect(page.getByText('Saved. Upload when back online.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Pending uploads' })).toBeVisible();
  const thumbnail = getCell(page, 'Cumulus', 'Pending').locator('img');
  await expect(thumbnail).toHaveAttribute('src', /^blob:/);
  await expect(thumbnail).toHaveJSProperty('naturalHeight', 400);
  expect(requests).toEqual([]);
});

test('check 5: "Upload pending" sends a spotting once the network is back', async ({
  page,
  app,
  backend,
  device,
}) => {
  await app.launch({ account: await backend.createAccount() });
  await saveSpottingOffline(page, device, 'Cumulus');

  await chooseCollectionAction(page, 'Upload pending');

  await expect(getCell(page, 'Cumulus', 'Awaiting votes')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Pending uploads' })).toBeHidden();
});

test('check 6: a failed upload can be retried, and five failures show the support hint', async ({
  page,
  app,
  backend,
  device,
  network,
}) => {
  await app.launch({ account: await backend.createAccount() });
  await saveSpottingOffline(page, device, 'Cumulus');
  await network.failRequests('POST /spottings/*/media');
  const supportHint = page.getByText(/contact support at support@example\.com/);

  await chooseCollectionAction(page, 'Upload pending');
  for (let attempts = 1; attempts < MAX_UPLOAD_ATTEMPTS; attempts += 1) {
    await expect(getCell(page, 'Cumulus', 'Upload failed')).toBeVisible();
    await expect(supportHint).toBeHidden();
    await chooseCollectionAction(page, 'Retry failed');
  }

  await expect(supportHint).toBeVisible();
});
