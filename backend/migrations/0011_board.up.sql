CREATE TABLE posts (
    id           uuid PRIMARY KEY,
    group_id     uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    -- NULL for a post that stays inside its group.
    community_id uuid REFERENCES communities,
    audience_id  uuid GENERATED ALWAYS AS (coalesce(community_id, group_id)) STORED,
    author_id    uuid NOT NULL REFERENCES users,
    body         text NOT NULL,
    hidden       boolean NOT NULL,
    edited       boolean NOT NULL,
    created_at   timestamptz NOT NULL,
    sort_order   bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON posts (audience_id, sort_order);
CREATE INDEX ON posts (group_id);
CREATE INDEX ON posts (author_id);

CREATE TABLE post_photos (
    post_id     uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    sort_order  integer NOT NULL,
    storage_key uuid NOT NULL UNIQUE REFERENCES uploads,
    PRIMARY KEY (post_id, sort_order)
);
CREATE TRIGGER count_upload_references AFTER INSERT OR DELETE OR UPDATE OF storage_key ON post_photos
    FOR EACH ROW EXECUTE FUNCTION count_upload_references('storage_key');

-- Comments, reactions and reports name their target by type and ID. Their generated columns turn
-- that pair into foreign keys, so a row is deleted with its target.
CREATE TABLE comments (
    id          uuid PRIMARY KEY,
    target_type text NOT NULL CHECK (target_type IN ('post', 'photo')),
    target_id   uuid NOT NULL,
    -- Not a foreign key, because replies stay in their thread after its first comment is deleted.
    parent_id   uuid,
    author_id   uuid NOT NULL REFERENCES users,
    group_id    uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    body        text NOT NULL CHECK (body <> ''),
    hidden      boolean NOT NULL,
    edited      boolean NOT NULL,
    created_at  timestamptz NOT NULL,
    sort_order  bigint GENERATED ALWAYS AS IDENTITY,
    post_id     uuid GENERATED ALWAYS AS (CASE target_type WHEN 'post' THEN target_id END) STORED REFERENCES posts ON DELETE CASCADE,
    photo_id    uuid GENERATED ALWAYS AS (CASE target_type WHEN 'photo' THEN target_id END) STORED REFERENCES photos ON DELETE CASCADE
);
CREATE INDEX ON comments (target_id, sort_order);
CREATE INDEX ON comments (author_id);
CREATE INDEX ON comments (group_id);
CREATE INDEX ON comments (post_id);
CREATE INDEX ON comments (photo_id);

CREATE TABLE reactions (
    target_type text NOT NULL CHECK (target_type IN ('post', 'photo', 'comment')),
    target_id   uuid NOT NULL,
    user_id     uuid NOT NULL REFERENCES users,
    emoji       text NOT NULL,
    sort_order  bigint GENERATED ALWAYS AS IDENTITY,
    post_id     uuid GENERATED ALWAYS AS (CASE target_type WHEN 'post' THEN target_id END) STORED REFERENCES posts ON DELETE CASCADE,
    photo_id    uuid GENERATED ALWAYS AS (CASE target_type WHEN 'photo' THEN target_id END) STORED REFERENCES photos ON DELETE CASCADE,
    comment_id  uuid GENERATED ALWAYS AS (CASE target_type WHEN 'comment' THEN target_id END) STORED REFERENCES comments ON DELETE CASCADE,
    PRIMARY KEY (target_id, target_type, user_id, emoji)
);
CREATE INDEX ON reactions (user_id);
CREATE INDEX ON reactions (post_id);
CREATE INDEX ON reactions (photo_id);
CREATE INDEX ON reactions (comment_id);

CREATE TABLE reports (
    id          uuid PRIMARY KEY,
    target_type text NOT NULL CHECK (target_type IN ('post', 'photo', 'comment')),
    target_id   uuid NOT NULL,
    -- The author's group, whose admins handle the report.
    group_id    uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    reporter_id uuid NOT NULL REFERENCES users,
    reason      text NOT NULL,
    status      text NOT NULL CHECK (status IN ('open', 'kept', 'removed')),
    created_at  timestamptz NOT NULL,
    post_id     uuid GENERATED ALWAYS AS (CASE target_type WHEN 'post' THEN target_id END) STORED REFERENCES posts ON DELETE CASCADE,
    photo_id    uuid GENERATED ALWAYS AS (CASE target_type WHEN 'photo' THEN target_id END) STORED REFERENCES photos ON DELETE CASCADE,
    comment_id  uuid GENERATED ALWAYS AS (CASE target_type WHEN 'comment' THEN target_id END) STORED REFERENCES comments ON DELETE CASCADE,
    UNIQUE (reporter_id, target_type, target_id)
);
CREATE INDEX ON reports (group_id, status);
CREATE INDEX ON reports (post_id);
CREATE INDEX ON reports (photo_id);
CREATE INDEX ON reports (comment_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users,
    blocked_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);

-- Posts, photos and comments in one shape. An item's subject is the post or photo that decides its
-- audience: the item itself, or what a comment is on. A join in any branch would stop PostgreSQL
-- from using that branch's primary key when the view is joined.
CREATE VIEW content_items (target_type, target_id, subject_type, subject_id, audience_id, group_id, author_id, hidden, body, photo_keys) AS
SELECT 'post'::text, id, 'post'::text, id, audience_id, group_id, author_id, hidden, body,
    ARRAY(SELECT storage_key FROM post_photos WHERE post_id = posts.id ORDER BY sort_order)
FROM posts
UNION ALL
SELECT 'photo'::text, id, 'photo'::text, id,
    (SELECT group_id FROM albums WHERE albums.id = album_id),
    (SELECT group_id FROM albums WHERE albums.id = album_id),
    uploader_id, hidden, ''::text, ARRAY[storage_key]
FROM photos
UNION ALL
SELECT 'comment'::text, id, target_type, target_id, NULL::uuid, group_id, author_id, hidden, body, '{}'::uuid[]
FROM comments;
