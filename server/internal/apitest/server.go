// Package apitest runs the whole server on a test database for integration tests.
package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/app"
	"leadline/server/internal/clock"
	"leadline/server/internal/config"
	"leadline/server/internal/database/databasetest"
)

// Options is what a test may change before the server starts.
type Options struct {
	Config       config.Config
	Dependencies app.Dependencies
}

// Server is a running replica.
type Server struct {
	URL     string
	App     *app.App
	Clock   *clock.Manual
	Options Options
}

// Start starts a server on a new database and an empty data directory, after applying each configure function.
func Start(t testing.TB, configure ...func(*Options)) *Server {
	t.Helper()
	configuration, err := config.Load(map[string]string{"DATABASE_URL": databasetest.CreateURL(t), "DATA_DIR": t.TempDir()})
	require.NoError(t, err)
	configuration.DatabaseMaxConnections, configuration.RequestsPerMinute = 8, 0
	manualClock := clock.NewManual(time.Date(2027, time.June, 5, 12, 0, 0, 0, time.UTC))
	options := Options{Config: configuration, Dependencies: app.Dependencies{Clock: manualClock}}
	defaults := []func(*Options){configureAccounts, configureBilling, configureTraffic, configureWeather}
	for _, apply := range append(defaults, configure...) {
		apply(&options)
	}
	return startReplica(t, options, manualClock)
}

// StartReplica starts a second server on the same database, clock and stand-ins.
func (s *Server) StartReplica(t testing.TB) *Server {
	t.Helper()
	return startReplica(t, s.Options, s.Clock)
}

func startReplica(t testing.TB, options Options, manualClock *clock.Manual) *Server {
	t.Helper()
	application, err := app.New(t.Context(), options.Config, options.Dependencies)
	require.NoError(t, err)
	httpServer := httptest.NewServer(application.Echo)
	t.Cleanup(func() {
		httpServer.Close()
		require.NoError(t, application.Close())
	})
	return &Server{URL: httpServer.URL, App: application, Clock: manualClock, Options: options}
}

// Response is a reply that has been read whole.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Send makes one request. token may be empty. body is nil, raw bytes, or a value to encode as JSON.
func (s *Server) Send(t testing.TB, method, path, token string, body any) Response {
	t.Helper()
	content, isRaw := body.([]byte)
	if body != nil && !isRaw {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, s.URL+path, bytes.NewReader(content))
	require.NoError(t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer func() { require.NoError(t, response.Body.Close()) }()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody}
}

// Decode asserts that response has expectedStatus and returns its JSON body.
func Decode[T any](t testing.TB, response Response, expectedStatus int) T {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "body: %s", response.Body)
	var value T
	require.NoError(t, json.Unmarshal(response.Body, &value))
	return value
}
