import type { Profile } from './profiles';
import {
  createElement,
  fillPath,
  getEllipsePath,
  strokePath,
  type Definitions,
} from './svgMarkup';

// The wheel is drawn around the origin with a radius of 100, then scaled.
const SPOKE_PAIR_COUNT = 5;
const SPOKE_PAIR_POLYGON = [
  [8, -11],
  [32, -9],
  [73, -21],
  [75, -15],
  [34, 0],
  [75, 15],
  [73, 21],
  [32, 9],
  [8, 11],
] as const;

const SPOKES = Array.from({ length: SPOKE_PAIR_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / SPOKE_PAIR_COUNT + 0.5;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const points = SPOKE_PAIR_POLYGON.map(
    ([x, y]) =>
      `${(x * cos - y * sin).toFixed(1)} ${(x * sin + y * cos).toFixed(1)}`,
  );
  return `M${points.join('L')}Z`;
}).join('');

export function drawWheels(
  { axles, wheelRadius }: Profile,
  definitions: Definitions,
): string[] {
  const tire = definitions.addRadialGradient(
    [0.3, '#050506'],
    [0.77, '#08090B'],
    [0.82, '#24262C'],
    [0.93, '#1A1C21'],
    [1, '#0B0C0F'],
  );
  const alloy = definitions.addLinearGradient(
    [-40, 75, 40, -75],
    [0, '#FFFFFF'],
    [0.5, '#BAC2CD'],
    [1, '#6C7480'],
  );
  const parts = [
    fillPath(getEllipsePath(0, 0, 100), tire),
    strokePath(getEllipsePath(0, 0, 42), '#3A3E46', 24),
    strokePath('M50 -20Q57 0 50 20', '#6B7280', 17),
    strokePath(SPOKES, '#14161B', 7),
    fillPath(SPOKES, alloy),
    strokePath(getEllipsePath(0, 0, 76), alloy, 3.5),
    strokePath(getEllipsePath(0, 0, 7), '#1A1C21', 7),
  ];
  return axles.map(x =>
    createElement(
      'g',
      {
        transform: `translate(${x} ${wheelRadius}) scale(${wheelRadius / 100})`,
      },
      parts,
    ),
  );
}
