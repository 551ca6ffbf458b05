import type { Context } from '../../context.js';
import { addMilliseconds, DAY_MS } from '../../time/clock.js';
import {
  deleteSession,
  insertSession,
  selectSessionUser,
} from './sessionQueries.js';
import { generateToken, hashToken } from './tokens.js';
import type { User } from './user.js';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

/** Returns the bearer token. The database stores only its hash. */
export async function createSession(
  { pool, clock }: Context,
  userId: string,
): Promise<string> {
  const token = generateToken();
  await insertSession(
    pool,
    hashToken(token),
    userId,
    addMilliseconds(clock.now(), SESSION_LIFETIME_MS),
  );
  return token;
}

export function findSessionUser(
  { pool, clock }: Context,
  token: string,
): Promise<User | null> {
  return selectSessionUser(pool, hashToken(token), clock.now());
}

export function revokeSession({ pool }: Context, token: string): Promise<void> {
  return deleteSession(pool, hashToken(token));
}
