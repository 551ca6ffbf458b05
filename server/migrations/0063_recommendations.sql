-- Up Migration
CREATE TABLE buyer_preferences (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  budget_krw bigint CHECK (budget_krw > 0),
  hashtags text[] NOT NULL
);

CREATE TABLE recent_views (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- Distinct, the latest first.
  listing_ids uuid[] NOT NULL CHECK (cardinality(listing_ids) <= 20)
);

-- Down Migration
DROP TABLE recent_views, buyer_preferences;
