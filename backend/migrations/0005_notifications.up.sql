CREATE DOMAIN notification_event AS text
    CHECK (VALUE IN ('newBooking', 'turnOpen', 'dayBefore', 'boardPost', 'comment'));

CREATE TABLE notification_preferences (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    event   notification_event NOT NULL,
    email   boolean NOT NULL,
    push    boolean NOT NULL,
    PRIMARY KEY (user_id, event)
);

-- Only the exceptions are stored, so that everyone follows a new property.
CREATE TABLE unfollowed_properties (
    property_id uuid NOT NULL REFERENCES properties ON DELETE CASCADE,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (property_id, user_id)
);

CREATE TABLE devices (
    token      text PRIMARY KEY,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android')),
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON devices (session_id);

CREATE TABLE notifications (
    id                bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    event             notification_event NOT NULL,
    deduplication_key text NOT NULL,
    actor_id          uuid REFERENCES users ON DELETE SET NULL,
    payload           jsonb NOT NULL,
    created_at        timestamptz NOT NULL,
    -- NULL once the notification has been dispatched.
    due_at            timestamptz,
    UNIQUE (event, deduplication_key)
);
CREATE INDEX ON notifications (due_at, id) WHERE due_at IS NOT NULL;
CREATE INDEX ON notifications (created_at) WHERE due_at IS NULL;

CREATE TABLE notification_deliveries (
    id              bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    notification_id bigint NOT NULL REFERENCES notifications ON DELETE CASCADE,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    channel         text NOT NULL CHECK (channel IN ('email', 'push')),
    due_at          timestamptz NOT NULL,
    failure_count   integer NOT NULL,
    UNIQUE (notification_id, user_id, channel)
);
CREATE INDEX ON notification_deliveries (channel, due_at, id);

-- Finds tomorrow's check-ins across every property. A hash index serves only equality, so the planner
-- cannot choose it for one group's date range.
CREATE INDEX bookings_check_in_idx ON bookings USING hash (check_in);
