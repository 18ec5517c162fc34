package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/apitest"
	"leadline/server/internal/record"
	"leadline/server/internal/record/recordtest"
)

// openLiveChannel connects to /sync/live and consumes the greeting.
func openLiveChannel(t *testing.T, server *apitest.Server, token string) *websocket.Conn {
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", token}}
	connection, response, err := dialer.Dial(strings.Replace(server.URL, "http", "ws", 1)+"/sync/live", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(time.Minute)))
	require.NoError(t, connection.ReadJSON(&record.Notice{}))
	return connection
}

// waitForNotice returns the first notice that matches.
func waitForNotice(t *testing.T, connection *websocket.Conn, matches func(record.Notice) bool) record.Notice {
	for {
		var notice record.Notice
		require.NoError(t, connection.ReadJSON(&notice))
		if matches(notice) {
			return notice
		}
	}
}

func hasCursor(notice record.Notice) bool { return notice.Cursor != "" }

const listenerQuery = "FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %' AND state = 'idle'"

func waitForListeners(t *testing.T, server *apitest.Server, expectedCount int) {
	require.Eventually(t, func() bool {
		var count int
		return server.App.DB.Raw("SELECT count(*) "+listenerQuery).Scan(&count).Error == nil && count == expectedCount
	}, time.Minute, 10*time.Millisecond)
}

func TestLiveChannel(t *testing.T) {
	server := apitest.Start(t)
	replica := server.StartReplica(t)
	waitForListeners(t, server, 2)

	t.Run("reports a change from another replica, and none of another user", func(t *testing.T) {
		user := server.SignIn(t)
		connection := openLiveChannel(t, replica, user.Token)
		recordtest.Client{Server: server, Token: server.SignIn(t).Token}.PushItems(t, recordtest.NewWaypoint("A"), recordtest.NewWaypoint("B"))

		reply := recordtest.Client{Server: server, Token: user.Token}.PushItems(t, recordtest.NewWaypoint("C"))

		require.Equal(t, reply.Cursor, waitForNotice(t, connection, hasCursor).Cursor)
	})
	t.Run("closes instead of reporting to a revoked session", func(t *testing.T) {
		user := server.SignIn(t)
		connection := openLiveChannel(t, replica, user.Token)
		server.Send(t, http.MethodPost, "/auth/logout", user.Token, nil)

		recordtest.Client{Server: server, Token: server.SignInAgain(t, user).Token}.SaveItem(t, recordtest.NewWaypoint("A"))

		_, _, err := connection.ReadMessage()
		require.True(t, websocket.IsCloseError(err, websocket.ClosePolicyViolation), "error: %v", err)
	})
	t.Run("asks for a pull and resumes after PostgreSQL drops the listeners", func(t *testing.T) {
		user := server.SignIn(t)
		connection := openLiveChannel(t, replica, user.Token)

		require.NoError(t, server.App.DB.Exec("SELECT pg_terminate_backend(pid) "+listenerQuery).Error)

		waitForNotice(t, connection, func(notice record.Notice) bool { return !hasCursor(notice) })
		reply := recordtest.Client{Server: server, Token: user.Token}.PushItems(t, recordtest.NewWaypoint("A"))
		require.Equal(t, reply.Cursor, waitForNotice(t, connection, hasCursor).Cursor)
	})
}

func TestCursorSkipsNoConcurrentCommit(t *testing.T) {
	const writerCount, pushesPerWriter = 6, 25
	server := apitest.Start(t)
	replicas, token := []*apitest.Server{server, server.StartReplica(t)}, server.SignIn(t).Token
	var writers sync.WaitGroup
	for writerIndex := range writerCount {
		writers.Go(func() {
			for range pushesPerWriter {
				recordtest.Client{Server: replicas[writerIndex%2], Token: token}.SendPush(t, recordtest.NewWaypoint("Spot"))
			}
		})
	}
	writersDone := make(chan struct{})
	go func() { writers.Wait(); close(writersDone) }()

	pulledCount, cursor := 0, ""
	for isLastPull := false; !isLastPull; {
		select {
		case <-writersDone:
			isLastPull = true
		default:
		}
		page := recordtest.Client{Server: server, Token: token}.PullPage(t, cursor)
		pulledCount, cursor = pulledCount+len(page.Items), page.Cursor
	}

	require.Equal(t, writerCount*pushesPerWriter, pulledCount)
}

func TestConcurrentEditsOnTwoReplicasAllSurvive(t *testing.T) {
	server := apitest.Start(t)
	replicas, token := []*apitest.Server{server, server.StartReplica(t)}, server.SignIn(t).Token
	client := recordtest.Client{Server: server, Token: token}
	base := client.SaveItem(t, recordtest.NewWaypoint("Base"))

	countConcurrentStatuses(4, func(index int) apitest.Response {
		return recordtest.Client{Server: replicas[index%2], Token: token}.SendPush(t, base.Rename(fmt.Sprint(index), time.Duration(index+1)*time.Minute))
	})

	client.RequireNames(t, "0 (conflict)", "1 (conflict)", "2 (conflict)", "3")
}

func TestPushRefusesTooManyItems(t *testing.T) {
	server := apitest.Start(t)
	client := recordtest.Client{Server: server, Token: server.SignIn(t).Token}

	requireAccountError(t, client.SendPush(t, make([]any, 2001)...), http.StatusBadRequest, "invalid_input")
}

func TestDeleteAccountRemovesEveryRow(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignInOnTrial(t)
	recordtest.Client{Server: server, Token: user.Token}.SaveItem(t, recordtest.NewWaypoint("Weed edge"))
	requestSignInMail(t, server, user.Email)

	require.Equal(t, http.StatusNoContent, server.Send(t, http.MethodDelete, "/account", user.Token, nil).Status)

	var tables []string
	require.NoError(t, server.App.DB.Raw("SELECT DISTINCT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name IN ('user_id', 'email')").Scan(&tables).Error)
	require.Subset(t, tables, []string{"users", "sessions", "sign_in_codes", "entitlements", "records"})
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, server.App.DB.Table(table).Count(&rowCount).Error)
		require.Zero(t, rowCount, table)
	}
}
