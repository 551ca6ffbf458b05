CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  role text NOT NULL CHECK (role IN ('member', 'corporate', 'appraiser')),
  -- The type chosen at sign-up. It grants nothing: only an operator sets role = 'corporate'.
  account_type text NOT NULL DEFAULT 'individual' CHECK (account_type IN ('individual', 'corporate')),
  name text NOT NULL,
  phone text NOT NULL CHECK (phone ~ '^\+[1-9][0-9]{6,14}$'),
  is_phone_verified boolean NOT NULL DEFAULT false,
  -- Stored only after verification by a one-time code.
  email text UNIQUE CHECK (email = lower(email)),
  business_no text CHECK (business_no ~ '^[0-9]{10}$'),
  created_at timestamptz NOT NULL,
  deletion_requested_at timestamptz,
  CONSTRAINT users_sign_in_method_check CHECK (is_phone_verified OR email IS NOT NULL)
);

-- An unverified number is contact information: it neither opens nor blocks an account.
CREATE UNIQUE INDEX users_verified_phone_key ON users (phone) WHERE is_phone_verified;

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- Both hashes are keyed, so a copy of this table reveals neither recipients nor codes.
CREATE TABLE one_time_codes (
  recipient_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  sent_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Proof that a recipient without an account was verified, until its sign-up form is submitted.
CREATE TABLE sign_up_tokens (
  token_hash bytea PRIMARY KEY,
  channel text NOT NULL CHECK (channel IN ('sms', 'email')),
  recipient text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Column names and order are those of rate-limiter-flexible's PostgreSQL store.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
