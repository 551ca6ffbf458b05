import type { AppContext, Context } from '../../context.js';
import {
  acquireTransactionLock,
  runInTransaction,
} from '../../db/transaction.js';
import type { Language } from '../../localization.js';
import { addMilliseconds, MINUTE_MS } from '../../time/clock.js';
import { deleteExpiredCodes } from './codeQueries.js';
import { consumeCode, sendCode } from './codeService.js';
import { createSignUpExpiredError } from './errors.js';
import type {
  CodeDelivery,
  CodeSubmission,
  Contact,
  Session,
  SignInResult,
  SignUpRequest,
} from './schemas.js';
import { deleteExpiredSessions } from './sessionQueries.js';
import { createSession } from './sessionService.js';
import {
  deleteExpiredSignUpTokens,
  deleteSignUpToken,
  insertSignUpToken,
} from './signUpQueries.js';
import { generateToken, hashToken } from './tokens.js';
import type { NewUser } from './user.js';
import { createUser, findUserByContact } from './userService.js';

const SIGN_UP_TOKEN_LIFETIME_MS = 30 * MINUTE_MS;

export function sendSignInCode(
  context: AppContext,
  contact: Contact,
  clientAddress: string,
  language: Language,
): Promise<CodeDelivery> {
  return sendCode(
    context,
    { contact, scope: 'signIn', clientAddress },
    language,
  );
}

export async function verifySignInCode(
  context: Context,
  { contact, code }: CodeSubmission,
  clientAddress: string,
): Promise<SignInResult> {
  const { pool, clock } = context;
  await consumeCode(context, { contact, scope: 'signIn', clientAddress }, code);

  const user = await findUserByContact(pool, contact);
  if (user !== null) {
    const token = await createSession(context, user.id);
    return { status: 'signedIn', session: { token, user } };
  }
  const signUpToken = generateToken();
  const expiresAt = addMilliseconds(clock.now(), SIGN_UP_TOKEN_LIFETIME_MS);
  await insertSignUpToken(pool, hashToken(signUpToken), contact, expiresAt);
  return { status: 'signUpRequired', signUpToken };
}

/** A sign-up by SMS stores the verified number, whatever `phone` the form carries. */
function buildNewUser(
  { channel, recipient }: Contact,
  { name, phone, accountType }: SignUpRequest,
): NewUser {
  const contactFields =
    channel === 'sms'
      ? { phone: recipient, isPhoneVerified: true, email: null }
      : { phone, isPhoneVerified: false, email: recipient };
  return { role: 'member', accountType, name, ...contactFields };
}

export async function signUp(
  context: Context,
  request: SignUpRequest,
): Promise<Session> {
  const now = context.clock.now();
  const user = await runInTransaction(context.pool, async transaction => {
    const contact = await deleteSignUpToken(
      transaction,
      hashToken(request.signUpToken),
      now,
    );
    if (contact === null) {
      throw createSignUpExpiredError();
    }
    // The same person can hold a token on a second device; both then receive the one account.
    await acquireTransactionLock(transaction, `contact:${contact.recipient}`);
    return (
      (await findUserByContact(transaction, contact)) ??
      createUser(transaction, buildNewUser(contact, request), now)
    );
  });
  return { token: await createSession(context, user.id), user };
}

export async function pruneExpiredCredentials({
  pool,
  clock,
}: Context): Promise<void> {
  const now = clock.now();
  await deleteExpiredCodes(pool, now);
  await deleteExpiredSignUpTokens(pool, now);
  await deleteExpiredSessions(pool, now);
}
