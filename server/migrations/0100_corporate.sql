-- A member's claim to act for a business. Verification copies the number to users.business_no and sets the role.
CREATE TABLE business_registrations (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- Not unique: colleagues share a number, and an unverified claim must not lock out its owner.
  business_no text NOT NULL CHECK (business_no ~ '^[0-9]{10}$'),
  company text NOT NULL CHECK (company <> ''),
  state text NOT NULL CHECK (state IN ('pending', 'verified', 'rejected')),
  submitted_at timestamptz NOT NULL
);

CREATE TABLE corporate_inquiries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  idempotency_key text NOT NULL,
  business_no text NOT NULL CHECK (business_no ~ '^[0-9]{10}$'),
  company text NOT NULL CHECK (company <> ''),
  contact_phone text NOT NULL,
  vehicle_count integer NOT NULL CHECK (vehicle_count > 0),
  direction text NOT NULL CHECK (direction IN ('buy', 'sell')),
  state text NOT NULL DEFAULT 'new' CHECK (state IN ('new', 'contacted', 'closed')),
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, idempotency_key)
);

CREATE INDEX corporate_inquiries_state_index ON corporate_inquiries (state, sequence_number);
