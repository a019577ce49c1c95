CREATE TABLE uploads (
    storage_key     uuid PRIMARY KEY,
    uploader_id     uuid NOT NULL REFERENCES users,
    width           integer NOT NULL,
    height          integer NOT NULL,
    was_attached    boolean NOT NULL,
    reference_count integer NOT NULL CHECK (reference_count >= 0),
    created_at      timestamptz NOT NULL
);
CREATE INDEX ON uploads (uploader_id) WHERE reference_count = 0;

-- Every column that references uploads has a trigger that calls this function with the column's
-- name. Unlike application code, a trigger also sees the rows that ON DELETE CASCADE removes.
CREATE FUNCTION count_upload_references() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    old_key uuid := to_jsonb(OLD) ->> TG_ARGV[0];
    new_key uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
    UPDATE uploads SET reference_count = reference_count + 1 WHERE storage_key = new_key;
    UPDATE uploads SET reference_count = reference_count - 1 WHERE storage_key = old_key;
    RETURN NULL;
END
$$;

ALTER TABLE users ADD COLUMN avatar_key uuid UNIQUE REFERENCES uploads;
CREATE TRIGGER count_upload_references AFTER INSERT OR DELETE OR UPDATE OF avatar_key ON users
    FOR EACH ROW EXECUTE FUNCTION count_upload_references('avatar_key');
