import { drawBody, getBodyPath } from './drawBody';
import { drawWheels } from './drawWheels';
import { paints, type Paint } from './paints';
import { profiles, type Profile } from './profiles';
import {
  createDefinitions,
  createElement,
  fillPath,
  getEllipsePath,
  strokePath,
  type Definitions,
} from './svgMarkup';
import type { BodyType } from './types';

const WIDTH = 560;
const HEIGHT = 240;
const MAXIMUM_CAR_WIDTH = 520;
const MAXIMUM_CAR_HEIGHT = 182;
const BACKDROP_SIZE = 610;

export const CAR_ARTWORK_ASPECT_RATIO = WIDTH / HEIGHT;

const backdrops = {
  dark: { wall: '#161B26', floor: '#0F1219', light: '#6F84A8' },
  light: { wall: '#B4BCC8', floor: '#9AA2AE', light: '#FFFFFF' },
};

export interface CarDrawingOptions {
  bodyType: BodyType;
  paint: Paint;
  /** Without a backdrop the drawing is transparent. With one it is square and crops to cover its viewport. */
  backdrop?: keyof typeof backdrops;
  /** Keeps definition ids unique where several drawings share a document. */
  idPrefix?: string;
}

function drawBackdrop(
  { wall, floor, light }: (typeof backdrops)['dark'],
  floorY: number,
  definitions: Definitions,
) {
  const edge = BACKDROP_SIZE / 2;
  const horizonY = floorY - 44;
  const glow = definitions.addRadialGradient(
    [0, light, 0.8],
    [0.5, light, 0.34],
    [1, light, 0],
  );
  const floorFill = definitions.addLinearGradient(
    [0, horizonY - 24, 0, horizonY + 24],
    [0, floor, 0],
    [1, floor, 0.9],
  );
  const square = `M${-edge} ${-edge}H${edge}V${edge}H${-edge}Z`;
  return [
    fillPath(square, wall),
    fillPath(getEllipsePath(0, horizonY - 40, 420, 230), glow),
    fillPath(square, floorFill),
    fillPath(getEllipsePath(0, floorY + 8, 400, 76), glow, 0.85),
  ];
}

function drawFloor(profile: Profile, paint: Paint, definitions: Definitions) {
  const { length, axles, wheelRadius } = profile;
  const addFade = (color: string, opacity: number, endY: number) =>
    definitions.addLinearGradient(
      [0, 0, 0, endY],
      [0, color, opacity],
      [1, color, 0],
    );
  const getWheelsPath = (radius: number) =>
    axles.map(x => getEllipsePath(x, wheelRadius, radius)).join('');
  const shadow = definitions.addRadialGradient(
    [0, '#000000', 0.95],
    [0.6, '#000000', 0.8],
    [0.85, '#000000', 0.25],
    [1, '#000000', 0],
  );
  return [
    createElement('g', { transform: 'scale(1 -0.6)' }, [
      fillPath(getBodyPath(profile), addFade(paints[paint].base, 0.3, 52)),
      fillPath(getWheelsPath(wheelRadius), addFade('#000000', 0.7, 50)),
      strokePath(
        getWheelsPath(wheelRadius * 0.74),
        addFade('#FFFFFF', 0.2, 40),
        2,
      ),
    ]),
    fillPath(getEllipsePath(length / 2, 8, length * 0.54, 22), shadow, 0.6),
    fillPath(getEllipsePath(length / 2, 3, length * 0.52, 8), shadow),
    ...axles.map(x => fillPath(getEllipsePath(x, 0, 40, 4), shadow)),
  ];
}

/** Returns an SVG document of a car in side view, centered on the origin and facing left. */
export function drawCar({
  bodyType,
  paint,
  backdrop,
  idPrefix = 'car',
}: CarDrawingOptions): string {
  const profile = profiles[bodyType];
  const definitions = createDefinitions(idPrefix);
  const scale = Math.min(
    MAXIMUM_CAR_WIDTH / profile.length,
    MAXIMUM_CAR_HEIGHT / profile.height,
  );
  const floorY = (profile.height * scale) / 2 - 8;
  const transform = `translate(${(-profile.length * scale) / 2} ${floorY}) scale(${scale} ${-scale})`;
  const layers = [
    ...(backdrop ? drawBackdrop(backdrops[backdrop], floorY, definitions) : []),
    createElement('g', { transform }, [
      ...drawFloor(profile, paint, definitions),
      ...drawBody(profile, paint, definitions),
      ...drawWheels(profile, definitions),
    ]),
  ];
  const width = backdrop ? BACKDROP_SIZE : WIDTH;
  const height = backdrop ? BACKDROP_SIZE : HEIGHT;
  return createElement(
    'svg',
    {
      viewBox: `${-width / 2} ${-height / 2} ${width} ${height}`,
      preserveAspectRatio: `xMidYMid ${backdrop ? 'slice' : 'meet'}`,
    },
    [definitions.getMarkup(), ...layers],
  );
}
