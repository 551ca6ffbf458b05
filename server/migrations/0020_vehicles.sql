-- A user's car, with the details that it was last priced with.
CREATE TABLE owned_vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  plate text CHECK (plate ~ '^[0-9]{2,3}.[0-9]{4}$'),
  brand text NOT NULL CHECK (brand IN ('main', 'premium')),
  model text NOT NULL,
  year integer NOT NULL,
  trim_id text,
  mileage_km integer NOT NULL CHECK (mileage_km >= 0),
  options text[] NOT NULL,
  source text NOT NULL CHECK (source IN ('connected', 'manual')),
  -- The plate, or the model and year of a car entered without one.
  identity_key text NOT NULL GENERATED ALWAYS AS (coalesce(plate, model || ' ' || year::text)) STORED,
  -- False once the user has removed the car from My cars. Its estimates and sale requests remain.
  is_listed boolean NOT NULL DEFAULT true,
  CONSTRAINT owned_vehicles_connected_plate_check CHECK (source = 'manual' OR plate IS NOT NULL),
  -- Unique per user only: typing someone else's plate must not lock its owner out.
  CONSTRAINT owned_vehicles_identity_key UNIQUE (user_id, identity_key)
);

-- Never updated, so a later estimate cannot change the car or the price under a sale request.
CREATE TABLE estimates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  vehicle_id uuid NOT NULL REFERENCES owned_vehicles ON DELETE CASCADE,
  vehicle_snapshot jsonb NOT NULL,
  model_value_krw bigint NOT NULL,
  option_lines jsonb NOT NULL,
  base_krw bigint NOT NULL,
  low_krw bigint NOT NULL,
  high_krw bigint NOT NULL,
  listing_count integer NOT NULL,
  data_month text NOT NULL,
  model_version text NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK (0 < low_krw AND low_krw <= base_krw AND base_krw <= high_krw)
);

CREATE INDEX estimates_vehicle_id_index ON estimates (vehicle_id, sequence_number DESC);
