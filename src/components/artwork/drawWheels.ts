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
  [10, -12],
  [30, -9],
  [74, -17],
  [75, -12],
  [27, 0],
  [75, 12],
  [74, 17],
  [30, 9],
  [10, 12],
] as const;

function getSpokesPath(rotation: number): string {
  return Array.from({ length: SPOKE_PAIR_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / SPOKE_PAIR_COUNT + rotation;
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const points = SPOKE_PAIR_POLYGON.map(
      ([x, y]) =>
        `${(x * cos - y * sin).toFixed(1)} ${(x * sin + y * cos).toFixed(1)}`,
    );
    return `M${points.join('L')}Z`;
  }).join('');
}

const FACE_SPOKES = getSpokesPath(0.5);
const RECESSED_SPOKES = getSpokesPath(0.5 + Math.PI / SPOKE_PAIR_COUNT);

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
    strokePath(getEllipsePath(0, 0, 42), '#30343B', 26),
    strokePath('M50 -20Q57 0 50 20', '#6B7280', 17),
    fillPath(RECESSED_SPOKES, '#444A55'),
    strokePath(FACE_SPOKES, '#0C0D11', 6),
    fillPath(FACE_SPOKES, alloy),
    strokePath(getEllipsePath(0, 0, 76), alloy, 2.6),
    fillPath(getEllipsePath(0, 0, 13), '#14161B'),
    strokePath(getEllipsePath(0, 0, 8), alloy, 2),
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
