import type { Rectangle, Size } from '@/types/media';

const MAX_CROP_ZOOM = 6;
/** Zooming stops before the region's short edge falls below this. */
const MIN_CROP_EDGE_PX = 200;

/** A crop in the image's own pixels, so that it does not depend on the screen's layout. */
export interface Crop {
  aspectRatio: number;
  /** 1 selects the largest region that has `aspectRatio`. */
  zoom: number;
  centerX: number;
  centerY: number;
}

export function createCrop(image: Size, aspectRatio = image.width / image.height): Crop {
  return { aspectRatio, zoom: 1, centerX: image.width / 2, centerY: image.height / 2 };
}

/** The largest size with `aspectRatio` that fits in `bounds`. */
export function fitSize(bounds: Size, aspectRatio: number): Size {
  'worklet';
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.max(minimum, Math.min(value, maximum));
}

/** Limits the zoom, then moves the centre so that the region stays inside the image. */
export function clampCrop(image: Size, crop: Crop): Crop {
  'worklet';
  const { width, height } = fitSize(image, crop.aspectRatio);
  const maxZoom = Math.min(MAX_CROP_ZOOM, Math.min(width, height) / MIN_CROP_EDGE_PX);
  const zoom = clampValue(crop.zoom, 1, maxZoom);
  const halfWidth = width / zoom / 2;
  const halfHeight = height / zoom / 2;
  return {
    aspectRatio: crop.aspectRatio,
    zoom,
    centerX: clampValue(crop.centerX, halfWidth, image.width - halfWidth),
    centerY: clampValue(crop.centerY, halfHeight, image.height - halfHeight),
  };
}

/** The region of a clamped crop, in whole pixels inside the image. */
export function getCropRegion(image: Size, crop: Crop): Rectangle {
  const size = fitSize(image, crop.aspectRatio);
  const width = Math.max(1, Math.round(size.width / crop.zoom));
  const height = Math.max(1, Math.round(size.height / crop.zoom));
  return {
    x: clampValue(Math.round(crop.centerX - width / 2), 0, image.width - width),
    y: clampValue(Math.round(crop.centerY - height / 2), 0, image.height - height),
    width,
    height,
  };
}
