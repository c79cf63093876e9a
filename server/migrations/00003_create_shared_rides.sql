-- +goose Up
CREATE TABLE shared_rides (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    size_bytes integer NOT NULL,
    -- The version of the JSON here and in shared_ride_contents.
    format_version integer NOT NULL,
    -- No query reads its fields, and lists send it without decoding it.
    summary json NOT NULL
);
CREATE INDEX shared_rides_owner ON shared_rides (owner_id, created_at, id);

-- A table of its own keeps the rows that lists read narrow.
CREATE TABLE shared_ride_contents (
    shared_ride_id uuid PRIMARY KEY REFERENCES shared_rides ON DELETE CASCADE,
    upload_hash bytea NOT NULL,
    track json NOT NULL,
    corners json NOT NULL
);

-- A grant belongs to one friendship row, so deleting the friendship or either account
-- deletes it, and a later friendship of the same pair does not inherit it.
CREATE TABLE shared_ride_grants (
    shared_ride_id uuid NOT NULL REFERENCES shared_rides ON DELETE CASCADE,
    recipient_id uuid NOT NULL,
    friendship_id uuid NOT NULL REFERENCES friendships ON DELETE CASCADE,
    -- Copied from the ride so that a page of the feed is one index range.
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shared_ride_id, recipient_id)
);
CREATE INDEX shared_ride_grants_feed ON shared_ride_grants (recipient_id, created_at, shared_ride_id);
CREATE INDEX shared_ride_grants_friendship ON shared_ride_grants (friendship_id);

-- +goose Down
DROP TABLE shared_ride_grants, shared_ride_contents, shared_rides;
