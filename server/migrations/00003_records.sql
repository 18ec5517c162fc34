-- +goose Up
-- Each push locks its user's row, so that revisions commit in ascending order and no cursor skips one.
CREATE TABLE sync_heads (
    user_id      uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    revision     bigint NOT NULL DEFAULT 0,
    stored_bytes bigint NOT NULL DEFAULT 0
);

CREATE TABLE records (
    user_id          uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    kind             text COLLATE "C" NOT NULL,
    id               text COLLATE "C" NOT NULL,
    revision         bigint NOT NULL,
    updated_at       timestamptz NOT NULL,
    is_conflict_copy boolean NOT NULL,
    retry_id         text NOT NULL,
    version_digests  bytea NOT NULL,
    -- Both are NULL after a delete. content is JSON, which the database never parses.
    content_hash     bytea,
    content          bytea,
    PRIMARY KEY (id, kind, user_id)
);
CREATE INDEX records_user_id_revision ON records (user_id, revision);
CREATE INDEX records_conflict_copies ON records (content_hash, user_id) WHERE is_conflict_copy;
