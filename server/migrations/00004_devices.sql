-- +goose Up
CREATE TABLE devices (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    serial           text NOT NULL,
    model            text NOT NULL,
    software_version text NOT NULL,
    token_hash       bytea UNIQUE,
    registered_at    timestamptz NOT NULL,
    last_sync_at     timestamptz,
    UNIQUE (user_id, serial)
);
