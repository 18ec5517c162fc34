package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
	"leadline/server/internal/database"
)

func TestHealthIsOKWhenDatabaseIsReachable(t *testing.T) {
	server := apitest.Start(t)

	require.Equal(t, http.StatusOK, server.Send(t, http.MethodGet, "/healthz", "", nil).Status)
}

func TestHealthIsUnavailableWhenDatabaseIsClosed(t *testing.T) {
	server := apitest.Start(t)
	require.NoError(t, database.Close(server.App.DB))

	body := apitest.Decode[api.Error](t, server.Send(t, http.MethodGet, "/healthz", "", nil), http.StatusServiceUnavailable)

	require.Equal(t, "database_unreachable", body.Code)
}
