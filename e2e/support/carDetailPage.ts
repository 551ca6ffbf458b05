import { createListing } from './listings';

export const WELL_DOCUMENTED_CAR = {
  model: 'GV80',
  color: 'blue',
  priceRatio: 0.94,
  findings: {
    front_bumper: 'replaced',
    rear_bumper: 'replaced',
    fender_right: 'repaired',
    door_panel_rear_left: 'repaired',
  },
  sensory: {
    tireTreadMm: {
      frontLeft: 4.2,
      frontRight: 2.8,
      rearLeft: 6.8,
      rearRight: 7.1,
    },
  },
  history: {
    maintenance: [
      { date: '2025-03-02', km: 24_000, work: { en: 'Service', ko: '점검' } },
    ],
    accidents: [{ date: '2024-05-01', costKrw: 1_240_000, parts: [] }],
    inspections: [{ date: '2026-01-20', result: 'pass' }],
  },
};

export async function openCar(page, backend, overrides = {}) {
  const listing = await createListing(backend, overrides);
  await page.goto(`/cars/${listing.id}`);
  return listing;
}
