// Package record keeps the cloud copy of each user's waypoints, routes, tracks and settings.
package record

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
)

// Kind is the type of a record.
type Kind string

// The kinds.
const (
	Waypoint Kind = "waypoint"
	Route    Kind = "route"
	Track    Kind = "track"
	Settings Kind = "settings"
)

// settingsID is the id of a user's only Settings record.
const settingsID = "settings"

// Key identifies a record among those of one user.
type Key struct {
	Kind Kind
	ID   string
}

// Record is one version of an item. A deleted record has neither Content nor ContentHash.
type Record struct {
	Key
	Revision       int64
	UpdatedAt      time.Time
	IsConflictCopy bool
	// RetryID is that of the push which wrote this version.
	RetryID string
	// VersionDigests concatenates the digests of the versions pushed most recently, winners and losers alike.
	VersionDigests []byte
	ContentHash    []byte
	ContentSize    int
	Content        []byte
}

// IsDeleted reports whether the record is a tombstone.
func (r Record) IsDeleted() bool { return r.ContentHash == nil }

// Head holds the totals of one user's records.
type Head struct {
	Revision    int64
	StoredBytes int64
}

// Snapshot is the state of a user's records while a Store holds that user's lock.
type Snapshot struct {
	Head Head
	// Records holds those requested records that exist. Their Content may be missing.
	Records     map[Key]Record
	LoadContent func(Key) ([]byte, error)
	// HasConflictCopy reports whether a conflict copy with contentHash exists.
	HasConflictCopy func(contentHash []byte) (bool, error)
}

// Changes is what a push writes.
type Changes struct {
	Head    Head
	Upserts []Record
	// DigestUpdates holds records of which only VersionDigests changed.
	DigestUpdates []Record
}

// Store persists records.
type Store interface {
	// Update locks the records of userID, reads those with keys, and writes the result of computeChanges atomically.
	Update(ctx context.Context, userID uuid.UUID, keys []Key, computeChanges func(Snapshot) (Changes, error)) error
	// ReadPage returns the newest revision of userID, then the records after sinceRevision in ascending order:
	// at most maxCount, ending with the one that reaches maxBytes.
	ReadPage(ctx context.Context, userID uuid.UUID, sinceRevision int64, maxCount, maxBytes int) (int64, []Record, error)
}

// Item is the SyncItem of the API contract.
type Item struct {
	Kind           Kind            `json:"kind"`
	ID             string          `json:"id"`
	Revision       int64           `json:"revision"`
	UpdatedAt      string          `json:"updatedAt"`
	Deleted        bool            `json:"deleted,omitempty"`
	IsConflictCopy bool            `json:"isConflictCopy,omitempty"`
	Content        json.RawMessage `json:"content,omitempty"`
}

// timeLayout matches JavaScript's Date.toISOString.
const timeLayout = "2006-01-02T15:04:05.000Z"

func (r Record) toItem() Item {
	return Item{
		Kind:           r.Kind,
		ID:             r.ID,
		Revision:       r.Revision,
		UpdatedAt:      r.UpdatedAt.UTC().Format(timeLayout),
		Deleted:        r.IsDeleted(),
		IsConflictCopy: r.IsConflictCopy,
		Content:        r.Content,
	}
}
