CREATE TABLE trackers (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    serial text NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT now()
);

-- The open assignment (ended_at IS NULL) is the only record of the tracker's current item.
CREATE TABLE tracker_assignments (
    id uuid PRIMARY KEY,
    tracker_id uuid NOT NULL REFERENCES trackers ON DELETE CASCADE,
    item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
    started_at timestamptz NOT NULL,
    ended_at timestamptz CHECK (ended_at >= started_at)
);
CREATE UNIQUE INDEX tracker_assignments_open_key ON tracker_assignments (tracker_id)
    WHERE ended_at IS NULL;
CREATE INDEX ON tracker_assignments (tracker_id, started_at);
CREATE INDEX ON tracker_assignments (item_id);
