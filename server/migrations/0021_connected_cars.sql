CREATE TABLE connected_car_links (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- AES-256-GCM. Null once the maker has refused the token.
  encrypted_token bytea,
  plate text NOT NULL,
  model text NOT NULL,
  year integer NOT NULL,
  linked_at timestamptz NOT NULL
);

-- The `state` values of consents in progress.
CREATE TABLE connected_car_consents (
  state_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX connected_car_consents_user_id_index ON connected_car_consents (user_id);
