CREATE TABLE communities (
    id   uuid PRIMARY KEY,
    name text NOT NULL CHECK (name <> '')
);

ALTER TABLE groups ADD COLUMN community_id uuid REFERENCES communities;
CREATE INDEX ON groups (community_id);

CREATE TABLE community_invites (
    group_id   uuid PRIMARY KEY REFERENCES groups ON DELETE CASCADE,
    token      text NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);
