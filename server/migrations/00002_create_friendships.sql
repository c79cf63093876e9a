-- +goose Up
CREATE TABLE friendships (
    id uuid PRIMARY KEY,
    from_user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    to_user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    state text NOT NULL CHECK (state IN ('pending', 'accepted', 'declined')),
    created_at timestamptz NOT NULL,
    CHECK (from_user_id <> to_user_id)
);
CREATE UNIQUE INDEX friendships_pair
    ON friendships (least(from_user_id, to_user_id), greatest(from_user_id, to_user_id));
CREATE INDEX friendships_from ON friendships (from_user_id, to_user_id);
CREATE INDEX friendships_to ON friendships (to_user_id, from_user_id);

-- +goose Down
DROP TABLE friendships;
