-- +goose Up
CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    handle text NOT NULL,
    -- The "C" collation makes a prefix search one index range.
    handle_key text COLLATE "C" GENERATED ALWAYS AS (lower(handle COLLATE "C")) STORED,
    password_hash text NOT NULL,
    email text,
    is_email_confirmed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX accounts_handle_key ON accounts (handle_key);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account ON sessions (account_id);
CREATE INDEX sessions_expiry ON sessions (expires_at);

CREATE TABLE verification_codes (
    hash bytea PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    purpose text NOT NULL CHECK (purpose IN ('confirm_email', 'reset_password')),
    expires_at timestamptz NOT NULL
);
CREATE INDEX verification_codes_account ON verification_codes (account_id);

CREATE TABLE attempt_counters (
    key bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE attempt_counters, verification_codes, sessions, accounts;
