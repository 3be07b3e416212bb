-- An owner's claim against an airline. Closing the claim deletes the row.
CREATE TABLE claims (
    item_id uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    arrival_date date NOT NULL,
    flight_id uuid REFERENCES flights ON DELETE SET NULL,
    file_reference text,
    reported_on date,
    returned_on date,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON claims (flight_id);
