CREATE TABLE contacts (
    id          uuid PRIMARY KEY,
    property_id uuid NOT NULL REFERENCES properties ON DELETE CASCADE,
    name        text NOT NULL CHECK (name <> ''),
    trade       text NOT NULL,
    phone       text NOT NULL,
    phone_uri   text NOT NULL,
    notes       text NOT NULL,
    CHECK ((phone = '') = (phone_uri = ''))
);
CREATE INDEX ON contacts (property_id);

CREATE TABLE visits (
    id         uuid PRIMARY KEY,
    contact_id uuid NOT NULL REFERENCES contacts ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users,
    date       date NOT NULL,
    note       text NOT NULL,
    sort_order bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON visits (contact_id, date, sort_order);
