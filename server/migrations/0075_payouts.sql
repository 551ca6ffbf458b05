-- The bank, number and holder, as one AES-256-GCM ciphertext bound to sale_request_id. Erased with the seller.
CREATE TABLE payout_accounts (
  sale_request_id uuid PRIMARY KEY REFERENCES sale_requests ON DELETE CASCADE,
  ciphertext bytea NOT NULL,
  -- Incremented by each correction. The operator confirms a payout against the revision that they listed.
  revision integer NOT NULL DEFAULT 1,
  updated_at timestamptz NOT NULL
);

-- The record of each paid sale. It has no personal data and no foreign key, so it outlives the seller's account.
CREATE TABLE payouts (
  sale_request_id uuid PRIMARY KEY,
  model text NOT NULL,
  year integer NOT NULL,
  amount_krw bigint NOT NULL CHECK (amount_krw > 0),
  paid_at timestamptz NOT NULL
);

CREATE INDEX sale_requests_accepted_index ON sale_requests (updated_at) WHERE state = 'accepted';
