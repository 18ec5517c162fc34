package system_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptrace"
	"syscall"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/database/databasetest"
	"leadline/server/internal/record/recordtest"
)

func requireGoingAway(t *testing.T, connection *websocket.Conn) {
	t.Helper()
	var err error
	for err == nil {
		_, _, err = connection.ReadMessage()
	}
	require.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), "error: %v", err)
}

func TestShutdownClosesEveryWebSocket(t *testing.T) {
	server := newDeployment(t, databasetest.CreateURL(t)).startReplica(t)
	var connections []*websocket.Conn
	for range 50 {
		token := server.SignInOnTrial(t).Token
		connections = append(connections, openWebSocket(t, server, "/sync/live", token), openWebSocket(t, server, "/traffic", token))
	}

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))

	require.NoError(t, server.command.Wait())
	for _, connection := range connections {
		requireGoingAway(t, connection)
	}
}

func TestShutdownCompletesAPushInProgress(t *testing.T) {
	server := newDeployment(t, databasetest.CreateURL(t)).startReplica(t)
	token := server.SignIn(t).Token
	liveChannel := openWebSocket(t, server, "/sync/live", token)
	bodyReader, bodyWriter := io.Pipe()
	defer bodyWriter.Close()
	handlerIsReading := make(chan struct{})
	ctx := httptrace.WithClientTrace(t.Context(), &httptrace.ClientTrace{Got100Continue: func() { close(handlerIsReading) }})
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, server.URL+"/sync", bodyReader)
	require.NoError(t, err)
	request.Header = newPhone(token).header
	request.Header.Set("Expect", "100-continue")
	status := make(chan int, 1)
	go func() {
		defer close(status)
		if response, err := (&http.Client{Timeout: waitTimeout}).Do(request); err == nil {
			status <- response.StatusCode
			_ = response.Body.Close()
		}
	}()
	select {
	case <-handlerIsReading:
	case earlyStatus := <-status:
		t.Fatalf("push ended with status %d before its body was sent", earlyStatus)
	}

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))
	requireGoingAway(t, liveChannel)
	require.NoError(t, json.NewEncoder(bodyWriter).Encode(map[string]any{"items": []any{recordtest.NewWaypoint("Ledge")}}))
	require.NoError(t, bodyWriter.Close())

	require.Equal(t, http.StatusOK, <-status)
	require.NoError(t, server.command.Wait())
}
