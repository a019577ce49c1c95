CREATE TABLE groups (
    id         uuid PRIMARY KEY,
    name       text NOT NULL CHECK (name <> ''),
    created_at timestamptz NOT NULL
);

CREATE TABLE memberships (
    group_id          uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id           uuid NOT NULL REFERENCES users,
    roles             text[] NOT NULL CHECK (roles <@ ARRAY['admin', 'propertyAdmin', 'financialAdmin']),
    property_admin_of uuid[] NOT NULL,
    status            text NOT NULL CHECK (status IN ('active', 'removed')),
    removed_at        timestamptz,
    PRIMARY KEY (group_id, user_id),
    CHECK ((status = 'removed') = (removed_at IS NOT NULL))
);
CREATE INDEX ON memberships (user_id);

CREATE TABLE invites (
    id         uuid PRIMARY KEY,
    group_id   uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    inviter_id uuid NOT NULL REFERENCES users,
    kind       text NOT NULL CHECK (kind IN ('email', 'link')),
    email      text,
    token      text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    used_at    timestamptz,
    revoked_at timestamptz,
    CHECK ((kind = 'email') = (email IS NOT NULL))
);
CREATE INDEX ON invites (group_id, created_at);
CREATE INDEX ON invites (email);
