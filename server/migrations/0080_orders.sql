-- Every write to these tables first locks the listing's row, which serialises the writes per car.

CREATE TABLE reservations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  listing_id uuid NOT NULL REFERENCES listings ON DELETE RESTRICT,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  price_krw bigint NOT NULL CHECK (price_krw > 0),
  -- `active` stays until a write or the job persists the expiry; `completed` means the deposit was paid.
  state text NOT NULL CHECK (state IN ('active', 'expired', 'released', 'completed')),
  -- Orders one user's reservations of a car, which can share a timestamp.
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL CHECK (expires_at > created_at)
);

CREATE UNIQUE INDEX reservations_active_listing_key ON reservations (listing_id) WHERE state = 'active';
CREATE UNIQUE INDEX reservations_active_user_key ON reservations (user_id) WHERE state = 'active';
CREATE INDEX reservations_user_id_index ON reservations (user_id, created_at);
CREATE INDEX reservations_listing_id_index ON reservations (listing_id);

CREATE DOMAIN order_state AS text CHECK (
  VALUE IN ('pending', 'deposit_paid', 'contracted', 'delivered', 'cancelled')
);
CREATE DOMAIN deposit_channel AS text CHECK (VALUE IN ('card', 'transfer'));

-- Holds no personal data, so a closed order remains as a business record after its buyer is deleted.
CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Also the transfer memo. Random, so that a mistyped number is unlikely to match another order.
  number text NOT NULL UNIQUE CHECK (number ~ '^[0-9]{8}$'),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  idempotency_key text NOT NULL,
  reservation_id uuid NOT NULL UNIQUE REFERENCES reservations ON DELETE RESTRICT,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE RESTRICT,
  state order_state NOT NULL,
  method text NOT NULL CHECK (method IN ('instalment', 'card', 'cash')),
  deposit_channel deposit_channel NOT NULL,
  price_krw bigint NOT NULL,
  deposit_krw bigint NOT NULL,
  term_months integer CHECK (term_months IN (12, 24, 36, 48, 60)),
  apr_pct double precision CHECK (apr_pct >= 0),
  monthly_krw bigint CHECK (monthly_krw >= 0),
  total_interest_krw bigint CHECK (total_interest_krw >= 0),
  created_at timestamptz NOT NULL,
  CONSTRAINT orders_idempotency_key UNIQUE (user_id, idempotency_key),
  CONSTRAINT orders_deposit_check CHECK (deposit_krw * 10 >= price_krw AND deposit_krw <= price_krw),
  CONSTRAINT orders_instalment_check CHECK (
    num_nonnulls(term_months, apr_pct, monthly_krw, total_interest_krw)
      = CASE method WHEN 'instalment' THEN 4 ELSE 0 END
  ),
  CONSTRAINT orders_deposit_channel_check CHECK (
    CASE method WHEN 'card' THEN deposit_channel = 'card' WHEN 'cash' THEN deposit_channel = 'transfer' END
  ),
  CONSTRAINT orders_buyer_check CHECK (user_id IS NOT NULL OR state IN ('delivered', 'cancelled'))
);

CREATE UNIQUE INDEX orders_listing_key ON orders (listing_id) WHERE state <> 'cancelled';
CREATE INDEX orders_listing_id_index ON orders (listing_id);
CREATE INDEX orders_state_index ON orders (state, created_at);

-- The personal data of an order, deleted with its buyer.
CREATE TABLE order_deliveries (
  order_id uuid PRIMARY KEY REFERENCES orders ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  district_code text NOT NULL,
  address_detail text NOT NULL,
  contact_phone text NOT NULL
);

CREATE INDEX order_deliveries_user_id_index ON order_deliveries (user_id);

CREATE TABLE order_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  state order_state NOT NULL,
  actor text NOT NULL CHECK (actor IN ('buyer', 'operator', 'system')),
  created_at timestamptz NOT NULL,
  UNIQUE (order_id, state)
);

CREATE TABLE deposit_payments (
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  channel deposit_channel NOT NULL,
  state text NOT NULL CHECK (state IN ('processing', 'declined', 'failed', 'paid', 'refund_due', 'refunded')),
  payment_ref text,
  attempt_count integer NOT NULL DEFAULT 0,
  attempted_at timestamptz,
  -- Set when a charge ended without a response: its request may still reach the gateway until then.
  verify_until timestamptz,
  received_at timestamptz,
  refunded_at timestamptz,
  PRIMARY KEY (order_id, channel),
  CHECK ((received_at IS NOT NULL) = (state IN ('paid', 'refund_due', 'refunded'))),
  CHECK ((refunded_at IS NOT NULL) = (state = 'refunded'))
);

CREATE UNIQUE INDEX deposit_payments_paid_key ON deposit_payments (order_id) WHERE state = 'paid';
CREATE INDEX deposit_payments_unsettled_index ON deposit_payments (state) WHERE state IN ('processing', 'refund_due');
CREATE INDEX deposit_payments_verify_until_index ON deposit_payments (verify_until) WHERE verify_until IS NOT NULL;
