import { paints, type Paint } from './paints';
import type { Profile } from './profiles';
import {
  createElement,
  fillPath,
  getEllipsePath,
  strokePath,
  type Definitions,
} from './svgMarkup';

const BLACK = '#06070A';
const WHITE = '#FFFFFF';
const CHROME = '#D5DBE4';
const PLASTIC = '#1D2026';
const ARCH_GAP = 4.5;

/** Returns the underside as path data, from the rear wheel arch to the front one. */
function getUndersidePath({ axles, wheelRadius, sillY }: Profile): string {
  const radius = wheelRadius + ARCH_GAP;
  return [axles[1], axles[0]]
    .map(
      x =>
        `${x + radius} ${sillY}V${wheelRadius}a${radius} ${radius} 0 0 1 ${-2 * radius} 0V${sillY}`,
    )
    .join('L');
}

export function getBodyPath(profile: Profile): string {
  return `${profile.outline}L${getUndersidePath(profile)}Z`;
}

function drawPaint(profile: Profile, paint: Paint, definitions: Definitions) {
  const { length, height, axles, wheelRadius, sillY, shoulderY } = profile;
  const { highlight, base, shade } = paints[paint];
  const { addLinearGradient, addRadialGradient } = definitions;
  const [frontX, rearX] = axles;
  const middleX = (frontX + rearX) / 2;
  const body = getBodyPath(profile);
  const shoulder = `M0 ${shoulderY - 16}C${frontX} ${shoulderY + 3} ${middleX} ${shoulderY + 1} ${length} ${shoulderY + 8}`;
  const scallopY = sillY + 17;
  const scallop = `M${frontX + 44} ${scallopY}Q${middleX} ${scallopY} ${rearX - 36} ${scallopY + 14}`;
  const glow = addRadialGradient(
    [0, highlight, 0.6],
    [0.5, highlight, 0.24],
    [1, highlight, 0],
  );
  const shadow = addRadialGradient(
    [0, shade, 0.85],
    [0.5, shade, 0.45],
    [1, shade, 0],
  );
  const flare = addRadialGradient(
    [0.74, highlight, 0.05],
    [0.78, highlight, 0.34],
    [0.82, shade, 0.22],
    [1, shade, 0],
  );
  const streak = addLinearGradient(
    [0, 0, length, 0],
    [0.03, highlight, 0],
    [0.25, highlight, 0.95],
    [0.55, highlight, 0.5],
    [0.8, highlight, 0.95],
    [1, highlight, 0.1],
  );
  return [
    fillPath(
      body,
      addLinearGradient(
        [0, sillY, 0, shoulderY],
        [0, shade, 0.9],
        [0.2, shade, 0.25],
        [0.5, shade, 0.3],
        [0.85, shade, 0.05],
        [1, shade, 0],
      ),
    ),
    fillPath(
      `${shoulder}V${height}H0Z`,
      addLinearGradient(
        [0, shoulderY - 12, 0, height],
        [0, highlight, 0.55],
        [0.3, highlight, 0.36],
        [0.55, highlight, 0.06],
        [1, highlight, 0.4],
      ),
    ),
    strokePath(shoulder, streak, 1.1),
    fillPath(getEllipsePath(middleX, scallopY + 15, length * 0.3, 19), shadow),
    fillPath(
      `${scallop}V${sillY}H${frontX + 44}Z`,
      addLinearGradient(
        [middleX, scallopY + 9, middleX + 1, sillY + 4],
        [0, highlight, 0.5],
        [0.5, base, 0.5],
        [1, base, 0],
      ),
    ),
    fillPath(getEllipsePath(middleX - 30, shoulderY - 13, 120, 13), glow),
    ...axles.flatMap(x => [
      fillPath(getEllipsePath(x, wheelRadius * 2 + 13, 62, 13), glow),
      fillPath(getEllipsePath(x, wheelRadius, wheelRadius * 1.35 + 10), flare),
    ]),
    fillPath(
      body,
      addLinearGradient(
        [0, 0, length, 0],
        [0, shade, 0.7],
        [0.04, shade, 0.25],
        [0.14, shade, 0],
        [0.85, shade, 0],
        [0.96, shade, 0.3],
        [1, shade, 0.75],
      ),
    ),
    strokePath(profile.outline, streak, 2.4, 0.8),
  ];
}

