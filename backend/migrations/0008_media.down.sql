DROP FUNCTION count_upload_references CASCADE;
ALTER TABLE users DROP COLUMN avatar_key;
DROP TABLE uploads;
