import { memo } from 'react';
import type { Point, Size } from './mapCamera';

const PALETTE = {
  street: '#1E232E',
  avenue: '#313949',
  highway: '#46526A',
  block: '#11141A',
  building: '#191D26',
  park: '#12271F',
  water: '#0E2340',
  shore: '#153358',
};
const SVG_STYLE = { position: 'absolute', background: PALETTE.street } as const;
const STREET_WIDTH = 3;
const COLUMN_OFFSETS = [
  -430, -372, -330, -268, -222, -160, -118, -58, -14, 46, 92, 156, 200, 262,
  310, 368, 430,
];
const ROW_OFFSETS = [
  -330, -286, -240, -204, -158, -120, -78, -42, 8, 44, 88, 126, 170, 210, 252,
  290, 330,
];
const RIVER_PATH =
  'M-460 10C-300 -10 -220 40 -130 74S20 122 110 84S300 20 460 70';
const HIGHWAY_PATH =
  'M-460 -28C-300 -48 -210 4 -120 40S16 86 98 52S300 -18 460 32';

/** A stable pseudo-random number from 0 to 1. */
function hashNumber(value: number): number {
  return Math.abs(Math.sin(value * 12.9898) * 43758.5453) % 1;
}

/** Returns the intervals between the streets at `offsets`. */
function listIntervals(offsets: number[]) {
  return offsets.flatMap((offset, index) => {
    const nextOffset = offsets[index + 1];
    return nextOffset === undefined
      ? []
      : {
          start: offset + STREET_WIDTH / 2,
          length: nextOffset - offset - STREET_WIDTH,
        };
  });
}

const BLOCKS = listIntervals(COLUMN_OFFSETS).flatMap(column =>
  listIntervals(ROW_OFFSETS).map(row => ({
    x: column.start,
    y: row.start,
    width: column.length,
    height: row.length,
  })),
);

function CityBlock({
  x,
  y,
  width,
  height,
  seed,
}: Point & Size & { seed: number }) {
  const variation = hashNumber(seed);
  if (variation < 0.09) {
    return (
      <rect
        x={x}
        y={y}
        width={width}
        height={height}
        rx={3}
        fill={PALETTE.park}
      />
    );
  }
  const splitX = width * (0.3 + variation * 0.35);
  const splitY = height * (0.35 + hashNumber(variation) * 0.3);
  return (
    <g transform={`translate(${x} ${y})`} fill={PALETTE.building}>
      <rect width={width} height={height} rx={3} fill={PALETTE.block} />
      <rect x={5} y={5} width={splitX - 6} height={height - 10} rx={1.5} />
      <rect
        x={splitX + 2}
        y={5}
        width={width - splitX - 7}
        height={splitY - 6}
        rx={1.5}
      />
      {variation > 0.35 && (
        <rect
          x={splitX + 2}
          y={splitY + 2}
          width={width - splitX - 7}
          height={height - splitY - 7}
          rx={1.5}
        />
      )}
    </g>
  );
}

/** An invented city whose blocks and angle vary with `seed`. It shows no real geography. */
export const MapTerrain = memo(
  ({ width, height, seed }: Size & { seed: number }) => (
    <svg aria-hidden width={width} height={height} style={SVG_STYLE}>
      <g
        transform={`translate(${width / 2} ${height / 2}) rotate(${-6 - hashNumber(seed) * 12})`}
        fill="none"
      >
        {BLOCKS.map((block, index) => (
          <CityBlock key={index} {...block} seed={seed + index} />
        ))}
        <path
          d="M-430 -42H430M-430 -158H430M-430 170H430"
          stroke={PALETTE.avenue}
          strokeWidth={5}
        />
        <path d={RIVER_PATH} stroke={PALETTE.park} strokeWidth={58} />
        <path d={RIVER_PATH} stroke={PALETTE.shore} strokeWidth={40} />
        <path d={RIVER_PATH} stroke={PALETTE.water} strokeWidth={37} />
        <path
          d="M-222 -330V330M-58 -330V330M92 -330V330M262 -330V330"
          stroke={PALETTE.avenue}
          strokeWidth={5}
        />
        <path d={HIGHWAY_PATH} stroke={PALETTE.block} strokeWidth={7} />
        <path d={HIGHWAY_PATH} stroke={PALETTE.highway} strokeWidth={3.5} />
      </g>
    </svg>
  ),
);
