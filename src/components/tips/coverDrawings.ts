import type { ColorName } from '../../constants/theme';
import type { Paint } from '../artwork';
import type { CatalogModel, Tip } from '../../services/api/generated';

/** Paths in a 100 × 100 view box, drawn in this order. */
interface CoverDrawing {
  /** A translucent shape in `color`. */
  backPath: string;
  /** The subject: a dark shape outlined in `color`. */
  subjectPath: string;
  /** Muted strokes. */
  detailPath: string;
  /** Bright strokes. */
  highlightPath: string;
  color: ColorName;
  bodyType: CatalogModel['bodyType'];
  paint: Paint;
}

function drawCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 1 ${2 * radius} 0a${radius} ${radius} 0 1 1 ${-2 * radius} 0z`;
}

/** A rectangle whose corners have a radius of 6. */
function drawPanel(x: number, y: number, width: number, height: number) {
  return `M${x + 6} ${y}h${width - 12}q6 0 6 6v${height - 12}q0 6-6 6h${12 - width}q-6 0-6-6v${12 - height}q0-6 6-6z`;
}

export const COVER_DRAWINGS: Record<Tip['cover'], CoverDrawing> = {
  checklist: {
    backPath: 'M38 16l44 8q5 1 4 6l-9 54q-1 5-6 4l-44-8z',
    subjectPath: drawPanel(22, 18, 50, 66) + drawPanel(36, 11, 22, 13),
    detailPath: 'M46 39h17M46 54h17M46 69h11M32 69h6',
    highlightPath: 'M31 39l3 3 6-7M31 54l3 3 6-7',
    color: 'accent',
    bodyType: 'compactSuv',
    paint: 'white',
  },
  chart: {
    backPath: drawPanel(24, 16, 64, 54),
    subjectPath: drawPanel(13, 26, 68, 56),
    detailPath: 'M25 72V56M36 72V62M47 72v-7M58 72v-5M69 72v-3',
    highlightPath: `M24 38q12 15 38 19${drawCircle(66, 57, 3.5)}`,
    color: 'positive',
    bodyType: 'sedan',
    paint: 'silver',
  },
  document: {
    backPath: drawPanel(32, 11, 48, 62),
    subjectPath: drawPanel(19, 20, 50, 64),
    detailPath: 'M29 34h22M29 44h30M29 54h14M29 64h12',
    highlightPath: `${drawCircle(66, 66, 13)}M76 76l11 11`,
    color: 'premium',
    bodyType: 'fastback',
    paint: 'graphite',
  },
  tire: {
    backPath: drawCircle(59, 50, 33),
    subjectPath: drawCircle(45, 50, 33),
    detailPath: `${drawCircle(45, 50, 21)}M83 38l5-2M85 50h5M83 62l5 2`,
    highlightPath: `${drawCircle(45, 50, 5)}M45 45V32M50 48l12-4M48 54l8 10M42 54l-8 10M40 48l-12-4`,
    color: 'accent',
    bodyType: 'largeSuv',
    paint: 'blue',
  },
  coins: {
    backPath: 'M46 24a20 8 0 0 1 40 0v44a20 8 0 0 1-40 0z',
    subjectPath: drawCircle(38, 58, 26),
    detailPath:
      'M50 27q16 8 33 0M61 40q12 1 22-4M68 51q8 0 15-4M69 62q7 0 14-4',
    highlightPath: 'M25 48l6 21 7-20 7 20 6-21M22 58h32',
    color: 'positive',
    bodyType: 'cityCar',
    paint: 'green',
  },
  shield: {
    backPath: 'M57 10l29 11v25q0 25-29 37-29-12-29-37V21z',
    subjectPath: 'M46 16l29 11v25q0 25-29 37-29-12-29-37V27z',
    detailPath: 'M46 24l21 8v20q0 19-21 28-21-9-21-28V32z',
    highlightPath: 'M46 39v16M46 64v1',
    color: 'negative',
    bodyType: 'sedan',
    paint: 'red',
  },
  tag: {
    backPath: 'M55 16h26q5 0 5 5v26L58 78 26 47z',
    subjectPath: 'M46 22h26q6 0 6 6v26L49 83q-4 4-8 0L17 59q-4-4 0-8z',
    detailPath: `${drawCircle(65, 35, 4)}M68 32q8-18 20-20`,
    highlightPath: 'M33 56l8 8 13-15',
    color: 'premium',
    bodyType: 'largeSuv',
    paint: 'sand',
  },
  key: {
    backPath: 'M56 38l18-7 14 40q1 5-3 7l-8 3q-5 1-7-3z',
    subjectPath:
      'M38 30h14q12 0 11 12l-2 34q-1 12-12 12h-8q-11 0-12-12l-2-34q-1-12 11-12z',
    detailPath: `${drawCircle(52, 22, 12)}M39 70h12M41 78h8`,
    highlightPath: 'M38 51h14v10H38zM41 51v-4a4 4 0 0 1 8 0v4',
    color: 'accent',
    bodyType: 'fastback',
    paint: 'white',
  },
};
