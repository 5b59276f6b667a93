/** Writes the compact set in docs/screenshots/ from the output of `npm run screenshots`. */
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';

const INPUT_DIRECTORY = 'build/screenshots';
const OUTPUT_DIRECTORY = 'docs/screenshots';
const SCREEN = { width: 351, height: 760 };
const GAP_PX = 20;
const CORNER_MASK = Buffer.from(
  `<svg width="${SCREEN.width}" height="${SCREEN.height}"><rect width="100%" height="100%" rx="36"/></svg>`
);

const CAPTURES_BY_SHEET = {
  strip: [
    'guide-list-light',
    'spot-question-light',
    'collection-light',
    'judge-light',
    'daily-dark',
  ],
  guide: [
    'sign-in-light',
    'guide-list-dark',
    'guide-detail-light',
    'guide-comparison-light',
    'identify-detail-light',
  ],
  spot: [
    'spot-camera-light',
    'spot-crop-light',
    'spot-question-dark',
    'spot-candidates-light',
    'spot-preset-light',
  ],
  collection: [
    'collection-empty-light',
    'collection-menu-light',
    'album-dark',
    'spotting-confirmed-light',
    'spotting-disputed-light',
  ],
  community: [
    'community-light',
    'judge-dark',
    'recent-results-light',
    'celebration-light',
    'judge-large-text',
  ],
  account: [
    'daily-light',
    'daily-archive-dark',
    'daily-locked-light',
    'profile-dark',
    'star-history-light',
  ],
};

function readScreen(captureName: string): Promise<Buffer> {
  return sharp(`${INPUT_DIRECTORY}/${captureName}.png`)
    .resize(SCREEN)
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
}

async function writeSheet(sheetName: string, captureNames: string[]): Promise<void> {
  const screens = await Promise.all(captureNames.map(readScreen));
  const columnWidth = SCREEN.width + GAP_PX;
  const size = { width: screens.length * columnWidth + GAP_PX, height: SCREEN.height + 2 * GAP_PX };
  await sharp({ create: { ...size, channels: 3, background: '#CBD5E1' } })
    .composite(
      screens.map((input, index) => ({ input, top: GAP_PX, left: GAP_PX + index * columnWidth }))
    )
    .jpeg({ quality: 85, mozjpeg: true })
    .toFile(`${OUTPUT_DIRECTORY}/${sheetName}.jpg`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [sheetName, captureNames] of Object.entries(CAPTURES_BY_SHEET)) {
  writeSheet(sheetName, captureNames);
}
