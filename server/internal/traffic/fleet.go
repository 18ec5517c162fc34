// Package traffic keeps the vessels of an AIS feed in memory and streams those in view to each client.
package traffic

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"leadline/server/internal/ais"
	"leadline/server/internal/clock"
)

const (
	publishInterval = 250 * time.Millisecond
	// maxPositionAge allows two missed reports from a moored vessel, which reports every 3 minutes.
	maxPositionAge = 10 * time.Minute
	// maxIdentityAge keeps the name of a vessel that is briefly out of range.
	maxIdentityAge = time.Hour
	// maxFeedSilence is the time without a report after which a connected feed counts as down.
	maxFeedSilence  = 5 * time.Minute
	maxTrackedCount = 200_000
)

// FeedStatus tells a client whether an empty view means that there are no vessels.
type FeedStatus string

// The states of the feed.
const (
	FeedLive FeedStatus = "live"
	FeedDown FeedStatus = "down"
	FeedNone FeedStatus = "none"
)

// Fleet holds the latest state of every vessel and publishes it as immutable snapshots.
// All clients read the same snapshot, so none has a queue, and a slow one skips snapshots.
type Fleet struct {
	clock    clock.Clock
	feed     Feed
	snapshot atomic.Pointer[snapshot]

	mutex        sync.Mutex
	vessels      map[int]*vessel
	streamCounts map[uuid.UUID]int
	// lastReportAt is zero while the feed is disconnected.
	lastReportAt time.Time
}

type vessel struct {
	MMSI         int   `json:"mmsi"`
	ReportedAtMs int64 `json:"reportedAtMs"`
	*ais.Motion
	ais.Identity

	lastHeardAt time.Time
	isChanged   bool
	published   entry
}

type snapshot struct {
	sequence   uint64
	feedStatus FeedStatus
	entries    []entry
	// superseded is closed when the next snapshot is published.
	superseded chan struct{}
}

// entry is a vessel as of the snapshot numbered sequence, encoded once for all clients.
type entry struct {
	position, previousPosition position
	sequence                   uint64
	encoded                    []byte
}

// NewFleet returns an empty Fleet. feed is nil when none is configured.
func NewFleet(feed Feed, timeSource clock.Clock) *Fleet {
	fleet := &Fleet{clock: timeSource, feed: feed, vessels: map[int]*vessel{}, streamCounts: map[uuid.UUID]int{}}
	fleet.snapshot.Store(&snapshot{feedStatus: fleet.getFeedStatus(timeSource.Now()), superseded: make(chan struct{})})
	return fleet
}

// Run reads the feed and publishes snapshots until ctx is cancelled.
func (f *Fleet) Run(ctx context.Context) {
	var reader sync.WaitGroup
	defer reader.Wait()
	if f.feed != nil {
		reader.Go(func() { f.followFeed(ctx) })
	}
	ticker := time.NewTicker(publishInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			f.publishSnapshot()
		case <-ctx.Done():
			return
		}
	}
}

func (f *Fleet) applyReport(report ais.Report) {
	now := f.clock.Now()
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.lastReportAt = now
	target := f.vessels[report.MMSI]
	if target == nil {
		// Unconfigured transponders all send MMSI 0, so it identifies no vessel.
		if report.MMSI == 0 || len(f.vessels) >= maxTrackedCount {
			return
		}
		target = &vessel{MMSI: report.MMSI}
		f.vessels[report.MMSI] = target
	}
	if report.Motion != nil {
		target.Motion, target.ReportedAtMs = report.Motion, now.UnixMilli()
	}
	target.Identity = target.Merge(report.Identity)
	target.lastHeardAt, target.isChanged = now, true
}

func (f *Fleet) markDisconnected() {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.lastReportAt = time.Time{}
}

func (f *Fleet) getFeedStatus(now time.Time) FeedStatus {
	switch {
	case f.feed == nil:
		return FeedNone
	case now.Sub(f.lastReportAt) > maxFeedSilence:
		return FeedDown
	default:
		return FeedLive
	}
}

func (f *Fleet) publishSnapshot() {
	now := f.clock.Now()
	f.mutex.Lock()
	defer f.mutex.Unlock()
	previous := f.snapshot.Load()
	next := &snapshot{
		sequence:   previous.sequence + 1,
		feedStatus: f.getFeedStatus(now),
		entries:    make([]entry, 0, len(previous.entries)),
		superseded: make(chan struct{}),
	}
	for mmsi, target := range f.vessels {
		if now.Sub(target.lastHeardAt) > maxIdentityAge {
			delete(f.vessels, mmsi)
		} else if now.UnixMilli()-target.ReportedAtMs <= maxPositionAge.Milliseconds() {
			target.updateEntry(next.sequence)
			next.entries = append(next.entries, target.published)
		}
	}
	f.snapshot.Store(next)
	close(previous.superseded)
}

func (v *vessel) updateEntry(sequence uint64) {
	if !v.isChanged {
		return
	}
	encoded, err := json.Marshal(v)
	if err != nil {
		slog.Error("encode vessel", "mmsi", v.MMSI, "error", err)
		return
	}
	current := position{lat: v.Lat, lon: v.Lon}
	previous := v.published.position
	if v.published.encoded == nil {
		previous = current
	}
	v.published = entry{position: current, previousPosition: previous, sequence: sequence, encoded: encoded}
	v.isChanged = false
}
