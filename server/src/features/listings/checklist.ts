import type { LocalizedText } from '../../localization.js';
import type { Brand, Fuel } from '../pricing/schemas.js';
import { EXTERIOR_ITEMS, FRAME_ITEMS } from './checklist-items/body.js';
import {
  ELECTRONICS_ITEMS,
  INTERIOR_ITEMS,
  PREMIUM_ELECTRONICS_ITEMS,
  PREMIUM_INTERIOR_ITEMS,
} from './checklist-items/cabin.js';
import {
  PREMIUM_ROAD_TEST_ITEMS,
  ROAD_TEST_ITEMS,
  UNDERBODY_ITEMS,
  WHEEL_ITEMS,
} from './checklist-items/chassis.js';
import type { ItemNames } from './checklist-items/positions.js';
import {
  COMBUSTION_ITEMS,
  ELECTRIC_ITEMS,
  HYBRID_ITEMS,
  HYDROGEN_ITEMS,
} from './checklist-items/powertrain.js';
import type { CategoryCode } from './schemas.js';

export interface ChecklistItem {
  code: string;
  name: LocalizedText;
}

export interface ChecklistCategory {
  code: CategoryCode;
  name: LocalizedText;
  items: ChecklistItem[];
}

interface CategoryDefinition {
  name: LocalizedText;
  items: ItemNames;
  premiumItems?: ItemNames;
}

const ENGINE_ROOM = { en: 'Engine room', ko: '엔진룸' };

const POWERTRAIN_CATEGORIES: Record<Fuel, CategoryDefinition> = {
  gasoline: { name: ENGINE_ROOM, items: COMBUSTION_ITEMS },
  diesel: { name: ENGINE_ROOM, items: COMBUSTION_ITEMS },
  lpg: { name: ENGINE_ROOM, items: COMBUSTION_ITEMS },
  hybrid: {
    name: { en: 'Engine and battery', ko: '엔진룸·배터리' },
    items: HYBRID_ITEMS,
  },
  electric: {
    name: { en: 'Motor and battery', ko: '모터·배터리' },
    items: ELECTRIC_ITEMS,
  },
  hydrogen: {
    name: { en: 'Motor and fuel cell', ko: '모터·연료전지' },
    items: HYDROGEN_ITEMS,
  },
};

function buildChecklist(brand: Brand, fuel: Fuel): ChecklistCategory[] {
  const definitions: Record<CategoryCode, CategoryDefinition> = {
    exterior: { name: { en: 'Exterior', ko: '외관' }, items: EXTERIOR_ITEMS },
    frame: { name: { en: 'Body frame', ko: '차체 골격' }, items: FRAME_ITEMS },
    interior: {
      name: { en: 'Interior', ko: '실내' },
      items: INTERIOR_ITEMS,
      premiumItems: PREMIUM_INTERIOR_ITEMS,
    },
    electronics: {
      name: { en: 'Electronics', ko: '전장·편의 장치' },
      items: ELECTRONICS_ITEMS,
      premiumItems: PREMIUM_ELECTRONICS_ITEMS,
    },
    engine_room: POWERTRAIN_CATEGORIES[fuel],
    underbody: {
      name: { en: 'Underbody', ko: '하부' },
      items: UNDERBODY_ITEMS,
    },
    wheels: {
      name: { en: 'Tyres and brakes', ko: '타이어·브레이크' },
      items: WHEEL_ITEMS,
    },
    road_test: {
      name: { en: 'Road test', ko: '주행 테스트' },
      items: ROAD_TEST_ITEMS,
      premiumItems: PREMIUM_ROAD_TEST_ITEMS,
    },
  };
  return Object.entries(definitions).map(
    ([categoryCode, { name, items, premiumItems }]) => ({
      code: categoryCode as CategoryCode,
      name,
      items: Object.entries(
        brand === 'premium' ? { ...items, ...premiumItems } : items,
      ).map(([code, [en, ko]]) => ({ code, name: { en, ko } })),
    }),
  );
}

const checklists = new Map<string, ChecklistCategory[]>();

/** 272 items for the main brand and 287 for the premium brand. */
export function getChecklist(brand: Brand, fuel: Fuel): ChecklistCategory[] {
  const key = `${brand} ${fuel}`;
  const checklist = checklists.get(key) ?? buildChecklist(brand, fuel);
  checklists.set(key, checklist);
  return checklist;
}

export function listItemCodes(brand: Brand, fuel: Fuel): string[] {
  return getChecklist(brand, fuel).flatMap(({ items }) =>
    items.map(item => item.code),
  );
}
