-- The row with the highest id is the active model. Earlier rows explain stored estimates.
CREATE TABLE price_models (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  version text NOT NULL UNIQUE,
  parameters jsonb NOT NULL,
  trained_at timestamptz NOT NULL
);
