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
  // The reflected horizon rises over each wheel arch, where the panel swells.
  const archY = Math.min(wheelRadius * 2 + 12, shoulderY - 5);
  const horizon = [
    `M0 ${archY - 30}Q${frontX - 50} ${archY - 2} ${frontX} ${archY - 1}`,
    `C${frontX + 50} ${archY} ${frontX + 50} ${archY - 14} ${middleX - 20} ${archY - 12}`,
    `S${rearX - 50} ${archY + 3} ${rearX} ${archY + 3}`,
    `Q${rearX + 50} ${archY + 3} ${length} ${archY - 12}`,
  ].join('');
  const scallopY = sillY + 17;
  const scallop = `M${frontX + 44} ${scallopY}Q${middleX} ${scallopY} ${rearX - 36} ${scallopY + 14}`;
  const glow = addRadialGradient(
    [0, highlight, 0.72],
    [0.45, highlight, 0.28],
    [1, highlight, 0],
  );
  const shadow = addRadialGradient(
    [0, shade, 0.85],
    [0.5, shade, 0.45],
    [1, shade, 0],
  );
  const flare = addRadialGradient(
    [0.72, highlight, 0.04],
    [0.76, highlight, 0.26],
    [0.79, shade, 0.26],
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
        [0, shade, 1],
        [0.2, shade, 0.5],
        [0.5, shade, 0.42],
        [0.85, shade, 0.1],
        [1, shade, 0],
      ),
    ),
    fillPath(
      `${shoulder}V${height}H0Z`,
      addLinearGradient(
        [0, shoulderY - 12, 0, height],
        [0, highlight, 0.1],
        [0.2, highlight, 0.7],
        [0.42, highlight, 0.2],
        [0.6, highlight, 0],
        [1, highlight, 0.4],
      ),
    ),
    fillPath(
      `${horizon}V${sillY}H0Z`,
      addLinearGradient(
        [middleX, shoulderY - 14, middleX + 1, shoulderY - 46],
        [0, shade, 0.42],
        [1, shade, 0],
      ),
    ),
    strokePath(shoulder, shade, 3.4, 0.1),
    strokePath(shoulder, streak, 1.1),
    fillPath(
      getEllipsePath(middleX, scallopY + 15, length * 0.3, 19),
      shadow,
      0.8,
    ),
    fillPath(
      `${scallop}V${sillY}H${frontX + 44}Z`,
      addLinearGradient(
        [middleX, scallopY + 9, middleX + 1, sillY + 4],
        [0, highlight, 0.4],
        [0.5, base, 0.55],
        [1, base, 0],
      ),
    ),
    fillPath(getEllipsePath(middleX - 30, shoulderY - 7, 130, 9), glow),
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
    strokePath(profile.outline, highlight, 9, 0.1),
    strokePath(profile.outline, streak, 2.6),
  ];
}

function drawGlass(profile: Profile, definitions: Definitions) {
  const { sideGlass, endGlass, pillars, height, shoulderY, length } = profile;
  const tint = definitions.addLinearGradient(
    [0, shoulderY + 10, 0, height],
    [0, '#0A0E14'],
    [0.4, '#202C3B'],
    [1, '#4E627B'],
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
    fillPath(pillars, BLACK, 0.8),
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
    fillPath(profile.trim, '#15171D'),
    strokePath(profile.headlamp, '#9CCBFF', 5, 0.25),
    strokePath(profile.headlamp, WHITE, 1.5),
    strokePath(profile.tailLamp, '#1E0508', 4.4),
    strokePath(profile.tailLamp, '#FF4550', 1.4),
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
    strokePath(`${housing}m5 -1l-2-4h7`, BLACK, 1.8),
    fillPath(housing, base),
    strokePath(`M${x - 6} ${y + 2.5}q8-2 17 0`, shade, 3, 0.7),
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
  const wellRadius = wheelRadius + ARCH_GAP;
  return [
    fillPath(
      `M${axles[0] - wellRadius} ${sillY}V${wheelRadius + wellRadius}H${axles[1] + wellRadius}V${sillY}l-24 -6H${axles[0] - 16}Z`,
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
