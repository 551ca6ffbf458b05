CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  uploader_id uuid REFERENCES users ON DELETE SET NULL,
  -- A discarded photo keeps its row until its files are deleted.
  state text NOT NULL DEFAULT 'uploaded' CHECK (state IN ('uploaded', 'attached', 'discarded')),
  created_at timestamptz NOT NULL,
  -- Refuses to delete a user whose files would stay in storage.
  CONSTRAINT photos_uploader_check CHECK (uploader_id IS NOT NULL OR state = 'discarded')
);

CREATE INDEX photos_uploader_id_index ON photos (uploader_id);
CREATE INDEX photos_prunable_index ON photos (state, created_at) WHERE state <> 'attached';
