import type { Database } from '../../db/pool.js';
import { getSingleRow } from '../../db/results.js';
import type { NewUser, User } from './user.js';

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
