import type { Point, Rectangle, Size } from '../Diagram';

/** Maps a diagram point to the viewport: `point * scale + (x, y)`. */
export interface Camera extends Point {
  scale: number;
}

const MAX_SCALE = 1.75;

/** The smallest scale at which the columns are comfortable to read. */
export const READABLE_SCALE = 0.8;

/** How far the diagram can be pulled past the viewport's edge, so that floating controls cover nothing for good. */
const OVERSCROLL = 72;

export function getFitScale(content: Size, viewport: Size): number {
  'worklet';
  return Math.min(1, viewport.width / content.width, viewport.height / content.height);
}

export function getOffsetRange(scaledLength: number, viewportLength: number): [number, number] {
  'worklet';
  const freeLength = viewportLength - scaledLength;
  return [Math.min(0, freeLength) - OVERSCROLL, Math.max(0, freeLength) + OVERSCROLL];
}

function clampToRange(value: number, [min, max]: [number, number]): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function clampCamera({ x, y, scale }: Camera, content: Size, viewport: Size): Camera {
  'worklet';
  return {
    x: clampToRange(x, getOffsetRange(content.width * scale, viewport.width)),
    y: clampToRange(y, getOffsetRange(content.height * scale, viewport.height)),
    scale,
  };
}

/** Scales by `factor` and keeps the diagram point under `focalPoint` in place. */
export function zoomCamera(camera: Camera, factor: number, focalPoint: Point, content: Size, viewport: Size): Camera {
  'worklet';
  const scale = clampToRange(camera.scale * factor, [getFitScale(content, viewport), MAX_SCALE]);
  const ratio = scale / camera.scale;
  const x = focalPoint.x - (focalPoint.x - camera.x) * ratio;
  const y = focalPoint.y - (focalPoint.y - camera.y) * ratio;
  return clampCamera({ x, y, scale }, content, viewport);
}

/** Centers `target` as far as that leaves no empty space, and centers a diagram that is smaller than the viewport. */
export function centerCamera(target: Rectangle, scale: number, content: Size, viewport: Size): Camera {
  function getOffset(targetCenter: number, contentLength: number, viewportLength: number): number {
    const freeLength = viewportLength - contentLength * scale;
    return freeLength >= 0 ? freeLength / 2 : clampToRange(viewportLength / 2 - targetCenter * scale, [freeLength, 0]);
  }
  return {
    x: getOffset(target.x + target.width / 2, content.width, viewport.width),
    y: getOffset(target.y + target.height / 2, content.height, viewport.height),
    scale,
  };
}

export function fitCamera(content: Size, viewport: Size): Camera {
  return centerCamera({ x: 0, y: 0, ...content }, getFitScale(content, viewport), content, viewport);
}

/** Returns the part of the diagram in the viewport, extended on each side by `overscan` times the viewport's size. */
export function getVisibleRegion(camera: Camera, overscan: number, content: Size, viewport: Size): Rectangle {
  const getX = (fraction: number): number =>
    clampToRange((fraction * viewport.width - camera.x) / camera.scale, [0, content.width]);
  const getY = (fraction: number): number =>
    clampToRange((fraction * viewport.height - camera.y) / camera.scale, [0, content.height]);
  const x = getX(-overscan);
  const y = getY(-overscan);
  return { x, y, width: getX(1 + overscan) - x, height: getY(1 + overscan) - y };
}

export function doRectanglesOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
