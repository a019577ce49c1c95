-- Guides are listed in the order of these values.
CREATE TYPE guide_kind AS ENUM ('checkin', 'checkout', 'open', 'close', 'storm', 'custom');

CREATE TABLE guides (
    id           uuid PRIMARY KEY,
    property_id  uuid NOT NULL REFERENCES properties ON DELETE CASCADE,
    kind         guide_kind NOT NULL,
    title        text NOT NULL CHECK (title <> ''),
    public_token text NOT NULL UNIQUE,
    version      integer NOT NULL
);
CREATE INDEX ON guides (property_id);

CREATE TABLE guide_steps (
    guide_id   uuid NOT NULL REFERENCES guides ON DELETE CASCADE,
    id         uuid NOT NULL,
    sort_order integer NOT NULL,
    text       text NOT NULL CHECK (text <> ''),
    photo_key  uuid UNIQUE REFERENCES uploads,
    PRIMARY KEY (guide_id, id)
);
CREATE TRIGGER count_upload_references AFTER INSERT OR DELETE OR UPDATE OF photo_key ON guide_steps
    FOR EACH ROW EXECUTE FUNCTION count_upload_references('photo_key');
