CREATE TABLE rates (
    property_id uuid PRIMARY KEY REFERENCES properties ON DELETE CASCADE,
    nightly     numeric NOT NULL CHECK (nightly >= 0),
    currency    text NOT NULL CHECK (length(currency) = 3)
);

CREATE TABLE extras (
    id          uuid PRIMARY KEY,
    property_id uuid NOT NULL REFERENCES rates ON DELETE CASCADE,
    name        text NOT NULL CHECK (name <> ''),
    price       numeric NOT NULL CHECK (price >= 0),
    unit        text NOT NULL CHECK (unit IN ('perStay', 'perNight')),
    sort_order  bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON extras (property_id);

-- A booking holds a copy of its unit prices. Its currency is empty when it was made without a rate.
ALTER TABLE bookings
    ADD COLUMN currency text NOT NULL DEFAULT '',
    ADD COLUMN nightly  numeric NOT NULL DEFAULT 0,
    ADD COLUMN extras   jsonb,
    ADD COLUMN estimate numeric NOT NULL DEFAULT 0;

CREATE TABLE ledger_entries (
    id         uuid PRIMARY KEY,
    group_id   uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users,
    type       text NOT NULL CHECK (type IN ('charge', 'payment')),
    currency   text NOT NULL CHECK (length(currency) = 3),
    amount     numeric NOT NULL CHECK (amount >= 0),
    date       date NOT NULL,
    note       text NOT NULL,
    version    integer NOT NULL DEFAULT 1,
    booking_id uuid UNIQUE REFERENCES bookings ON DELETE CASCADE,
    sort_order bigint GENERATED ALWAYS AS IDENTITY,
    CHECK (booking_id IS NULL OR type = 'charge')
);
CREATE INDEX ON ledger_entries (group_id, date, sort_order);
CREATE INDEX ON ledger_entries (group_id, user_id, date, sort_order);

CREATE TABLE payment_infos (
    group_id     uuid PRIMARY KEY REFERENCES groups ON DELETE CASCADE,
    instructions text NOT NULL
);
