CREATE TABLE booking_rules (
    id                    uuid PRIMARY KEY,
    property_id           uuid NOT NULL REFERENCES properties ON DELETE CASCADE,
    name                  text NOT NULL CHECK (name <> ''),
    season_start          date NOT NULL,
    season_end            date NOT NULL,
    max_nights_per_person integer CHECK (max_nights_per_person > 0),
    open_all_at           timestamptz,
    version               integer NOT NULL,
    CHECK (season_start <= season_end),
    CONSTRAINT booking_rules_no_overlap
        EXCLUDE USING gist (property_id WITH =, daterange(season_start, season_end, '[]') WITH &&)
);
CREATE INDEX ON booking_rules (property_id, season_end);

CREATE TABLE picking_groups (
    id           uuid PRIMARY KEY,
    rule_id      uuid NOT NULL REFERENCES booking_rules ON DELETE CASCADE,
    name         text NOT NULL CHECK (name <> ''),
    sort_order   integer NOT NULL,
    member_ids   uuid[] NOT NULL,
    window_start timestamptz NOT NULL,
    window_end   timestamptz NOT NULL,
    notified_at  timestamptz,
    CHECK (window_start < window_end),
    -- Deferrable, so that one statement can swap two positions.
    UNIQUE (rule_id, sort_order) DEFERRABLE
);
CREATE INDEX ON picking_groups (window_start) WHERE notified_at IS NULL;
