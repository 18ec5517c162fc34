-- +goose Up
-- A purchase holds nothing about a user and outlives its owner, so that a receipt from before a refund stays refused.
CREATE TABLE purchases (
    store               text NOT NULL,
    id                  text NOT NULL,
    product_id          text NOT NULL,
    period_started_at   timestamptz NOT NULL,
    observed_at         timestamptz NOT NULL,
    expires_at          timestamptz NOT NULL,
    is_revoked          boolean NOT NULL,
    renewal_observed_at timestamptz NOT NULL,
    will_renew          boolean NOT NULL,
    grace_ends_at       timestamptz NOT NULL,
    is_replaced         boolean NOT NULL,
    PRIMARY KEY (store, id)
);

CREATE TABLE purchase_owners (
    store       text NOT NULL,
    purchase_id text NOT NULL,
    user_id     uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    PRIMARY KEY (store, purchase_id),
    FOREIGN KEY (store, purchase_id) REFERENCES purchases (store, id)
);

CREATE INDEX purchase_owners_user_id ON purchase_owners (user_id);
