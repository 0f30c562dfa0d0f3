export const MAX_SCALE = 5;

interface Size {
  width: number;
  height: number;
}

/** A scale about the centre of the viewport, followed by a translation. */
export interface ZoomTransform {
  scale: number;
  x: number;
  y: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Moves the content by `offset`, but no edge of it into the viewport. */
export function applyPan(
  { scale, x, y }: ZoomTransform,
  offset: { x: number; y: number },
  viewport: Size,
): ZoomTransform {
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    scale,
    x: clampValue(x + offset.x, -maxX, maxX),
    y: clampValue(y + offset.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, and keeps the content under `focus`, a viewport position, in place. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focus: { x: number; y: number },
  viewport: Size,
): ZoomTransform {
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const offset = {
    x: (viewport.width / 2 + transform.x - focus.x) * growth,
    y: (viewport.height / 2 + transform.y - focus.y) * growth,
  };
  return applyPan({ ...transform, scale }, offset, viewport);
}
