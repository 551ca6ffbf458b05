import type { HistoryReport } from '../../src/features/history/schemas.js';
import type { ItemResult } from '../../src/features/listings/schemas.js';
import type { Fuel } from '../../src/features/pricing/schemas.js';
import type { LocalizedText } from '../../src/localization.js';
import { DAY_MS } from '../../src/time/clock.js';
import { addDays } from '../../src/time/koreaTime.js';
import type { Random } from './random.js';

const SERVICE_INTERVAL_KM = 12_000;
const FIRST_INSPECTION_DAYS = 4 * 365;
const INSPECTION_INTERVAL_DAYS = 2 * 365;

const GENERAL_WORK: LocalizedText[] = [
  { en: 'Cabin air filter replaced', ko: '에어컨 필터 교환' },
  { en: 'Tyres rotated and balanced', ko: '타이어 위치 교환·밸런스 조정' },
  { en: 'Brake fluid changed', ko: '브레이크액 교환' },
  { en: 'Scheduled service', ko: '정기 점검' },
];
const OIL_CHANGE = {
  en: 'Engine oil and filter changed',
  ko: '엔진 오일·필터 교환',
};

/** Each accident leaves the diagnosis findings that match its parts. */
const ACCIDENTS: {
  parts: LocalizedText[];
  findings: Record<string, ItemResult>;
}[] = [
  {
    parts: [{ en: 'Rear bumper', ko: '뒤 범퍼' }],
    findings: { rear_bumper: 'replaced' },
  },
  {
    parts: [
      { en: 'Front bumper', ko: '앞 범퍼' },
      { en: 'Front right wing', ko: '앞 오른쪽 펜더' },
    ],
    findings: { front_bumper: 'replaced', fender_right: 'repaired' },
  },
  {
    parts: [{ en: 'Rear left door', ko: '뒤 왼쪽 도어' }],
    findings: { door_panel_rear_left: 'repaired' },
  },
];

interface CarUsage {
  year: number;
  fuel: Fuel;
  mileageKm: number;
}

/** Returns a history that fits the car's age and mileage on `today`, and the findings that its accident left. */
export function generateHistory(
  random: Random,
  { year, fuel, mileageKm }: CarUsage,
  today: string,
) {
  const firstDate = `${year}-01-15`;
  const ageDays = Math.max(
    0,
    (Date.parse(today) - Date.parse(firstDate)) / DAY_MS,
  );
  const getDateAt = (fraction: number) =>
    addDays(firstDate, Math.floor(ageDays * fraction));
  const hasEngine = fuel !== 'electric' && fuel !== 'hydrogen';

  const maintenance = Array.from(
    { length: Math.floor(mileageKm / SERVICE_INTERVAL_KM) },
    (_, index) => {
      const km = (index + 1) * SERVICE_INTERVAL_KM - random.getInteger(0, 2500);
      const work =
        hasEngine && index % 2 === 0
          ? OIL_CHANGE
          : random.pickItem(GENERAL_WORK);
      return { date: getDateAt(km / mileageKm), km, work };
    },
  );
  const inspections: HistoryReport['inspections'] = [];
  for (
    let days = FIRST_INSPECTION_DAYS;
    days < ageDays;
    days += INSPECTION_INTERVAL_DAYS
  ) {
    inspections.push({ date: addDays(firstDate, days), result: 'pass' });
  }
  const accident =
    random.getNumber(0, 1) < 0.25 ? random.pickItem(ACCIDENTS) : null;
  const accidents = accident
    ? [
        {
          date: getDateAt(random.getNumber(0.2, 0.9)),
          costKrw: random.getInteger(35, 160) * 10_000,
          parts: accident.parts,
        },
      ]
    : [];
  return {
    history: { maintenance, inspections, accidents },
    findings: accident?.findings ?? {},
  };
}
