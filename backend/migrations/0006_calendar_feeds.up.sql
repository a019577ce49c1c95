CREATE TABLE calendar_feeds (
    group_id uuid NOT NULL,
    user_id  uuid NOT NULL,
    secret   text NOT NULL UNIQUE,
    PRIMARY KEY (group_id, user_id),
    FOREIGN KEY (group_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
