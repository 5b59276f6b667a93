const MIN_ZOOM = 1;
const MAX_ZOOM = 10;
const ZOOM_STEPS = [MIN_ZOOM, 2, 4];

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

export function getNextZoomStep(zoom: number): number {
  return ZOOM_STEPS.find(step => step > zoom) ?? MIN_ZOOM;
}

/** "1×" or "2.4×" */
export function formatZoom(zoom: number): string {
  return `${Number(zoom.toFixed(1))}×`;
}
