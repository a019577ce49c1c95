CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE properties (
    id         uuid PRIMARY KEY,
    group_id   uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    name       text NOT NULL CHECK (name <> ''),
    color      text NOT NULL,
    timezone   text NOT NULL,
    latitude   double precision CHECK (latitude BETWEEN -90 AND 90),
    longitude  double precision CHECK (longitude BETWEEN -180 AND 180),
    archived   boolean NOT NULL,
    sort_order bigint GENERATED ALWAYS AS IDENTITY,
    CHECK ((latitude IS NULL) = (longitude IS NULL))
);
CREATE INDEX ON properties (group_id);

CREATE TABLE bookings (
    id          uuid PRIMARY KEY,
    property_id uuid NOT NULL REFERENCES properties ON DELETE CASCADE,
    user_id     uuid NOT NULL REFERENCES users,
    creator_id  uuid NOT NULL REFERENCES users,
    check_in    date NOT NULL,
    check_out   date NOT NULL,
    guests      integer NOT NULL CHECK (guests BETWEEN 1 AND 99),
    note        text NOT NULL,
    status      text NOT NULL CHECK (status IN ('confirmed', 'cancelled')),
    version     integer NOT NULL,
    created_at  timestamptz NOT NULL,
    updated_at  timestamptz NOT NULL,
    CHECK (check_out - check_in BETWEEN 1 AND 366),
    CONSTRAINT bookings_no_overlap
        EXCLUDE USING gist (property_id WITH =, daterange(check_in, check_out) WITH &&)
        WHERE (status = 'confirmed')
);
-- check_in lets a date range query reject later bookings without reading their rows.
CREATE INDEX ON bookings (property_id, check_out, check_in);
