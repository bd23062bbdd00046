import { clamp } from '../../music/arithmetic';

/** Around the page, in points. */
export const PAGE_PADDING = 10;

const MIN_ZOOM = 0.7;
const MAX_ZOOM = 2.2;
const ZOOM_STEPS = 20;
/** The narrowest page on which a clef, a key signature and a bar still fit. */
export const MIN_PAGE_WIDTH = 220;

/** The page that holds eight pulses with their words. A narrower phone shrinks the music a little to keep it. */
const PHONE_PAGE_WIDTH = 340;
const MIN_PHONE_SCALE = 0.86;
/** The page that holds two such lines. A wider view enlarges the music. */
const TABLET_PAGE_WIDTH = 720;
const MAX_TABLET_SCALE = 1.3;

/** The drawn range moves in steps of this many points. */
export const DRAW_STEP = 160;

export interface ViewSize {
  width: number;
  height: number;
}

export interface Viewport {
  /** Points per layout unit. */
  scale: number;
  /** In layout units. */
  pageWidth: number;
  /** In points. */
  height: number;
}

function getBaseScale({ width }: ViewSize): number {
  const contentWidth = width - 2 * PAGE_PADDING;
  if (contentWidth > TABLET_PAGE_WIDTH) {
    return Math.min(MAX_TABLET_SCALE, contentWidth / TABLET_PAGE_WIDTH);
  }
  return clamp(contentWidth / PHONE_PAGE_WIDTH, MIN_PHONE_SCALE, 1);
}

/** Limits `zoom` to what the view can show, and rounds it so that a pinch reflows in steps. */
export function clampZoom(
  zoom: number,
  size: ViewSize,
  fontScale: number,
): number {
  const maxScale = (size.width - 2 * PAGE_PADDING) / MIN_PAGE_WIDTH;
  const fittingZoom = maxScale / (getBaseScale(size) * fontScale);
  const limitedZoom = Math.max(MIN_ZOOM, Math.min(zoom, MAX_ZOOM, fittingZoom));
  return Math.round(limitedZoom * ZOOM_STEPS) / ZOOM_STEPS;
}

export function getViewport(
  size: ViewSize,
  zoom: number,
  fontScale: number,
): Viewport {
  const contentWidth = size.width - 2 * PAGE_PADDING;
  const scale = Math.min(
    getBaseScale(size) * fontScale * zoom,
    contentWidth / MIN_PAGE_WIDTH,
  );
  return { scale, pageWidth: contentWidth / scale, height: size.height };
}

/**
 * Returns the scroll offset nearest to `offset` that shows the page from `top`
 * to `bottom`, in layout units. When they do not fit, it shows `top`.
 */
export function getRevealingOffset(
  offset: number,
  top: number,
  bottom: number,
  { scale, height }: Viewport,
): number {
  const minOffset = bottom * scale + PAGE_PADDING - height;
  return Math.min(Math.max(offset, minOffset), top * scale + PAGE_PADDING / 2);
}

/** Returns the part of the page to draw, in layout units: the view, and at least a step past each edge. */
export function getDrawnRange(
  offset: number,
  { scale, height }: Viewport,
): { top: number; bottom: number } {
  const step = Math.floor(offset / DRAW_STEP);
  return {
    top: ((step - 1) * DRAW_STEP) / scale,
    bottom: ((step + 2) * DRAW_STEP + height) / scale,
  };
}
