-- Holds at most one row.
CREATE TABLE encryption_key_fingerprint (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  fingerprint bytea NOT NULL
);
