import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../db/pool.js';
import type { Keyring } from '../../security/keyring.js';
import { selectAccounts, upsertAccount, type AccountRow } from './queries.js';
import type { MaskedAccount, PayoutAccount } from './schemas.js';

// These functions check no access and no state: their callers do.

const VISIBLE_DIGIT_COUNT = 4;

export interface StoredAccount {
  account: PayoutAccount;
  revision: number;
  updatedAt: Date;
}

function getAssociatedData(saleRequestId: string): string {
  return `payout-account:${saleRequestId}`;
}

function decryptAccount(keyring: Keyring, row: AccountRow): PayoutAccount {
  try {
    return JSON.parse(
      keyring.decrypt(row.ciphertext, getAssociatedData(row.saleRequestId)),
    ) as PayoutAccount;
  } catch (cause) {
    throw new Error(
      `Cannot decrypt the payout account of sale ${row.saleRequestId}: the key differs or the row was altered`,
      { cause },
    );
  }
}

export async function findAccount(
  database: Database,
  keyring: Keyring,
  saleRequestId: string,
): Promise<StoredAccount | null> {
  const [row] = await selectAccounts(database, [saleRequestId]);
  return row
    ? {
        account: decryptAccount(keyring, row),
        revision: row.revision,
        updatedAt: row.updatedAt,
      }
    : null;
}

export function maskAccount({
  bankCode,
  number,
  holder,
}: PayoutAccount): MaskedAccount {
  const maskedNumber = number
    .slice(-VISIBLE_DIGIT_COUNT)
    .padStart(number.length, '•');
  return { bankCode, maskedNumber, holder };
}

/** Returns those of `saleRequestIds` that have an account. */
export async function listSaleIdsWithAccount(
  database: Database,
  saleRequestIds: string[],
): Promise<string[]> {
  if (saleRequestIds.length === 0) {
    return [];
  }
  const rows = await selectAccounts(database, saleRequestIds);
  return rows.map(row => row.saleRequestId);
}

/** `transaction` must hold the sale request's lock. An unchanged `account` keeps its revision. */
export async function storeAccount(
  transaction: Database,
  keyring: Keyring,
  saleRequestId: string,
  account: PayoutAccount,
  now: Date,
): Promise<void> {
  const stored = await findAccount(transaction, keyring, saleRequestId);
  if (!isDeepStrictEqual(stored?.account, account)) {
    await upsertAccount(transaction, {
      saleRequestId,
      ciphertext: keyring.encrypt(
        JSON.stringify(account),
        getAssociatedData(saleRequestId),
      ),
      updatedAt: now,
    });
  }
}
