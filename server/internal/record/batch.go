package record

import (
	"bytes"
	"slices"

	"leadline/server/internal/apperror"
)

const (
	// maxLoadedBytes bounds the stored content that the conflicts of one push read into memory.
	maxLoadedBytes = 32 << 20
	// rowOverheadBytes counts against the quota for each id, which a delete does not release.
	rowOverheadBytes = 256
)

// Status is the outcome of one pushed item.
type Status string

// The statuses, as the SyncResult schema describes them.
const (
	Accepted   Status = "accepted"
	Superseded Status = "superseded"
	Rejected   Status = "rejected"
)

// Result is the SyncResult of the API contract.
type Result struct {
	Status         Status     `json:"status"`
	Revision       int64      `json:"revision,omitempty"`
	Current        *Item      `json:"current,omitempty"`
	ConflictCopyID string     `json:"conflictCopyId,omitempty"`
	Error          *ItemError `json:"error,omitempty"`
}

// ItemError is the Error of the API contract, for one item.
type ItemError struct {
	Code    string `json:"code"`
	Message string `json:"message"`
	Field   string `json:"field,omitempty"`
}

func newRejection(err *apperror.Error) Result {
	return Result{Status: Rejected, Error: &ItemError{Code: err.Code, Message: err.Message, Field: err.Field}}
}

// batch collects the changes of one push. Each key is applied at most once.
type batch struct {
	snapshot          Snapshot
	changes           Changes
	quotaBytes        int64
	loadedBytes       int
	hasConflictCopies bool
}

func (b *batch) applyVersion(incoming Record) (result Result, err error) {
	stored, exists := b.snapshot.Records[incoming.Key]
	if exists && bytes.Equal(stored.ContentHash, incoming.ContentHash) {
		b.rememberVersion(stored, incoming)
		return Result{Status: Accepted, Revision: stored.Revision}, nil
	}
	outcome := resolution{doesIncomingWin: true}
	if exists {
		outcome = resolveVersions(stored, incoming)
	}
	if b.exceedsQuota(stored, incoming, outcome) {
		return newRejection(apperror.New(apperror.TooLarge, "quota_exceeded", "account would store more than %d bytes", b.quotaBytes)), nil
	}
	if !exists && incoming.IsConflictCopy {
		return b.applyNewConflictCopy(incoming)
	}
	if needsStoredContent := outcome.isLoserKept || !outcome.doesIncomingWin; needsStoredContent && !stored.IsDeleted() {
		if b.loadedBytes >= maxLoadedBytes {
			return newRejection(apperror.New(apperror.TooLarge, "deferred", "push has too many large conflicts; send this item again")), nil
		}
		if stored.Content, err = b.snapshot.LoadContent(stored.Key); err != nil {
			return Result{}, err
		}
		b.loadedBytes += stored.ContentSize
	}
	loser := incoming
	if outcome.doesIncomingWin {
		incoming.VersionDigests = appendDigest(stored.VersionDigests, computeDigest(incoming))
		result, loser = Result{Status: Accepted, Revision: b.writeRecord(incoming)}, stored
	} else {
		b.rememberVersion(stored, incoming)
		result = Result{Status: Superseded, Current: new(stored.toItem())}
	}
	if outcome.isLoserKept {
		result.ConflictCopyID, err = b.writeConflictCopy(loser)
	}
	return result, err
}

// exceedsQuota never refuses a change that frees space.
func (b *batch) exceedsQuota(stored, incoming Record, outcome resolution) bool {
	var growthBytes int
	switch {
	case outcome.isLoserKept || stored.Revision == 0:
		growthBytes = incoming.ContentSize + rowOverheadBytes
	case outcome.doesIncomingWin:
		growthBytes = incoming.ContentSize - stored.ContentSize
	}
	return growthBytes > 0 && b.changes.Head.StoredBytes+int64(growthBytes) > b.quotaBytes
}

// rememberVersion records that incoming was processed without replacing stored, so that its retry is recognised.
func (b *batch) rememberVersion(stored, incoming Record) {
	if digest := computeDigest(incoming); !hasDigest(stored.VersionDigests, digest) {
		stored.VersionDigests = appendDigest(stored.VersionDigests, digest)
		b.changes.DigestUpdates = append(b.changes.DigestUpdates, stored)
	}
}

// applyNewConflictCopy stores a copy that a phone made in an exchange with a plotter.
// The cloud or another phone may have resolved the same conflict; the second copy then becomes a tombstone.
func (b *batch) applyNewConflictCopy(incoming Record) (Result, error) {
	incoming.VersionDigests = computeDigest(incoming)
	isDuplicate, err := b.hasEqualConflictCopy(incoming)
	if err != nil {
		return Result{}, err
	}
	if !isDuplicate {
		return Result{Status: Accepted, Revision: b.writeRecord(incoming)}, nil
	}
	tombstone := Record{Key: incoming.Key, UpdatedAt: incoming.UpdatedAt, VersionDigests: incoming.VersionDigests}
	tombstone.Revision = b.writeRecord(tombstone)
	return Result{Status: Superseded, Current: new(tombstone.toItem())}, nil
}

func (b *batch) hasEqualConflictCopy(candidate Record) (bool, error) {
	isEqualCopy := func(written Record) bool {
		return written.IsConflictCopy && bytes.Equal(written.ContentHash, candidate.ContentHash)
	}
	if slices.ContainsFunc(b.changes.Upserts, isEqualCopy) {
		return true, nil
	}
	return b.snapshot.HasConflictCopy(candidate.ContentHash)
}

// writeConflictCopy returns an empty id when an equal copy exists already.
func (b *batch) writeConflictCopy(loser Record) (id string, err error) {
	conflictCopy, err := createConflictCopy(loser)
	if err != nil {
		return "", err
	}
	if isDuplicate, err := b.hasEqualConflictCopy(conflictCopy); isDuplicate || err != nil {
		return "", err
	}
	b.writeRecord(conflictCopy)
	b.hasConflictCopies = true
	return conflictCopy.ID, nil
}

func (b *batch) writeRecord(version Record) (revision int64) {
	head := &b.changes.Head
	replaced, exists := b.snapshot.Records[version.Key]
	head.StoredBytes += int64(version.ContentSize - replaced.ContentSize)
	if !exists {
		head.StoredBytes += rowOverheadBytes
	}
	head.Revision++
	version.Revision = head.Revision
	b.changes.Upserts = append(b.changes.Upserts, version)
	return head.Revision
}
