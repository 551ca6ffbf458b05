export const paints = {
  white: { highlight: '#FFFFFF', base: '#DDE2E9', shade: '#5E6775' },
  silver: { highlight: '#F4F7FB', base: '#9FA8B4', shade: '#363C47' },
  graphite: { highlight: '#C2CBD8', base: '#555D6A', shade: '#181B21' },
  black: { highlight: '#B0BDD3', base: '#282D37', shade: '#08090C' },
  blue: { highlight: '#B4DAFF', base: '#2468C8', shade: '#081A40' },
  red: { highlight: '#FFA9A0', base: '#AE1A28', shade: '#33050C' },
  green: { highlight: '#B5DCCB', base: '#32614F', shade: '#0A1C17' },
  sand: { highlight: '#FFF5E0', base: '#B7A483', shade: '#463B2A' },
} as const;

export type Paint = keyof typeof paints;

const MODEL_PAINTS: Record<string, Paint> = {
  avante: 'blue',
  casper: 'green',
  g70: 'red',
  g80: 'silver',
  g90: 'graphite',
  grandeur: 'white',
  gv60: 'sand',
  gv70: 'red',
  gv80: 'green',
  ioniq5: 'silver',
  ioniq6: 'white',
  kona: 'blue',
  nexo: 'graphite',
  palisade: 'white',
  santafe: 'sand',
  sonata: 'red',
  staria: 'silver',
  tucson: 'white',
  venue: 'sand',
};

/** Returns the paint of a catalog model, or silver for an unknown one. Ignores case and separators. */
export function getModelPaint(model: string): Paint {
  return MODEL_PAINTS[model.toLowerCase().replace(/\W/g, '')] ?? 'silver';
}
