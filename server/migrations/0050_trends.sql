-- Up Migration
CREATE TYPE trend_metric AS ENUM ('views', 'sales');

-- Events. They reference no user, listing or order, so history outlives all three.
CREATE TABLE trend_views (
  listing_id uuid NOT NULL,
  model text NOT NULL,
  occurred_at timestamptz NOT NULL
);

CREATE TABLE trend_transactions (
  kind text NOT NULL CHECK (kind IN ('order', 'sale')),
  id uuid NOT NULL,
  model text NOT NULL,
  occurred_at timestamptz NOT NULL,
  PRIMARY KEY (kind, id)
);

-- Event counts per Korean day and month, updated in the transaction that inserts the event.
CREATE TABLE trend_rollups (
  metric trend_metric NOT NULL,
  period text NOT NULL CHECK (period IN ('day', 'month')),
  start_date date NOT NULL,
  model text NOT NULL,
  value bigint NOT NULL,
  PRIMARY KEY (metric, period, start_date, model)
);

CREATE TABLE trend_imports (
  metric trend_metric NOT NULL,
  start_date date NOT NULL CHECK (extract(day FROM start_date) = 1),
  source text NOT NULL,
  imported_at timestamptz NOT NULL,
  PRIMARY KEY (metric, start_date)
);

CREATE TABLE trend_import_values (
  metric trend_metric NOT NULL,
  start_date date NOT NULL,
  model text NOT NULL,
  value bigint NOT NULL CHECK (value >= 0),
  PRIMARY KEY (metric, start_date, model),
  FOREIGN KEY (metric, start_date) REFERENCES trend_imports ON DELETE CASCADE
);

-- De-duplication and flood caps. Each key is an HMAC with that day's salt; both are deleted after the day.
CREATE TABLE trend_view_salts (
  day date PRIMARY KEY,
  salt uuid NOT NULL DEFAULT gen_random_uuid()
);

CREATE TABLE trend_view_counters (
  day date NOT NULL,
  key bytea NOT NULL,
  view_count integer NOT NULL,
  PRIMARY KEY (day, key)
);

-- Down Migration
DROP TABLE trend_view_counters, trend_view_salts, trend_import_values, trend_imports,
  trend_rollups, trend_transactions, trend_views;
DROP TYPE trend_metric;
