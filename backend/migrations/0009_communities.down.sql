DROP TABLE community_invites;
ALTER TABLE groups DROP COLUMN community_id;
DROP TABLE communities;
