/** Renders every launcher, splash and notification image from docs/images/icon.svg. */
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

const ICON_SVG = readFileSync('docs/images/icon.svg', 'utf8');
const ICON_EDGE = 1024;
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Skyfolio/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Launchers show the central 72 dp of the 108 dp canvas; 68 keeps the artwork inside a round mask.
const ADAPTIVE_CANVAS_SCALE = 108 / 68;

const NO_BACKGROUND_CSS = '#background { display: none }';
const NO_FOREGROUND_CSS = '#foreground { display: none }';
const SILHOUETTE_CSS = `#background, #sun, #shading { display: none } #book { filter: none }
  #book > path { fill: white } #book g path { stroke: white }`;
const ROUNDED_SQUARE_CSS = '#background { clip-path: url(#rounded-square) }';
const CIRCLE_CSS = '#background { clip-path: url(#circle) }';
const CLIP_PATHS = `
  <clipPath id="rounded-square"><rect width="1024" height="1024" rx="230"/></clipPath>
  <clipPath id="circle"><circle cx="512" cy="512" r="512"/></clipPath>`;

/** Returns the icon styled with `css`, centred on a canvas `canvasScale` times its own size. */
function createVariant(css: string, canvasScale = 1): Buffer {
  const edge = ICON_EDGE * canvasScale;
  const origin = (ICON_EDGE - edge) / 2;
  const svg = ICON_SVG.replace(
    /viewBox="[^"]+"/,
    `viewBox="${origin} ${origin} ${edge} ${edge}"`
  ).replace('</defs>', `${CLIP_PATHS}<style>${css}</style></defs>`);
  return Buffer.from(svg);
}

async function writePng(path: string, svg: Buffer, edgePx: number, isOpaque = false) {
  mkdirSync(dirname(path), { recursive: true });
  const image = sharp(svg).resize(edgePx);
  await (isOpaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(path);
}

async function renderAndroidImages() {
  const adaptiveLayer = (css: string) => createVariant(css, ADAPTIVE_CANVAS_SCALE);
  const images = [
    ['mipmap', 'ic_launcher', 48, createVariant(ROUNDED_SQUARE_CSS, 48 / 44)],
    ['mipmap', 'ic_launcher_round', 48, createVariant(CIRCLE_CSS, 48 / 44)],
    ['mipmap', 'ic_launcher_background', 108, adaptiveLayer(NO_FOREGROUND_CSS)],
    ['mipmap', 'ic_launcher_foreground', 108, adaptiveLayer(NO_BACKGROUND_CSS)],
    ['mipmap', 'ic_launcher_monochrome', 108, adaptiveLayer(SILHOUETTE_CSS)],
    ['drawable', 'ic_notification', 24, createVariant(SILHOUETTE_CSS, 0.82)],
    ['drawable', 'splash_logo', 288, createVariant(ROUNDED_SQUARE_CSS, 288 / 112)],
  ] as const;

  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const [resourceType, name, edgeDp, svg] of images) {
      const path = `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`;
      await writePng(path, svg, edgeDp * scale);
    }
  }
}

async function renderIosImages() {
  // Xcode derives every other size. The App Store rejects an alpha channel in the default icon.
  const iconSet = `${IOS_ASSETS}/AppIcon.appiconset`;
  await writePng(`${iconSet}/icon.png`, createVariant(''), ICON_EDGE, true);
  await writePng(`${iconSet}/icon-dark.png`, createVariant(NO_BACKGROUND_CSS), ICON_EDGE);
  await writePng(`${iconSet}/icon-tinted.png`, createVariant(SILHOUETTE_CSS), ICON_EDGE);

  for (const scale of [2, 3]) {
    const path = `${IOS_ASSETS}/SplashLogo.imageset/logo@${scale}x.png`;
    await writePng(path, createVariant(ROUNDED_SQUARE_CSS), 112 * scale);
  }
}

renderAndroidImages().then(renderIosImages);
