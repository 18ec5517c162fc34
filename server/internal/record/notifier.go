package record

import (
	"context"
	"errors"
	"log/slog"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"leadline/server/internal/apperror"
)

const (
	notifyChannel           = "record_changes"
	maxSubscriptionsPerUser = 32
	// listenerProbeInterval bounds how long a silently dropped database connection goes unnoticed.
	listenerProbeInterval = 20 * time.Second
	minReconnectDelay     = 100 * time.Millisecond
	maxReconnectDelay     = 5 * time.Second
)

// Notice is the SyncNotice of the API contract. An empty Cursor means that changes may have been missed.
type Notice struct {
	Cursor string `json:"cursor,omitempty"`
}

// Notifier tells the subscribers on this replica about changes that any replica committed.
type Notifier struct {
	databaseURL string
	stopped     chan struct{}

	mutex       sync.Mutex
	subscribers map[string]map[chan Notice]struct{}
}

// NewNotifier returns a Notifier that delivers notices while Run runs.
func NewNotifier(databaseURL string) *Notifier {
	return &Notifier{databaseURL: databaseURL, stopped: make(chan struct{}), subscribers: map[string]map[chan Notice]struct{}{}}
}

// Subscribe returns a channel that starts with one notice and holds only the newest one for userID.
func (n *Notifier) Subscribe(userID uuid.UUID) (notices <-chan Notice, unsubscribe func(), err error) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	key := userID.String()
	if len(n.subscribers[key]) >= maxSubscriptionsPerUser {
		return nil, nil, apperror.New(apperror.RateLimited, "rate_limited", "account has %d live connections", maxSubscriptionsPerUser)
	}
	if n.subscribers[key] == nil {
		n.subscribers[key] = map[chan Notice]struct{}{}
	}
	subscriber := make(chan Notice, 1)
	subscriber <- Notice{}
	n.subscribers[key][subscriber] = struct{}{}
	return subscriber, func() {
		n.mutex.Lock()
		defer n.mutex.Unlock()
		if delete(n.subscribers[key], subscriber); len(n.subscribers[key]) == 0 {
			delete(n.subscribers, key)
		}
	}, nil
}

// Done is closed when Run has returned.
func (n *Notifier) Done() <-chan struct{} { return n.stopped }

// Run listens on a dedicated database connection until ctx is cancelled, and reconnects when that connection fails.
func (n *Notifier) Run(ctx context.Context) {
	defer close(n.stopped)
	delay := minReconnectDelay
	for {
		err := n.listen(ctx, func() { delay = minReconnectDelay })
		if ctx.Err() != nil {
			return
		}
		slog.Warn("sync listener lost the database", "retryDelay", delay, "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(delay):
			delay = min(2*delay, maxReconnectDelay)
		}
	}
}

func (n *Notifier) listen(ctx context.Context, onListening func()) error {
	connectCtx, cancel := context.WithTimeout(ctx, listenerProbeInterval)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, n.databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(connectCtx, "LISTEN "+notifyChannel); err != nil {
		return err
	}
	onListening()
	n.notifyAllUsers()
	for {
		if err := n.relayNotification(ctx, connection); err != nil {
			return err
		}
	}
}

// relayNotification waits for one notification, or probes the connection when none arrives.
func (n *Notifier) relayNotification(ctx context.Context, connection *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, listenerProbeInterval)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		pingCtx, cancelPing := context.WithTimeout(ctx, listenerProbeInterval)
		defer cancelPing()
		return connection.Ping(pingCtx)
	}
	if err != nil {
		return err
	}
	userID, cursor, _ := strings.Cut(notification.Payload, " ")
	n.mutex.Lock()
	defer n.mutex.Unlock()
	replaceNotices(n.subscribers[userID], Notice{Cursor: cursor})
	return nil
}

// notifyAllUsers covers the changes that were committed while nothing listened.
func (n *Notifier) notifyAllUsers() {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	for _, subscribers := range n.subscribers {
		replaceNotices(subscribers, Notice{})
	}
}

// replaceNotices never blocks, because the caller holds the mutex and is therefore the only sender.
func replaceNotices(subscribers map[chan Notice]struct{}, notice Notice) {
	for subscriber := range subscribers {
		select {
		case <-subscriber:
		default:
		}
		subscriber <- notice
	}
}

func formatPayload(userID uuid.UUID, revision int64) string {
	return userID.String() + " " + formatRevision(revision)
}
