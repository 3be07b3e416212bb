CREATE TABLE flights (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    flight_iata text NOT NULL,
    -- Local to the departure airport.
    departure_date date NOT NULL,
    -- The owner's copy of one FlightLeg. It is only ever read and replaced as a whole.
    leg jsonb NOT NULL,
    is_manual boolean NOT NULL,
    fetched_at timestamptz NOT NULL
);
CREATE INDEX ON flights (owner_id);

CREATE TABLE flight_items (
    flight_id uuid NOT NULL REFERENCES flights ON DELETE CASCADE,
    item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
    link_order bigint GENERATED ALWAYS AS IDENTITY,
    PRIMARY KEY (flight_id, item_id)
);
CREATE INDEX ON flight_items (item_id);
