-- A row applies only while its location and time zone are still those of its property.
CREATE TABLE cached_forecasts (
    property_id uuid PRIMARY KEY REFERENCES properties ON DELETE CASCADE,
    latitude    double precision NOT NULL,
    longitude   double precision NOT NULL,
    timezone    text NOT NULL,
    payload     jsonb NOT NULL,
    fetched_at  timestamptz NOT NULL,
    refresh_at  timestamptz NOT NULL,
    is_stale    boolean NOT NULL
);
