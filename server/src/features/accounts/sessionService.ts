import { createHash, randomBytes } from 'node:crypto';
import type { Context } from '../../context.js';
import { addMilliseconds, DAY_MS } from '../../time/clock.js';
import { insertSession, selectSessionUser } from './sessionQueries.js';
import type { User } from './user.js';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the bearer token. The database stores only its hash. */
export async function createSession(
  { pool, clock }: Context,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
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
