-- Up Migration
CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders the newest first and breaks the ties of every other sort.
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  -- Incremented by each import, because servers cache a listing's description by revision.
  revision integer NOT NULL DEFAULT 1,
  plate text NOT NULL CHECK (plate ~ '^[0-9]{2,3}.[0-9]{4}$'),
  brand text NOT NULL CHECK (brand IN ('main', 'premium')),
  model text NOT NULL,
  -- Names and body type are copied from the catalog, which a later price model may change.
  model_name jsonb NOT NULL,
  body_type text NOT NULL,
  year integer NOT NULL,
  trim_id text,
  trim_name jsonb,
  fuel text NOT NULL,
  color text NOT NULL,
  mileage_km integer NOT NULL CHECK (mileage_km >= 0),
  price_krw bigint NOT NULL CHECK (price_krw > 0),
  options text[] NOT NULL,
  hashtags text[] NOT NULL,
  photo_files text[] NOT NULL CHECK (cardinality(photo_files) > 0),
  state text NOT NULL DEFAULT 'available' CHECK (state IN ('available', 'reserved', 'sold', 'withdrawn')),
  reserved_by uuid REFERENCES users ON DELETE SET NULL,
  -- Null on a reserved listing: the reservation does not expire.
  reserved_until timestamptz,
  listed_at timestamptz NOT NULL,
  CONSTRAINT listings_reservation_check CHECK (state = 'reserved' OR (reserved_by IS NULL AND reserved_until IS NULL)),
  UNIQUE (id, brand)
);

CREATE UNIQUE INDEX listings_unsold_plate_key ON listings (plate) WHERE state <> 'sold';
CREATE INDEX listings_sold_plate_index ON listings (plate) WHERE state = 'sold';
CREATE INDEX listings_reserved_by_index ON listings (reserved_by) WHERE reserved_by IS NOT NULL;
CREATE INDEX listings_reserved_until_index ON listings (reserved_until) WHERE reserved_until IS NOT NULL;

-- Search has two indexes per sort: across models and within one. The trailing keys and included columns
-- let a page skip the rows that fail a filter without reading the table.
CREATE INDEX listings_newest_index ON listings (sequence_number, year, price_krw, mileage_km, brand)
  INCLUDE (fuel, color, hashtags, id, revision, state, reserved_until) WHERE state IN ('available', 'reserved');
CREATE INDEX listings_price_index ON listings (price_krw, sequence_number, year, mileage_km, brand)
  INCLUDE (fuel, color, hashtags, id, revision, state, reserved_until) WHERE state IN ('available', 'reserved');
CREATE INDEX listings_mileage_index ON listings (mileage_km, sequence_number, year, price_krw, brand)
  INCLUDE (fuel, color, hashtags, id, revision, state, reserved_until) WHERE state IN ('available', 'reserved');
CREATE INDEX listings_year_index ON listings (year, sequence_number, price_krw, mileage_km, brand)
  INCLUDE (fuel, color, hashtags, id, revision, state, reserved_until) WHERE state IN ('available', 'reserved');
CREATE INDEX listings_model_newest_index ON listings (model, sequence_number, year, price_krw, mileage_km)
  INCLUDE (fuel, color, hashtags, id, revision, state, reserved_until) WHERE state IN ('available', 'reserved');
CREATE INDEX listings_model_price_index ON listings (model, price_krw, sequence_number, year, mileage_km)
  INCLUDE (fuel, color, hashtags, id, revision, state, reserved_until) WHERE state IN ('available', 'reserved');
CREATE INDEX listings_model_mileage_index ON listings (model, mileage_km, sequence_number, year, price_krw)
  INCLUDE (fuel, color, hashtags, id, revision, state, reserved_until) WHERE state IN ('available', 'reserved');
CREATE INDEX listings_model_year_index ON listings (model, year, sequence_number, price_krw, mileage_km)
  INCLUDE (fuel, color, hashtags, id, revision, state, reserved_until) WHERE state IN ('available', 'reserved');
CREATE INDEX listings_trim_index ON listings (trim_id) WHERE state IN ('available', 'reserved');
CREATE INDEX listings_hashtags_index ON listings USING gin (hashtags) WHERE state IN ('available', 'reserved');

-- Separate from listings, where frequent updates would defeat the index-only scans.
CREATE TABLE listing_view_counts (
  listing_id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
  view_count integer NOT NULL
);

CREATE TABLE diagnoses (
  listing_id uuid PRIMARY KEY,
  brand text NOT NULL,
  item_total integer NOT NULL,
  -- Item code to result. The names are in the server's checklist.
  items jsonb NOT NULL,
  -- The items that did not pass, so that Car Detail does not read the whole checklist.
  findings jsonb NOT NULL GENERATED ALWAYS AS (jsonb_path_query_array(items, '$.keyvalue() ? (@.value != "pass")')) STORED,
  inspected_on date NOT NULL,
  CONSTRAINT diagnoses_listing_brand_fkey FOREIGN KEY (listing_id, brand) REFERENCES listings (id, brand)
    ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  CONSTRAINT diagnoses_brand_total_check CHECK ((brand, item_total) IN (('main', 272), ('premium', 287))),
  CONSTRAINT diagnoses_item_count_check CHECK (
    item_total = jsonb_array_length(jsonb_path_query_array(items, '$.*'))
    AND NOT items @? '$.* ? (@.type() != "string" || (@ != "pass" && @ != "repaired" && @ != "replaced"))'
  )
);

CREATE TABLE sensory_readings (
  listing_id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
  -- Front left, front right, rear left, rear right.
  tire_tread_mm double precision[] NOT NULL CHECK (cardinality(tire_tread_mm) = 4 AND 0 <= ALL (tire_tread_mm)),
  air_quality_index integer NOT NULL CHECK (air_quality_index BETWEEN 0 AND 500),
  engine_noise_db double precision NOT NULL CHECK (engine_noise_db > 0),
  engine_audio_file text NOT NULL
);

-- Down Migration
DROP TABLE sensory_readings, diagnoses, listing_view_counts, listings;
