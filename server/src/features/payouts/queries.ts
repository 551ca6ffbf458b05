import type { Database } from '../../db/pool.js';

export interface AccountRow {
  saleRequestId: string;
  ciphertext: Buffer;
  revision: number;
  updatedAt: Date;
}

export async function selectAccounts(
  database: Database,
  saleRequestIds: string[],
): Promise<AccountRow[]> {
  const { rows } = await database.query<AccountRow>({
    name: 'select-payout-accounts',
    text: `SELECT sale_request_id AS "saleRequestId", ciphertext, revision, updated_at AS "updatedAt"
           FROM payout_accounts WHERE sale_request_id = ANY($1)`,
    values: [saleRequestIds],
  });
  return rows;
}

export async function upsertAccount(
  database: Database,
  account: Omit<AccountRow, 'revision'>,
): Promise<void> {
  await database.query(
    `INSERT INTO payout_accounts (sale_request_id, ciphertext, updated_at) VALUES ($1, $2, $3)
     ON CONFLICT (sale_request_id) DO UPDATE
     SET ciphertext = $2, updated_at = $3, revision = payout_accounts.revision + 1`,
    [account.saleRequestId, account.ciphertext, account.updatedAt],
  );
}

export async function insertPayout(
  database: Database,
  payout: {
    saleRequestId: string;
    model: string;
    year: number;
    paidAt: Date;
  },
): Promise<void> {
  await database.query(
    `INSERT INTO payouts (sale_request_id, model, year, amount_krw, paid_at)
     SELECT id, $2, $3, final_offer_krw, $4 FROM sale_requests WHERE id = $1`,
    [payout.saleRequestId, payout.model, payout.year, payout.paidAt],
  );
}