function drawGlass(profile: Profile, definitions: Definitions) {
  const { sideGlass, endGlass, pillars, height, shoulderY, length } = profile;
  const tint = definitions.addLinearGradient(
    [0, shoulderY + 10, 0, height],
    [0, '#080B10'],
    [0.45, '#18212D'],
    [1, '#46586F'],
  );
  const glare = definitions.addLinearGradient(
    [length * 0.3, height, length * 0.72, -20],
    [0.1, WHITE, 0],
    [0.2, WHITE, 0.14],
    [0.205, WHITE, 0.02],
    [0.4, WHITE, 0],
    [0.55, WHITE, 0.1],
    [0.555, WHITE, 0],
  );
  return [
    fillPath(sideGlass + endGlass, tint),
    fillPath(pillars, BLACK, 0.85),
    fillPath(sideGlass + endGlass, glare),
    strokePath(sideGlass, BLACK, 3),
    strokePath(sideGlass, CHROME, 1, 0.85),
  ];
}

function drawTrim(profile: Profile) {
  const { axles, wheelRadius, sillY, hasCladding } = profile;
  const sill = `M${axles[0] + wheelRadius + 14} ${sillY + (hasCladding ? 7 : 3)}H${axles[1] - wheelRadius - 14}`;
  return [
    strokePath(profile.shutLines, BLACK, 0.6, 0.55),
    strokePath(
      `M${getUndersidePath(profile)}`,
      PLASTIC,
      hasCladding ? 11 : 1.5,
    ),
    strokePath(sill, PLASTIC, hasCladding ? 10 : 5),
    strokePath(sill, CHROME, 1.2, 0.6),
    fillPath(profile.trim, '#111318'),
    strokePath(profile.headlamp, '#9CCBFF', 5, 0.25),
    strokePath(profile.headlamp, WHITE, 1.8),
    strokePath(profile.tailLamp, '#3A060C', 5),
    strokePath(profile.tailLamp, '#FF3B47', 2),
  ];
}

function drawFittings({ mirror, handles, roofRail }: Profile, paint: Paint) {
  const { highlight, base, shade } = paints[paint];
  const [x, y] = mirror;
  const getHandlesPath = (offsetY: number) =>
    handles.map(point => `M${point[0] - 12} ${point[1] + offsetY}h17`).join('');
  const housing = `M${x - 8} ${y + 2}q1 9 12 10q8 0 8-5v-5q-9-3-20 0Z`;
  return [
    strokePath(getHandlesPath(-1.5), shade, 3.6, 0.8),
    strokePath(getHandlesPath(0), base, 2.8),
    strokePath(getHandlesPath(0.8), highlight, 1),
    strokePath(`${housing}m5 -1l-2-4h7`, BLACK, 2.6),
    fillPath(housing, base),
    strokePath(`M${x - 4} ${y + 7}q5 4 13 3`, highlight, 1.8, 0.8),
    roofRail ? strokePath(roofRail, '#8D95A1', 2.4) : '',
  ];
}

export function drawBody(
  profile: Profile,
  paint: Paint,
  definitions: Definitions,
): string[] {
  const { axles, wheelRadius, sillY } = profile;
  const body = getBodyPath(profile);
  const wellRadius = wheelRadius + ARCH_GAP + 1;
  return [
    fillPath(
      `M${axles[0] - wellRadius} ${sillY - 3}V${wheelRadius + wellRadius}H${axles[1] + wellRadius}V${sillY - 3}Z`,
      BLACK,
    ),
    fillPath(body, paints[paint].base),
    createElement('g', { 'clip-path': definitions.addClipPath(body) }, [
      ...drawPaint(profile, paint, definitions),
      ...drawGlass(profile, definitions),
      ...drawTrim(profile),
    ]),
    ...drawFittings(profile, paint),
  ];
}
