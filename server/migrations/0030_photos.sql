CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- RESTRICT: a cascade would delete the row and leave its files in storage.
  uploader_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT,
  -- A discarded photo keeps its row until its files are deleted.
  state text NOT NULL DEFAULT 'uploaded' CHECK (state IN ('uploaded', 'attached', 'discarded')),
  created_at timestamptz NOT NULL
);

CREATE INDEX photos_uploader_id_index ON photos (uploader_id);
CREATE INDEX photos_prunable_index ON photos (state, created_at) WHERE state <> 'attached';
