package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const sqlStateUnknownDatabase = "3D000"

func createDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err == nil {
		return connection.Close(ctx)
	}
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); !isPostgresError || postgresError.Code != sqlStateUnknownDatabase {
		return describeConnectionError(connectionConfig, err)
	}
	name := connectionConfig.Database
	connectionConfig.Database = "postgres"
	if connection, err = pgx.ConnectConfig(ctx, connectionConfig); err != nil {
		return describeConnectionError(connectionConfig, err)
	}
	if _, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
		err = fmt.Errorf("create database %q as user %q: %w\nCreate it with createdb, or set DATABASE_URL to an existing database", name, connectionConfig.User, err)
	}
	return errors.Join(err, connection.Close(ctx))
}

func describeConnectionError(connectionConfig *pgx.ConnConfig, err error) error {
	return fmt.Errorf(
		"cannot connect to PostgreSQL at %s:%d as user %q: %w\nStart PostgreSQL, or set DATABASE_URL, for example postgres://user:password@localhost:5432/leadline",
		connectionConfig.Host, connectionConfig.Port, connectionConfig.User, err)
}
