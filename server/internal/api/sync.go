package api

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"leadline/server/internal/apperror"
	"leadline/server/internal/record"
)

const (
	syncPingInterval = 25 * time.Second
	syncWriteTimeout = 10 * time.Second
)

// SyncHandlers serves the sync operations.
type SyncHandlers struct {
	Records        record.Service
	ChangeNotifier *record.Notifier
	// Reauthenticate checks the token of an open WebSocket, which may have been revoked since the handshake.
	Reauthenticate func(ctx context.Context, token string) (Principal, error)
	// RecordDeviceSync, when set, runs after each pull or push that a device token made.
	RecordDeviceSync func(ctx context.Context, deviceID uuid.UUID) error
}

// PullChanges implements GET /sync.
func (h SyncHandlers) PullChanges(ctx context.Context, request PullChangesRequestObject) (PullChangesResponseObject, error) {
	var since string
	if request.Params.Since != nil {
		since = *request.Params.Since
	}
	page, err := h.Records.PullChanges(ctx, getPrincipal(ctx).UserID, since)
	if err != nil {
		return nil, err
	}
	return nil, h.writeSyncReply(ctx, page)
}

// PushChanges implements POST /sync.
func (h SyncHandlers) PushChanges(ctx context.Context, request PushChangesRequestObject) (PushChangesResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	reply, err := h.Records.PushChanges(ctx, getPrincipal(ctx).UserID, *request.Body)
	if err != nil {
		return nil, err
	}
	return nil, h.writeSyncReply(ctx, reply)
}

// writeSyncReply writes body itself, because the generated types would decode and encode each item's content again.
func (h SyncHandlers) writeSyncReply(ctx context.Context, body any) error {
	if deviceID := getPrincipal(ctx).DeviceID; deviceID != uuid.Nil && h.RecordDeviceSync != nil {
		if err := h.RecordDeviceSync(ctx, deviceID); err != nil {
			return err
		}
	}
	forbidCaching(ctx)
	return getEchoContext(ctx).JSON(http.StatusOK, body)
}

// WatchChanges implements GET /sync/live.
func (h SyncHandlers) WatchChanges(ctx context.Context, _ WatchChangesRequestObject) (WatchChangesResponseObject, error) {
	notices, unsubscribe, err := h.ChangeNotifier.Subscribe(getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	defer unsubscribe()
	connection, err := upgradeToWebSocket(ctx)
	if err != nil {
		return nil, err
	}
	defer connection.Close()
	// A write error means that the client has disconnected.
	_ = h.relayNotices(ctx, connection, notices)
	return nil, nil
}

func (h SyncHandlers) relayNotices(ctx context.Context, connection *websocket.Conn, notices <-chan record.Notice) error {
	disconnected := watchSyncConnection(connection)
	pingTicker := time.NewTicker(syncPingInterval)
	defer pingTicker.Stop()
	for {
		var err error
		select {
		case <-disconnected:
			return nil
		case <-h.ChangeNotifier.Done():
			return writeSyncClose(connection, websocket.CloseGoingAway)
		case <-pingTicker.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(syncWriteTimeout))
		case notice := <-notices:
			if h.isTokenRevoked(ctx) {
				return writeSyncClose(connection, websocket.ClosePolicyViolation)
			}
			err = errors.Join(connection.SetWriteDeadline(time.Now().Add(syncWriteTimeout)), connection.WriteJSON(notice))
		}
		if err != nil {
			return err
		}
	}
}

// isTokenRevoked is false while the database is unreachable, so that connections outlive its restart.
func (h SyncHandlers) isTokenRevoked(ctx context.Context) bool {
	ctx, cancel := context.WithTimeout(ctx, syncWriteTimeout)
	defer cancel()
	_, err := h.Reauthenticate(ctx, getBearerToken(getEchoContext(ctx).Request()))
	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	return isRefusal && refusal.Kind == apperror.Unauthenticated
}

// watchSyncConnection returns a channel that is closed when the client disconnects or misses two pings.
func watchSyncConnection(connection *websocket.Conn) <-chan struct{} {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(3 * syncPingInterval)) }
	connection.SetPongHandler(extendDeadline)
	connection.SetReadLimit(128)
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		for err := extendDeadline(""); err == nil; {
			_, _, err = connection.NextReader()
		}
	}()
	return disconnected
}

func writeSyncClose(connection *websocket.Conn, closeCode int) error {
	return connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(syncWriteTimeout))
}
