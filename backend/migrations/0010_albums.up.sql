CREATE TABLE albums (
    id         uuid PRIMARY KEY,
    group_id   uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    creator_id uuid NOT NULL REFERENCES users,
    year       integer NOT NULL,
    title      text NOT NULL CHECK (title <> ''),
    sort_order bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON albums (group_id);

CREATE TABLE photos (
    id          uuid PRIMARY KEY,
    album_id    uuid NOT NULL REFERENCES albums ON DELETE CASCADE,
    uploader_id uuid NOT NULL REFERENCES users,
    storage_key uuid NOT NULL UNIQUE REFERENCES uploads,
    width       integer NOT NULL,
    height      integer NOT NULL,
    taken_at    timestamp,
    hidden      boolean NOT NULL,
    created_at  timestamptz NOT NULL,
    sort_order  bigint GENERATED ALWAYS AS IDENTITY
);
-- The included columns let an album's visible photos be counted from the index alone.
CREATE INDEX ON photos (album_id, sort_order) INCLUDE (id, uploader_id, hidden);
CREATE INDEX ON photos (uploader_id);
CREATE TRIGGER count_upload_references AFTER INSERT OR DELETE OR UPDATE OF storage_key ON photos
    FOR EACH ROW EXECUTE FUNCTION count_upload_references('storage_key');
