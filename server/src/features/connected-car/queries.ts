import type { Database } from '../../db/pool.js';

export interface LinkRow {
  encryptedToken: Buffer | null;
  plate: string;
  model: string;
  year: number;
  linkedAt: Date;
}

export async function selectLink(
  database: Database,
  userId: string,
): Promise<LinkRow | null> {
  const { rows } = await database.query<LinkRow>(
    `SELECT encrypted_token AS "encryptedToken", plate, model, year, linked_at AS "linkedAt"
     FROM connected_car_links WHERE user_id = $1`,
    [userId],
  );
  return rows[0] ?? null;
}

export async function upsertLink(
  database: Database,
  userId: string,
  link: LinkRow,
): Promise<void> {
  await database.query(
    `INSERT INTO connected_car_links (user_id, encrypted_token, plate, model, year, linked_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id) DO UPDATE
     SET encrypted_token = $2, plate = $3, model = $4, year = $5, linked_at = $6`,
    [
      userId,
      link.encryptedToken,
      link.plate,
      link.model,
      link.year,
      link.linkedAt,
    ],
  );
}

export async function updateLinkPlate(
  database: Database,
  userId: string,
  encryptedToken: Buffer,
  plate: string,
): Promise<void> {
  await database.query(
    'UPDATE connected_car_links SET plate = $3 WHERE user_id = $1 AND encrypted_token = $2',
    [userId, encryptedToken, plate],
  );
}

/** Matches on `encryptedToken`, so a token stored by a concurrent relink is kept. */
export async function clearLinkToken(
  database: Database,
  userId: string,
  encryptedToken: Buffer,
): Promise<void> {
  await database.query(
    'UPDATE connected_car_links SET encrypted_token = NULL WHERE user_id = $1 AND encrypted_token = $2',
    [userId, encryptedToken],
  );
}

export async function deleteLink(
  database: Database,
  userId: string,
): Promise<void> {
  await database.query('DELETE FROM connected_car_links WHERE user_id = $1', [
    userId,
  ]);
}

export async function insertConsent(
  database: Database,
  userId: string,
  stateHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await database.query(
    'INSERT INTO connected_car_consents (user_id, state_hash, expires_at) VALUES ($1, $2, $3)',
    [userId, stateHash, expiresAt],
  );
}

/** Deletes the user's unexpired consent and returns whether it existed. */
export async function consumeConsent(
  database: Database,
  userId: string,
  stateHash: Buffer,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'DELETE FROM connected_car_consents WHERE user_id = $1 AND state_hash = $2 AND expires_at > $3',
    [userId, stateHash, now],
  );
  return rowCount === 1;
}

export async function deleteExpiredConsents(
  database: Database,
  now: Date,
): Promise<void> {
  await database.query(
    'DELETE FROM connected_car_consents WHERE expires_at <= $1',
    [now],
  );
}
