import { centerCamera, clampCamera, fitCamera, getVisibleRegion, zoomCamera } from './camera';

const CONTENT = { width: 2000, height: 1000 };
const VIEWPORT = { width: 400, height: 600 };
const CAMERA = { x: -500, y: -200, scale: 1 };

test('fitting shows the whole diagram, centered', () => {
  expect(fitCamera(CONTENT, VIEWPORT)).toEqual({ x: 0, y: 200, scale: 0.2 });
});

test('fitting does not enlarge a small diagram', () => {
  expect(fitCamera({ width: 200, height: 100 }, VIEWPORT)).toEqual({ x: 100, y: 250, scale: 1 });
});

test('zooming keeps the point under the fingers in place', () => {
  expect(zoomCamera(CAMERA, 1.5, { x: 100, y: 100 }, CONTENT, VIEWPORT)).toEqual({ x: -800, y: -350, scale: 1.5 });
});

test('zooming out stops where the diagram fits', () => {
  expect(zoomCamera(CAMERA, 0.01, { x: 0, y: 0 }, CONTENT, VIEWPORT).scale).toBe(0.2);
});

test('the diagram cannot be dragged out of view', () => {
  expect(clampCamera({ x: 9000, y: -9000, scale: 1 }, CONTENT, VIEWPORT)).toEqual({ x: 72, y: -472, scale: 1 });
});

test('centering a table at the edge leaves no empty space', () => {
  const box = { x: 1800, y: 450, width: 200, height: 100 };

  expect(centerCamera(box, 1, CONTENT, VIEWPORT)).toEqual({ x: -1600, y: -200, scale: 1 });
});

test('the visible region ends at the edges of the diagram', () => {
  expect(getVisibleRegion(CAMERA, 0.5, CONTENT, VIEWPORT)).toEqual({ x: 300, y: 0, width: 800, height: 1000 });
});
