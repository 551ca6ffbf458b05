import type { Database } from '../../db/pool.js';
import { getSingleRow } from '../../db/results.js';
import type { Business, Inquiry, NewInquiry, Registration } from './schemas.js';
import type { InquiryState, RegistrationState } from './states.js';

const REGISTRATION_COLUMNS = `business_registrations.business_no AS "businessNo", company, state, submitted_at AS "submittedAt"`;
const INQUIRY_COLUMNS = `
  corporate_inquiries.id, corporate_inquiries.business_no AS "businessNo", company, contact_phone AS "contactPhone",
  vehicle_count AS "vehicleCount", direction, state, corporate_inquiries.created_at AS "createdAt"`;

interface MemberColumns {
  userId: string;
  name: string;
}

export async function selectRegistration(
  database: Database,
  userId: string,
): Promise<Registration | null> {
  const { rows } = await database.query<Registration>(
    `SELECT ${REGISTRATION_COLUMNS} FROM business_registrations WHERE user_id = $1`,
    [userId],
  );
  return rows[0] ?? null;
}

export async function selectRegistrationsByState(
  database: Database,
  state: RegistrationState,
) {
  const { rows } = await database.query<
    Registration & MemberColumns & { phone: string }
  >(
    `SELECT ${REGISTRATION_COLUMNS}, user_id AS "userId", name, phone
     FROM business_registrations JOIN users ON users.id = user_id WHERE state = $1 ORDER BY submitted_at, user_id`,
    [state],
  );
  return rows;
}

export async function upsertPendingRegistration(
  database: Database,
  userId: string,
  { businessNo, company }: Business,
  submittedAt: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO business_registrations (user_id, business_no, company, state, submitted_at)
     VALUES ($1, $2, $3, 'pending', $4)
     ON CONFLICT (user_id) DO UPDATE SET business_no = $2, company = $3, state = 'pending', submitted_at = $4`,
    [userId, businessNo, company, submittedAt],
  );
}

export async function updateRegistrationState(
  database: Database,
  userId: string,
  state: RegistrationState,
): Promise<void> {
  await database.query(
    'UPDATE business_registrations SET state = $2 WHERE user_id = $1',
    [userId, state],
  );
}

export async function insertInquiry(
  database: Database,
  userId: string,
  inquiry: NewInquiry,
  createdAt: Date,
): Promise<Inquiry> {
  return getSingleRow(
    await database.query<Inquiry>(
      `INSERT INTO corporate_inquiries
         (user_id, idempotency_key, business_no, company, contact_phone, vehicle_count, direction, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING ${INQUIRY_COLUMNS}`,
      [
        userId,
        inquiry.idempotencyKey,
        inquiry.businessNo,
        inquiry.company,
        inquiry.contactPhone,
        inquiry.vehicleCount,
        inquiry.direction,
        createdAt,
      ],
    ),
  );
}

export async function selectInquiryByIdempotencyKey(
  database: Database,
  userId: string,
  idempotencyKey: string,
): Promise<Inquiry | null> {
  const { rows } = await database.query<Inquiry>(
    `SELECT ${INQUIRY_COLUMNS} FROM corporate_inquiries WHERE user_id = $1 AND idempotency_key = $2`,
    [userId, idempotencyKey],
  );
  return rows[0] ?? null;
}

export async function selectUserInquiries(
  database: Database,
  userId: string,
  limit: number,
): Promise<Inquiry[]> {
  const { rows } = await database.query<Inquiry>(
    `SELECT ${INQUIRY_COLUMNS} FROM corporate_inquiries
     WHERE user_id = $1 ORDER BY state = 'closed', sequence_number DESC LIMIT $2`,
    [userId, limit],
  );
  return rows;
}

export async function selectInquiriesByState(
  database: Database,
  states: InquiryState[],
) {
  const { rows } = await database.query<
    Inquiry & MemberColumns & { isVerified: boolean }
  >(
    `SELECT ${INQUIRY_COLUMNS}, user_id AS "userId", name,
       users.business_no IS NOT DISTINCT FROM corporate_inquiries.business_no AS "isVerified"
     FROM corporate_inquiries JOIN users ON users.id = user_id WHERE state = ANY ($1) ORDER BY sequence_number`,
    [states],
  );
  return rows;
}

export async function lockInquiry(
  transaction: Database,
  id: string,
): Promise<Inquiry | null> {
  const { rows } = await transaction.query<Inquiry>(
    `SELECT ${INQUIRY_COLUMNS} FROM corporate_inquiries WHERE id = $1 FOR UPDATE`,
    [id],
  );
  return rows[0] ?? null;
}

export async function updateInquiryState(
  database: Database,
  id: string,
  state: InquiryState,
): Promise<void> {
  await database.query(
    'UPDATE corporate_inquiries SET state = $2 WHERE id = $1',
    [id, state],
  );
}
