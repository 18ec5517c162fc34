package traffic

import (
	"bytes"
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"leadline/server/internal/apperror"
)

const (
	maxViewMessageBytes = 512
	writeTimeout        = 10 * time.Second
	pingInterval        = 25 * time.Second
	pongTimeout         = time.Minute
	accessCheckInterval = time.Minute
	accessCheckTimeout  = 10 * time.Second
	maxStreamsPerUser   = 8
)

// Close codes in the range that RFC 6455 leaves to applications: 4000 plus the HTTP status.
var closeCodeByKind = map[apperror.Kind]int{apperror.Unauthenticated: 4401, apperror.PremiumRequired: 4402}

var bufferPool = sync.Pool{New: func() any { return new(bytes.Buffer) }}

// Client is one accepted WebSocket connection.
type Client struct {
	Connection *websocket.Conn
	UserID     uuid.UUID
	// IsSample labels the vessels as development data.
	IsSample bool
	// CheckAccess returns an error once the session or Premium has ended.
	CheckAccess func(context.Context) error
}

// Stream sends updates to client until ctx is cancelled, the client disconnects or loses access.
// It closes the connection.
func (f *Fleet) Stream(ctx context.Context, client Client) {
	defer f.addStreamCount(client.UserID, -1)
	if f.addStreamCount(client.UserID, 1) > maxStreamsPerUser {
		sendClose(client.Connection, websocket.CloseTryAgainLater, "too many traffic streams for this user")
		_ = client.Connection.Close()
		return
	}
	ctx, cancel := context.WithCancel(ctx)
	var requestedView atomic.Pointer[view]
	var reader sync.WaitGroup
	reader.Go(func() {
		defer cancel()
		receiveViews(client.Connection, &requestedView)
	})
	sendClose(client.Connection, f.sendUpdates(ctx, client, &requestedView), "")
	_ = client.Connection.Close()
	reader.Wait()
}

// addStreamCount returns the number of streams of userID after adding delta.
func (f *Fleet) addStreamCount(userID uuid.UUID, delta int) int {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.streamCounts[userID] += delta
	count := f.streamCounts[userID]
	if count == 0 {
		delete(f.streamCounts, userID)
	}
	return count
}

// sendUpdates returns the code with which to close the connection.
func (f *Fleet) sendUpdates(ctx context.Context, client Client, requestedView *atomic.Pointer[view]) int {
	state := subscription{isSample: client.IsSample}
	accessCheckedAt := f.clock.Now()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for {
		current, now := f.snapshot.Load(), f.clock.Now()
		if now.Sub(accessCheckedAt) >= accessCheckInterval {
			if closeCode, isAllowed := checkAccess(ctx, client); !isAllowed {
				return closeCode
			}
			accessCheckedAt = now
		}
		err := sendUpdate(client.Connection, &state, current, requestedView.Load(), now)
		if err != nil {
			return websocket.CloseGoingAway
		}
		select {
		case <-current.superseded:
		case <-pingTicker.C:
			// A ping that fails gets no pong, which ends receiveViews.
			_ = client.Connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-ctx.Done():
			return websocket.CloseGoingAway
		}
	}
}

func checkAccess(ctx context.Context, client Client) (closeCode int, isAllowed bool) {
	ctx, cancel := context.WithTimeout(ctx, accessCheckTimeout)
	defer cancel()
	err := client.CheckAccess(ctx)
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal && closeCodeByKind[refusal.Kind] != 0 {
		return closeCodeByKind[refusal.Kind], false
	}
	return websocket.CloseInternalServerErr, err == nil
}

func sendUpdate(connection *websocket.Conn, state *subscription, current *snapshot, requestedView *view, now time.Time) error {
	if requestedView == nil {
		return nil
	}
	buffer := bufferPool.Get().(*bytes.Buffer)
	defer bufferPool.Put(buffer)
	buffer.Reset()
	if !state.encodeUpdate(buffer, current, requestedView, now) {
		return nil
	}
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(websocket.TextMessage, buffer.Bytes())
}

// receiveViews stores the latest view until the connection fails. A view takes effect at the next
// snapshot, so that a client cannot cause more than one update per publishInterval.
func receiveViews(connection *websocket.Conn, requestedView *atomic.Pointer[view]) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxViewMessageBytes)
	connection.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		_, message, err := connection.ReadMessage()
		if err != nil {
			return
		}
		parsed, err := parseView(message)
		if err != nil {
			sendClose(connection, websocket.ClosePolicyViolation, `expected {"bounds": [west, south, east, north]} in degrees`)
			return
		}
		requestedView.Store(&parsed)
	}
}

func sendClose(connection *websocket.Conn, code int, reason string) {
	// A failed write means that the client has disconnected.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, reason), time.Now().Add(time.Second))
}
