import type { Database } from '../../db/pool.js';
import type { Checkout } from './schemas.js';

export interface ReservationRow {
  id: string;
  listingId: string;
  userId: string | null;
  priceKrw: number;
  state: Checkout['status'];
  expiresAt: Date;
  /** The order placed under this reservation, unless it is cancelled. */
  orderId: string | null;
}

const SELECT_RESERVATIONS = `
  SELECT reservations.id, reservations.listing_id AS "listingId", reservations.user_id AS "userId",
    reservations.price_krw AS "priceKrw", reservations.state, expires_at AS "expiresAt", orders.id AS "orderId"
  FROM reservations
  LEFT JOIN orders ON orders.reservation_id = reservations.id AND orders.state <> 'cancelled'`;

export async function selectActiveReservationByListing(
  database: Database,
  listingId: string,
): Promise<ReservationRow | null> {
  const { rows } = await database.query<ReservationRow>(
    `${SELECT_RESERVATIONS} WHERE reservations.listing_id = $1 AND reservations.state = 'active'`,
    [listingId],
  );
  return rows[0] ?? null;
}

export async function selectActiveReservationByUser(
  database: Database,
  userId: string,
): Promise<ReservationRow | null> {
  const { rows } = await database.query<ReservationRow>(
    `${SELECT_RESERVATIONS} WHERE reservations.user_id = $1 AND reservations.state = 'active'`,
    [userId],
  );
  return rows[0] ?? null;
}

export async function selectLatestReservation(
  database: Database,
  userId: string,
  listingId: string,
): Promise<ReservationRow | null> {
  const { rows } = await database.query<ReservationRow>(
    `${SELECT_RESERVATIONS} WHERE reservations.user_id = $1 AND reservations.listing_id = $2
     ORDER BY sequence_number DESC LIMIT 1`,
    [userId, listingId],
  );
  return rows[0] ?? null;
}

/** Covers every user when `userId` is null. */
export async function selectOverdueListingIds(
  database: Database,
  now: Date,
  userId: string | null,
): Promise<string[]> {
  const { rows } = await database.query<{ listingId: string }>(
    `SELECT listing_id AS "listingId" FROM reservations
     WHERE state = 'active' AND expires_at <= $1 AND ($2::uuid IS NULL OR user_id = $2)`,
    [now, userId],
  );
  return rows.map(row => row.listingId);
}

/** Returns the listing ID of each reservation without a deposit that `userId` made after `since`. */
export async function selectUnpaidListingIds(
  database: Database,
  userId: string,
  since: Date,
): Promise<string[]> {
  const { rows } = await database.query<{ listingId: string }>(
    `SELECT listing_id AS "listingId" FROM reservations
     WHERE user_id = $1 AND created_at > $2 AND state <> 'completed'`,
    [userId, since],
  );
  return rows.map(row => row.listingId);
}

export async function insertReservation(
  transaction: Database,
  reservation: {
    listingId: string;
    userId: string;
    priceKrw: number;
    createdAt: Date;
    expiresAt: Date;
  },
): Promise<void> {
  await transaction.query(
    `INSERT INTO reservations (listing_id, user_id, price_krw, state, created_at, expires_at)
     VALUES ($1, $2, $3, 'active', $4, $5)`,
    [
      reservation.listingId,
      reservation.userId,
      reservation.priceKrw,
      reservation.createdAt,
      reservation.expiresAt,
    ],
  );
}

/** Leaves a reservation that has already ended unchanged. */
export async function closeReservation(
  transaction: Database,
  id: string,
  state: Exclude<ReservationRow['state'], 'active'>,
): Promise<void> {
  await transaction.query(
    `UPDATE reservations SET state = $2 WHERE id = $1 AND state = 'active'`,
    [id, state],
  );
}
