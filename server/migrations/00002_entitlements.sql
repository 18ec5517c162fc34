-- +goose Up
CREATE TABLE entitlements (
    user_id          uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    trial_started_at timestamptz,
    trial_ends_at    timestamptz,
    period_ends_at   timestamptz,
    will_renew       boolean NOT NULL DEFAULT false,
    is_cancelled     boolean NOT NULL DEFAULT false
);
