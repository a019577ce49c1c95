CREATE TABLE users (
    id           uuid PRIMARY KEY,
    email        text UNIQUE, -- NULL once the account is deleted.
    display_name text NOT NULL,
    created_at   timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_requests (
    id         uuid PRIMARY KEY,
    email      text NOT NULL,
    client_ip  text NOT NULL,
    code_hash  text NOT NULL,
    token_hash text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    used_at    timestamptz
);
CREATE INDEX ON sign_in_requests (email, created_at);
CREATE INDEX ON sign_in_requests (client_ip, created_at);

CREATE TABLE sign_in_failures (
    email          text PRIMARY KEY,
    failure_count  integer NOT NULL,
    last_failed_at timestamptz NOT NULL
);
