import { doesLineCrossTile, listTiles } from './tiles';

test('a small pan or zoom keeps the same tiles', () => {
  const expectedTiles = [
    { x: 256, y: 0, length: 256 },
    { x: 512, y: 0, length: 256 },
  ];

  expect(listTiles({ x: 300, y: 10, width: 400, height: 200 }, 1)).toEqual(expectedTiles);
  expect(listTiles({ x: 350, y: 40, width: 360, height: 180 }, 1.1)).toEqual(expectedTiles);
});

test('a diagram of 16,000 points that is fitted to a phone needs four tiles', () => {
  expect(listTiles({ x: 0, y: 0, width: 16_000, height: 16_000 }, 390 / 16_000)).toHaveLength(4);
});

test.each([
  ['passes through', 300, true],
  ['has its marks in', 252, true],
  ['passes above', 100, false],
])('a line that %s a tile', (_description, y, expectedToCross) => {
  const points = [0, 1000].map((x) => ({ x, y }));

  expect(doesLineCrossTile({ points }, { x: 256, y: 256, length: 256 })).toBe(expectedToCross);
});
