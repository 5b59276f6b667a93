import { expect, getPhotoPath, test } from '../fixtures';
import { getButton } from '../fixtures/spotActions';

test('camera permission states', async ({ page, app, backend, device, captureScreen }) => {
  await app.launch({
    account: await backend.createAccount(),
    device: { permissionPromptResult: 'requestable' },
  });
  await app.openTab('Spot');
  await expect(page.getByText('Photograph the sky')).toBeVisible();
  await captureScreen('spot-camera-request', { isMainScreen: true });

  await device.setState({ permissionPromptResult: 'blocked' });
  await getButton(page, 'Turn on the camera').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen('spot-camera-blocked');

  await getButton(page, 'Close').click();
  await device.setState({ cameraPermission: 'granted', hasCamera: false });
  await app.openTab('Spot');
  await expect(page.getByText("The camera didn't start")).toBeVisible();
  await captureScreen('spot-camera-unavailable');
});

test('camera to details', async ({ page, app, backend, device, captureScreen }) => {
  await app.launch({ account: await backend.createAccount() });
  await app.openTab('Spot');
  await expect(page.getByText('Never look at the sun')).toBeVisible();
  await captureScreen('spot-camera', { isMainScreen: true });

  await getButton(page, 'Take photo').click();
  await page.getByRole('radio', { name: 'Square' }).click();
  await captureScreen('spot-crop', { isMainScreen: true });

  await getButton(page, 'Use photo').click();
  await getButton(page, /^A cloud/).click();
  await getButton(page, /^Low/).click();
  await captureScreen('spot-question', { isMainScreen: true });

  await getButton(page, /^Heap/).click();
  await getButton(page, 'Not sure').click();
  await page.getByRole('radio', { name: /^Cumulus\./ }).click();
  await captureScreen('spot-candidates', { isMainScreen: true });

  await page.getByLabel('Note').fill('Tall. '.repeat(48));
  await expect(page.getByText('Keep your note to 280 characters.')).toBeVisible();
  await captureScreen('spot-note-too-long');

  await page.getByLabel('Note').fill('Built up over the bay in twenty minutes.');
  await device.setState({ isStorageFull: true });
  await getButton(page, 'Save spotting').click();
  await expect(page.getByText(/^Couldn't save your spotting/)).toBeVisible();
  await captureScreen('spot-save-failed');
});

test('preset type and its sheets', async ({ page, app, backend, captureScreen }) => {
  await app.launch({ account: await backend.createAccount(), url: 'skyfolio://guide/mamma' });
  await getButton(page, 'Spot this').click();
  await app.pickPhoto(getButton(page, 'Choose from library'), getPhotoPath('mamma'));
  await getButton(page, 'Use photo').click();
  await page.getByLabel('Search countries').fill('ire');
  await captureScreen('spot-country');

  await page.getByRole('radio', { name: 'Ireland' }).click();
  await expect(page.getByLabel('Search countries')).toBeHidden();
  await captureScreen('spot-preset', { isMainScreen: true });

  await getButton(page, /^Time:/).click();
  await expect(page.getByText('When was this?')).toBeInViewport();
  await captureScreen('spot-time');

  await getButton(page, 'Done').click();
  await getButton(page, 'Close').click();
  await expect(page.getByText('Discard this spotting?')).toBeInViewport();
  await captureScreen('spot-discard');
});
