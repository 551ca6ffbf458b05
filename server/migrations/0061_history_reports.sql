-- Up Migration
CREATE TABLE history_reports (
  plate text PRIMARY KEY CHECK (plate ~ '^[0-9]{2,3}.[0-9]{4}$'),
  ownership_status text NOT NULL CHECK (ownership_status IN ('normal', 'seized', 'mortgaged')),
  maintenance jsonb NOT NULL CHECK (jsonb_typeof(maintenance) = 'array'),
  accidents jsonb NOT NULL CHECK (jsonb_typeof(accidents) = 'array'),
  inspections jsonb NOT NULL CHECK (jsonb_typeof(inspections) = 'array'),
  fetched_at timestamptz NOT NULL
);

-- Down Migration
DROP TABLE history_reports;
