// Package databasetest gives each test its own PostgreSQL database.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"leadline/server/internal/database"
)

// CreateURL creates an empty database on the DATABASE_URL server and drops it when the test ends.
func CreateURL(t testing.TB) string {
	t.Helper()
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/leadline"))
	require.NoError(t, err)
	address.Path = "/postgres"
	maintenanceURL := address.String()

	name := "leadline_test_" + strings.ToLower(rand.Text())
	executeStatement(t, maintenanceURL, "CREATE DATABASE "+name)
	t.Cleanup(func() { executeStatement(t, maintenanceURL, "DROP DATABASE "+name+" WITH (FORCE)") })
	address.Path = "/" + name
	return address.String()
}

// Open returns a connection to a new, migrated database.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(CreateURL(t), 10)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	require.NoError(t, database.Migrate(t.Context(), db))
	return db
}

func executeStatement(t testing.TB, databaseURL, statement string) {
	t.Helper()
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(t, err, "tests need PostgreSQL at DATABASE_URL")
	defer func() { require.NoError(t, connection.Close(ctx)) }()
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}
