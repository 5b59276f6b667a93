import { readFileSync, writeFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, getPhotoPath, test } from '../fixtures';
import { captureAndCrop, getButton, getCell } from '../fixtures/spotActions';

/** A JPEG APP1 segment whose only EXIF field is orientation 6, a quarter turn clockwise. */
const ROTATED_EXIF_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex'
);
/** What a keyboard leaves of a 320 × 568 phone. */
const KEYBOARD_VIEWPORT = { width: 320, height: 330 };

/** Goes from the crop step to the detail screen, and returns the uploaded full-size image. */
async function uploadLibraryPhoto(page: Page): Promise<Locator> {
  await getButton(page, 'Use photo').click();
  await page.getByRole('radio', { name: 'Albania' }).click();
  await getButton(page, 'Save spotting').click();
  await getCell(page, 'Rainbow', 'Awaiting votes').click();
  return getButton(page, /^Your photo of Rainbow/)
    .locator('img')
    .last();
}

async function expectImageSize(image: Locator, width: number, height: number): Promise<void> {
  await expect(image).toHaveJSProperty('naturalWidth', width);
  await expect(image).toHaveJSProperty('naturalHeight', height);
}

test.beforeEach(async ({ page, app, backend }) => {
  await app.launch({ account: await backend.createAccount(), url: 'skyfolio://guide/rainbow' });
  await getButton(page, 'Spot this').click();
});

test('a dragged photo stops at the edge of the crop frame', async ({ page, app }) => {
  await app.pickPhoto(getButton(page, 'Choose from library'), getPhotoPath('rainbow'));
  await page.getByRole('radio', { name: 'Square' }).click();
  const photo = page.getByRole('img', { name: 'Your photo' });

  await photo.hover();
  await page.mouse.down();
  await page.mouse.move(page.viewportSize()!.width - 1, 400, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => Math.round((await photo.boundingBox())!.x)).toBe(16);
});

test('a photo with an EXIF orientation is cropped and stored upright', async ({ page, app }) => {
  const landscape = readFileSync(getPhotoPath('rainbow'));
  const portraitPath = test.info().outputPath('portrait.jpg');
  writeFileSync(
    portraitPath,
    Buffer.concat([landscape.subarray(0, 2), ROTATED_EXIF_SEGMENT, landscape.subarray(2)])
  );
  await app.pickPhoto(getButton(page, 'Choose from library'), portraitPath);

  await page.getByRole('radio', { name: 'Wide' }).click();

  await expectImageSize(await uploadLibraryPhoto(page), 900, 506);
});

for (const format of ['png', 'webp'] as const) {
  test(`a ${format} file from the library is uploaded as a JPEG`, async ({ page, app }) => {
    const photoPath = test.info().outputPath(`photo.${format}`);
    await sharp(getPhotoPath('rainbow')).resize(300, 200).toFormat(format).toFile(photoPath);

    await app.pickPhoto(getButton(page, 'Choose from library'), photoPath);

    await expectImageSize(await uploadLibraryPhoto(page), 300, 200);
  });
}

test('the note and the Save button stay in view above a keyboard', async ({ page }) => {
  await captureAndCrop(page);
  await page.getByLabel('Note').fill('Over the bay');

  await page.setViewportSize(KEYBOARD_VIEWPORT);

  await expect(page.getByLabel('Note')).toBeInViewport({ ratio: 0.9 });
  await expect(getButton(page, 'Save spotting')).toBeInViewport({ ratio: 1 });
});
