-- Up Migration
-- Tips are listed by descending id. Each line of a body is one block; see features/tips/article.ts.
CREATE TABLE tips (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  slug text NOT NULL UNIQUE CHECK (slug ~ '^[a-z0-9-]{1,60}$'),
  topic text NOT NULL CHECK (topic IN ('buying', 'selling')),
  cover text NOT NULL
    CHECK (cover IN ('chart', 'checklist', 'document', 'tire', 'coins', 'shield', 'key', 'tag')),
  action text NOT NULL CHECK (action IN ('browseCars', 'sellCar', 'marketPrice', 'historyLookup')),
  title_en text NOT NULL,
  title_ko text NOT NULL,
  summary_en text NOT NULL,
  summary_ko text NOT NULL,
  body_en text NOT NULL,
  body_ko text NOT NULL,
  published_at timestamptz NOT NULL
);

-- Down Migration
DROP TABLE tips;
