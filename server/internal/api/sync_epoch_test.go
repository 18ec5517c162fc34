package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
)

func startRestoredServer(t *testing.T) (server *apitest.Server, token string) {
	server = apitest.Start(t, func(options *apitest.Options) { options.Config.SyncEpoch = "2027-06-05" })
	return server, server.SignIn(t).Token
}

func TestSyncRefusesCursorFromBeforeRestore(t *testing.T) {
	server, token := startRestoredServer(t)

	body := apitest.Decode[api.Error](t, server.Send(t, http.MethodGet, "/sync?since=0", token, nil), http.StatusConflict)

	require.Equal(t, "cursor_ahead", body.Code)
}

func TestSyncAcceptsCursorFromAfterRestore(t *testing.T) {
	server, token := startRestoredServer(t)
	page := apitest.Decode[api.SyncPage](t, server.Send(t, http.MethodGet, "/sync", token, nil), http.StatusOK)

	require.Equal(t, http.StatusOK, server.Send(t, http.MethodGet, "/sync?since="+page.Cursor, token, nil).Status)
}
