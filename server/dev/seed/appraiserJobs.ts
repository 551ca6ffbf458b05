import { runInTransaction } from '../../src/db/transaction.js';
import type { User } from '../../src/features/accounts/user.js';
import {
  createUser,
  findUserByEmail,
} from '../../src/features/accounts/userService.js';
import { getDistrict } from '../../src/features/districts/service.js';
import { getSchedule } from '../../src/features/inspections/jobService.js';
import {
  attachPhotos,
  uploadPhoto,
} from '../../src/features/photos/service.js';
import {
  insertEvent,
  insertPhotoLinks,
  insertSaleRequest,
  selectIdByIdempotencyKey,
} from '../../src/features/sale-requests/queries.js';
import { lockOwnedSaleRequest } from '../../src/features/sale-requests/service.js';
import { applyTransition } from '../../src/features/sale-requests/transitionService.js';
import { estimateVehicle } from '../../src/features/vehicles/estimateService.js';
import type { Vehicle } from '../../src/features/vehicles/schemas.js';
import {
  addDays,
  getKoreaDate,
  getKoreaInstant,
} from '../../src/time/koreaTime.js';
import type { DevContext } from '../devContext.js';
import { getCarPictures, getModelPaint } from './carPictures.js';

const SELLER_NAMES = [
  '김도윤',
  '정수아',
  '최민재',
  '한지우',
  '오지호',
  '윤서연',
];

// 10:00 stays free, so that a booking for tomorrow at 10:00 also goes to the test login.
// prettier-ignore
const VISITS = [
  { daysAhead: 0, hour: 11, model: 'Grandeur', year: 2021, mileageKm: 48_200, districtCode: '11680', detail: '테헤란로 152, 지하 2층' },
  { daysAhead: 0, hour: 14, model: 'GV80', year: 2022, mileageKm: 31_500, districtCode: '11710', detail: '올림픽로 300, 정문 앞' },
  { daysAhead: 0, hour: 17, model: 'Avante', year: 2020, mileageKm: 67_900, districtCode: '11200', detail: '왕십리로 83, 야외 주차장' },
  { daysAhead: 1, hour: 13, model: 'Santa Fe', year: 2022, mileageKm: 39_000, districtCode: '11650', detail: '반포대로 58' },
  { daysAhead: 1, hour: 16, model: 'G80', year: 2021, mileageKm: 54_300, districtCode: '11170', detail: '한강대로 100' },
  { daysAhead: 3, hour: 15, model: 'Tucson', year: 2021, mileageKm: 42_700, districtCode: '11440', detail: '월드컵로 240' },
];

async function ensureSeller(context: DevContext, index: number): Promise<User> {
  const email = `visit-${index}@example.com`;
  return (
    (await findUserByEmail(context.pool, email)) ??
    createUser(
      context.pool,
      {
        email,
        phone: `+82100000007${index}`,
        isPhoneVerified: false,
        name: SELLER_NAMES[index] ?? email,
        role: 'member',
        accountType: 'individual',
      },
      context.clock.now(),
    )
  );
}

async function uploadCarPictures(
  context: DevContext,
  sellerId: string,
  { bodyType, model }: Vehicle,
): Promise<string[]> {
  const pictures = await getCarPictures(bodyType, getModelPaint(model));
  const photos = await Promise.all(
    pictures.map(({ full }) => uploadPhoto(context, sellerId, full)),
  );
  return photos.map(photo => photo.id);
}

/** Bypasses the booking service, which refuses a slot of the same day. */
async function scheduleVisit(
  context: DevContext,
  appraiserId: string,
  sellerId: string,
  {
    model,
    year,
    mileageKm,
    districtCode,
    detail,
    ...visit
  }: (typeof VISITS)[number],
  slotStart: Date,
): Promise<void> {
  const monthAndDay = getKoreaDate(slotStart).slice(5).replace('-', '');
  const estimate = await estimateVehicle(context, sellerId, {
    plate: `1${visit.hour}머${monthAndDay}`,
    model,
    year,
    mileageKm,
    trimId: null,
    options: ['navigation', 'rear_camera', 'heated_seats', 'smart_key'],
    source: 'manual',
  });
  const photoIds =
    visit.daysAhead === 0
      ? await uploadCarPictures(context, sellerId, estimate.vehicle)
      : [];
  const { lat, lng } = getDistrict(districtCode);
  const createdAt = context.clock.now();
  await runInTransaction(context.pool, async transaction => {
    const id = await insertSaleRequest(transaction, {
      userId: sellerId,
      idempotencyKey: slotStart.toISOString(),
      vehicleId: estimate.vehicle.id,
      estimateId: estimate.id,
      districtCode,
      addressDetail: detail,
      lat,
      lng,
      slotStart,
      createdAt,
    });
    await attachPhotos(transaction, sellerId, photoIds);
    await insertPhotoLinks(transaction, id, photoIds);
    await insertEvent(transaction, id, {
      state: 'requested',
      actor: 'seller',
      actorId: sellerId,
      createdAt,
    });
    await applyTransition(
      transaction,
      await lockOwnedSaleRequest(transaction, sellerId, id),
      { state: 'scheduled', actor: 'system', createdAt },
      appraiserId,
    );
  });
}

/** Gives the appraiser test login visits today and on the coming days, in slots that it has free. */
export async function seedAppraiserJobs(context: DevContext): Promise<void> {
  const { pool } = context;
  const appraiser = await findUserByEmail(pool, 'appraiser@example.com');
  if (appraiser?.role !== 'appraiser') {
    return;
  }
  const { date, today, upcoming } = await getSchedule(context, appraiser.id);
  for (const [index, visit] of VISITS.entries()) {
    const seller = await ensureSeller(context, index);
    const slotStart = getKoreaInstant(
      addDays(date, visit.daysAhead),
      visit.hour,
    );
    const isSlotTaken = [...today, ...upcoming].some(
      job => job.slotStart.getTime() === slotStart.getTime(),
    );
    const seededId = await selectIdByIdempotencyKey(
      pool,
      seller.id,
      slotStart.toISOString(),
    );
    if (!isSlotTaken && seededId === null) {
      await scheduleVisit(context, appraiser.id, seller.id, visit, slotStart);
    }
  }
}
