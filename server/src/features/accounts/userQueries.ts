import type { Database } from '../../db/pool.js';
import { getSingleRow } from '../../db/results.js';
import type { ProfileChanges } from './schemas.js';
import type { NewUser, Role, User } from './user.js';

export const USER_COLUMNS = `
  users.id, users.role, users.account_type AS "accountType", users.name, users.phone,
  users.is_phone_verified AS "isPhoneVerified", users.email, users.business_no AS "businessNo",
  users.created_at AS "createdAt", users.deletion_requested_at AS "deletionRequestedAt"`;

export async function insertUser(
  database: Database,
  user: NewUser,
  createdAt: Date,
): Promise<User> {
  return getSingleRow(
    await database.query<User>(
      `INSERT INTO users (role, account_type, name, phone, is_phone_verified, email, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       RETURNING ${USER_COLUMNS}`,
      [
        user.role,
        user.accountType,
        user.name,
        user.phone,
        user.isPhoneVerified,
        user.email,
        createdAt,
      ],
    ),
  );
}

export async function selectUserById(
  database: Database,
  userId: string,
): Promise<User | null> {
  const { rows } = await database.query<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
    [userId],
  );
  return rows[0] ?? null;
}

export async function selectUserByEmail(
  database: Database,
  email: string,
): Promise<User | null> {
  const { rows } = await database.query<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE email = $1`,
    [email],
  );
  return rows[0] ?? null;
}

export async function selectUserByVerifiedPhone(
  database: Database,
  phone: string,
): Promise<User | null> {
  const { rows } = await database.query<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE phone = $1 AND is_phone_verified`,
    [phone],
  );
  return rows[0] ?? null;
}

export async function updateRole(
  database: Database,
  userId: string,
  role: Role,
): Promise<User> {
  return getSingleRow(
    await database.query<User>(
      `UPDATE users SET role = $2
       WHERE id = $1 RETURNING ${USER_COLUMNS}`,
      [userId, role],
    ),
  );
}

/** A changed `phone` loses its verification. */
export async function updateProfile(
  database: Database,
  userId: string,
  { name, phone }: ProfileChanges,
): Promise<User> {
  return getSingleRow(
    await database.query<User>(
      `UPDATE users SET name = coalesce($2, name), phone = coalesce($3, phone),
         is_phone_verified = is_phone_verified AND phone = coalesce($3, phone)
       WHERE id = $1 RETURNING ${USER_COLUMNS}`,
      [userId, name, phone],
    ),
  );
}

export async function updateVerifiedPhone(
  database: Database,
  userId: string,
  phone: string,
): Promise<User> {
  return getSingleRow(
    await database.query<User>(
      `UPDATE users SET phone = $2, is_phone_verified = true
       WHERE id = $1 RETURNING ${USER_COLUMNS}`,
      [userId, phone],
    ),
  );
}

export async function updateEmail(
  database: Database,
  userId: string,
  email: string,
): Promise<User> {
  return getSingleRow(
    await database.query<User>(
      `UPDATE users SET email = $2
       WHERE id = $1 RETURNING ${USER_COLUMNS}`,
      [userId, email],
    ),
  );
}

/** NO KEY UPDATE conflicts with FOR SHARE but not with a foreign key check, which would risk a deadlock. */
export async function selectUserForUpdate(
  transaction: Database,
  userId: string,
): Promise<User | null> {
  const { rows } = await transaction.query<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
  return rows[0] ?? null;
}

export async function selectUserForShare(
  transaction: Database,
  userId: string,
): Promise<User | null> {
  const { rows } = await transaction.query<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR SHARE`,
    [userId],
  );
  return rows[0] ?? null;
}

export async function updateBusiness(
  database: Database,
  userId: string,
  role: Role,
  businessNo: string | null,
): Promise<void> {
  await database.query(
    'UPDATE users SET role = $2, business_no = $3 WHERE id = $1',
    [userId, role, businessNo],
  );
}

export async function selectActiveAppraisers(
  database: Database,
): Promise<User[]> {
  const { rows } = await database.query<User>({
    name: 'select-active-appraisers',
    text: `SELECT ${USER_COLUMNS} FROM users
           WHERE role = 'appraiser' AND deletion_requested_at IS NULL ORDER BY created_at, id`,
  });
  return rows;
}
