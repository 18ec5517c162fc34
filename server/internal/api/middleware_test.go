package api_test

import (
	"compress/gzip"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
)

// serveGet handles a request from the address 192.0.2.1 without a socket.
func serveGet(server *apitest.Server, path string, header http.Header) *httptest.ResponseRecorder {
	request, response := httptest.NewRequest(http.MethodGet, path, nil), httptest.NewRecorder()
	request.Header = header
	server.App.Echo.ServeHTTP(response, request)
	return response
}

func TestLargeJSONReplyIsCompressed(t *testing.T) {
	response := serveGet(apitest.Start(t), "/places?bbox=-80,35,-70,45", http.Header{"Accept-Encoding": {"gzip"}})

	require.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
	reader, err := gzip.NewReader(response.Body)
	require.NoError(t, err)
	var list api.PlaceList
	require.NoError(t, json.NewDecoder(reader).Decode(&list))
	require.NotEmpty(t, list.Places)
}

func TestRateLimit(t *testing.T) {
	startLimitedServer := func(trustedProxies ...netip.Prefix) *apitest.Server {
		server := apitest.Start(t, func(options *apitest.Options) {
			options.Config.RequestsPerMinute, options.Config.TrustedProxies = 1, trustedProxies
		})
		require.Equal(t, http.StatusOK, serveGet(server, "/charts", http.Header{"X-Forwarded-For": {"198.51.100.1"}}).Code)
		return server
	}
	direct, proxied := startLimitedServer(), startLimitedServer(netip.MustParsePrefix("192.0.2.1/32"))

	t.Run("refuses the next request and says when to retry", func(t *testing.T) {
		response := serveGet(direct, "/device-families", http.Header{})
		require.Equal(t, http.StatusTooManyRequests, response.Code)
		require.Contains(t, response.Body.String(), `"rate_limited"`)
		require.NotEmpty(t, response.Header().Get("Retry-After"))
	})
	t.Run("exempts tiles", func(t *testing.T) {
		require.Equal(t, http.StatusOK, serveGet(direct, "/tiles/base/0/0/0", http.Header{}).Code)
	})
	t.Run("ignores X-Forwarded-For from a client", func(t *testing.T) {
		require.Equal(t, http.StatusTooManyRequests, serveGet(direct, "/charts", http.Header{"X-Forwarded-For": {"198.51.100.2"}}).Code)
	})
	t.Run("counts the address that a trusted proxy appended", func(t *testing.T) {
		require.Equal(t, http.StatusTooManyRequests, serveGet(proxied, "/charts", http.Header{"X-Forwarded-For": {"198.51.100.2, 198.51.100.1"}}).Code)
		require.Equal(t, http.StatusOK, serveGet(proxied, "/charts", http.Header{"X-Forwarded-For": {"198.51.100.2"}}).Code)
	})
}
