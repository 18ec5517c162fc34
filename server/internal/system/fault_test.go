package system_test

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
	"leadline/server/internal/record"
	"leadline/server/internal/record/recordtest"
)

const (
	writersPerUser = 3
	// maxRequestCount bounds the loop of each phone.
	maxRequestCount = 50_000
)

// syncTraffic is the phones of several users, which push and pull through whichever replicas are listed.
type syncTraffic struct {
	replicas          atomic.Pointer[[]*replica]
	acknowledgedCount atomic.Int64
	unavailableCount  atomic.Int64
	isStopping        atomic.Bool
}

// syncUser holds the revision of each item, as the phones of one user were told it.
type syncUser struct {
	apitest.User
	mutex        sync.Mutex
	acknowledged map[string]int64
	// pulled and cursor belong to the phone that only pulls.
	pulled map[string]int64
	cursor string
}

// sendUntilAnswered retries after a lost connection or a 503, as the app does. Any other status is a failure.
func (s *syncTraffic) sendUntilAnswered(ctx context.Context, sender phone, method, path string, body, reply any) error {
	for {
		replicas := *s.replicas.Load()
		err := sender.sendRequest(ctx, method, replicas[rand.IntN(len(replicas))].URL+path, body, reply)
		refusal, isRefusal := errors.AsType[statusError](err)
		if err == nil || isRefusal && refusal.status != http.StatusServiceUnavailable {
			return err
		}
		if isRefusal {
			s.unavailableCount.Add(1)
		}
		select {
		case <-ctx.Done():
			return errors.Join(ctx.Err(), err)
		case <-time.After(pollInterval):
		}
	}
}

// repeatUntilStopped calls step with one phone of user.
func (s *syncTraffic) repeatUntilStopped(ctx context.Context, user *syncUser, step func(context.Context, phone, *syncUser) error) error {
	sender := newPhone(user.Token)
	for requestCount := 0; requestCount < maxRequestCount && !s.isStopping.Load(); requestCount++ {
		if err := step(ctx, sender, user); err != nil {
			return err
		}
	}
	return nil
}

func (s *syncTraffic) pushWaypoint(ctx context.Context, sender phone, user *syncUser) error {
	item := recordtest.NewWaypoint("Ledge")
	var reply record.PushReply
	if err := s.sendUntilAnswered(ctx, sender, http.MethodPost, "/sync", map[string]any{"items": []any{item}}, &reply); err != nil {
		return err
	}
	if result := reply.Results[0]; result.Status != record.Accepted {
		return fmt.Errorf("push of %s is %s: %+v", item.ID, result.Status, result.Error)
	}
	user.mutex.Lock()
	defer user.mutex.Unlock()
	user.acknowledged[item.ID] = reply.Results[0].Revision
	s.acknowledgedCount.Add(1)
	return nil
}

func (s *syncTraffic) pullChanges(ctx context.Context, sender phone, user *syncUser) error {
	for hasMore := true; hasMore; {
		var page record.Page
		if err := s.sendUntilAnswered(ctx, sender, http.MethodGet, "/sync?since="+user.cursor, nil, &page); err != nil {
			return err
		}
		for _, item := range page.Items {
			user.pulled[item.ID] = item.Revision
		}
		user.cursor, hasMore = page.Cursor, page.HasMore
	}
	return nil
}

