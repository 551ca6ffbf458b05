import { parse } from 'react-native-svg';
import { drawCar } from '../drawCar';
import { getModelPaint } from '../paints';
import { profiles } from '../profiles';
import type { BodyType } from '../types';

const BODY_TYPES = Object.keys(profiles) as BodyType[];

function getIds(idPrefix: string): string[] {
  const svg = drawCar({ bodyType: 'sedan', paint: 'red', idPrefix });
  return svg.match(/ id="[^"]+"/g) ?? [];
}

it.each(BODY_TYPES)('draws a %s that react-native-svg parses', bodyType => {
  const svg = drawCar({ bodyType, paint: 'blue', backdrop: 'dark' });
  expect(parse(svg)?.tag).toBe('svg');
});

it('shares no definition id between drawings with different prefixes', () => {
  const ids = [...getIds('first'), ...getIds('second')];
  expect(new Set(ids).size).toBe(ids.length);
});

it('finds the paint of a model whose name has a space', () => {
  expect(getModelPaint('Santa Fe')).toBe('sand');
});

it('paints an unknown model silver', () => {
  expect(getModelPaint('Pony')).toBe('silver');
});
