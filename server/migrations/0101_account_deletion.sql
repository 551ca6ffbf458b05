CREATE INDEX users_deletion_requested_at_index ON users (deletion_requested_at)
  WHERE deletion_requested_at IS NOT NULL;