func TestNoAcknowledgedWriteIsLostWhenAReplicaAndTheDatabaseCrash(t *testing.T) {
	database := startCluster(t)
	servers := newDeployment(t, database.url)
	killed, survivor := servers.startReplica(t), servers.startReplica(t)
	traffic := &syncTraffic{}
	traffic.replicas.Store(&[]*replica{killed, survivor})
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	defer cancel()
	phones, phoneCtx := errgroup.WithContext(ctx)
	users := make([]*syncUser, 3)
	for index := range users {
		user := &syncUser{User: survivor.SignIn(t), acknowledged: map[string]int64{}, pulled: map[string]int64{}}
		users[index] = user
		phones.Go(func() error { return traffic.repeatUntilStopped(phoneCtx, user, traffic.pullChanges) })
		for range writersPerUser {
			phones.Go(func() error { return traffic.repeatUntilStopped(phoneCtx, user, traffic.pushWaypoint) })
		}
	}
	waitForIncrease := func(counter *atomic.Int64, increase int64) {
		t.Helper()
		targetCount := counter.Load() + increase
		waitUntil(t, "the phones get replies", func() bool { return counter.Load() >= targetCount || phoneCtx.Err() != nil })
		require.NoError(t, context.Cause(phoneCtx))
	}

	waitForIncrease(&traffic.acknowledgedCount, 100)
	require.NoError(t, killed.command.Process.Signal(syscall.SIGKILL))
	traffic.replicas.Store(&[]*replica{survivor})
	waitForIncrease(&traffic.acknowledgedCount, 100)
	traffic.replicas.Store(&[]*replica{survivor, servers.startReplica(t)})
	for range 2 {
		waitForIncrease(&traffic.acknowledgedCount, 100)
		database.crash(t)
		waitForIncrease(&traffic.unavailableCount, 30)
		database.start(t)
	}
	waitForIncrease(&traffic.acknowledgedCount, 100)
	traffic.isStopping.Store(true)
	require.NoError(t, phones.Wait())

	for _, user := range users {
		require.NoError(t, traffic.pullChanges(ctx, newPhone(user.Token), user))
		require.Equal(t, user.acknowledged, user.pulled, "what a phone pulled during the faults")
		newInstall := &syncUser{User: user.User, pulled: map[string]int64{}}
		require.NoError(t, traffic.pullChanges(ctx, newPhone(user.Token), newInstall))
		require.Equal(t, user.acknowledged, newInstall.pulled, "what the database holds")
	}
}

func openWebSocket(t testing.TB, server *replica, path, token string) *websocket.Conn {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(server.URL, "http", "ws", 1)+path, newPhone(token).header)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	return connection
}

func TestReplicaOutlivesADatabaseOutage(t *testing.T) {
	database := startCluster(t)
	server := newDeployment(t, database.url).startReplica(t)
	user := server.SignInOnTrial(t)
	liveChannel := openWebSocket(t, server, "/sync/live", user.Token)

	database.crash(t)

	t.Run("what needs the database answers 503", func(t *testing.T) {
		for _, path := range []string{"/healthz", "/account", "/entitlement", "/sync", "/devices", "/tiles/depth/0/0/0"} {
			refusal := apitest.Decode[api.Error](t, server.Send(t, http.MethodGet, path, user.Token, nil), http.StatusServiceUnavailable)
			require.Equal(t, "database_unreachable", refusal.Code, path)
		}
		logIn := server.Send(t, http.MethodPost, "/auth/login", "", api.LogInJSONBody{Email: user.Email, Password: user.Password})
		require.Equal(t, http.StatusServiceUnavailable, logIn.Status)
		require.Equal(t, http.StatusServiceUnavailable, server.Send(t, http.MethodGet, "/sync", "lld_device", nil).Status)
	})
	t.Run("charts and places are served", func(t *testing.T) {
		for _, path := range []string{"/charts", "/tiles/base/0/0/0", "/places?q=boston"} {
			require.Equal(t, http.StatusOK, server.Send(t, http.MethodGet, path, "", nil).Status, path)
		}
	})

	database.start(t)

	t.Run("an open live channel reports changes again", func(t *testing.T) {
		waitUntil(t, "the replica is healthy", func() bool { return server.Send(t, http.MethodGet, "/healthz", "", nil).Status == http.StatusOK })
		// The first notice is from before the outage; the second follows the listener's reconnection.
		for range 2 {
			require.NoError(t, liveChannel.ReadJSON(&record.Notice{}))
		}
		saved := recordtest.Client{Server: server.Server, Token: user.Token}.SaveItem(t, recordtest.NewWaypoint("Ledge"))
		for notice := (record.Notice{}); notice.Cursor != fmt.Sprint(saved.Revision); {
			require.NoError(t, liveChannel.ReadJSON(&notice))
		}
	})
}
