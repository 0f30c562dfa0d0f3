import {
  applyPan,
  applyZoom,
  IDENTITY_TRANSFORM,
  MAX_SCALE,
} from './zoomTransform';

const VIEWPORT = { width: 200, height: 400 };
const TOP_LEFT = { x: 0, y: 0 };

it('keeps the focus in place while zooming', () => {
  expect(applyZoom(IDENTITY_TRANSFORM, 2, TOP_LEFT, VIEWPORT)).toEqual({
    scale: 2,
    x: 100,
    y: 200,
  });
});

it.each([
  [0.1, 1],
  [100, MAX_SCALE],
])('limits a zoom by %d to the scale %d', (factor, expectedScale) => {
  const { scale } = applyZoom(IDENTITY_TRANSFORM, factor, TOP_LEFT, VIEWPORT);

  expect(scale).toBe(expectedScale);
});

it('stops a pan at the edge of the content', () => {
  const transform = { scale: 2, x: 0, y: 0 };

  expect(applyPan(transform, { x: -500, y: 30 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 30,
  });
});
