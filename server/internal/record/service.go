package record

import (
	"context"
	"encoding/json"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"leadline/server/internal/apperror"
)

const (
	maxItemsPerRequest = 2000
	targetPageBytes    = 1 << 20
	epochSeparator     = "@"
)

// Push is the SyncPush of the API contract. Items stay undecoded, so that a malformed one fails alone.
type Push struct {
	Items   RawItems `json:"items"`
	RetryID string   `json:"retryId,omitempty"`
	Since   string   `json:"since,omitempty"`
}

// RawItems is a JSON array of which at most one element beyond the limit is decoded.
type RawItems []json.RawMessage

// UnmarshalJSON decodes into a Go array, for which encoding/json discards the excess without allocating it.
func (r *RawItems) UnmarshalJSON(text []byte) error {
	var items [maxItemsPerRequest + 1]json.RawMessage
	err := json.Unmarshal(text, &items)
	*r = slices.DeleteFunc(items[:], func(item json.RawMessage) bool { return item == nil })
	return err
}

// PushReply is the SyncPushReply of the API contract.
type PushReply struct {
	Results []Result `json:"results"`
	Cursor  string   `json:"cursor,omitempty"`
}

// Page is the SyncPage of the API contract.
type Page struct {
	Items   []Item `json:"items"`
	Cursor  string `json:"cursor"`
	HasMore bool   `json:"hasMore"`
}

// Service implements pull and push on a Store.
type Service struct {
	Store Store
	// QuotaBytes limits what one user stores.
	QuotaBytes int64
	// Epoch ends every cursor. It is empty until a restore from backup, which makes earlier cursors meaningless.
	Epoch string
}

// DefaultQuotaBytes holds about 20 million track points.
const DefaultQuotaBytes = 2 << 30

// PullChanges returns the first page of the changes of userID after the cursor since.
func (s Service) PullChanges(ctx context.Context, userID uuid.UUID, since string) (Page, error) {
	revision, err := s.parseCursor(since)
	if err != nil {
		return Page{}, err
	}
	headRevision, records, err := s.Store.ReadPage(ctx, userID, revision, maxItemsPerRequest, targetPageBytes)
	if err != nil {
		return Page{}, err
	}
	if revision > headRevision {
		return Page{}, newCursorAheadError(since)
	}
	items := make([]Item, len(records))
	for index, stored := range records {
		items[index], revision = stored.toItem(), stored.Revision
	}
	return Page{Items: items, Cursor: s.formatCursor(revision), HasMore: revision < headRevision}, nil
}

// PushChanges applies the valid items of push to the records of userID, in one transaction.
func (s Service) PushChanges(ctx context.Context, userID uuid.UUID, push Push) (PushReply, error) {
	sinceRevision, err := s.validatePush(push)
	if err != nil {
		return PushReply{}, err
	}
	reply := PushReply{Results: make([]Result, len(push.Items))}
	versions, keys := parseItems(push, reply.Results)
	err = s.Store.Update(ctx, userID, keys, func(snapshot Snapshot) (_ Changes, err error) {
		if sinceRevision > snapshot.Head.Revision {
			return Changes{}, newCursorAheadError(push.Since)
		}
		pending := batch{snapshot: snapshot, changes: Changes{Head: snapshot.Head}, quotaBytes: s.QuotaBytes}
		for index, incoming := range versions {
			if reply.Results[index].Status == Rejected {
				continue
			}
			if reply.Results[index], err = pending.applyVersion(incoming); err != nil {
				return Changes{}, err
			}
		}
		if sinceRevision == snapshot.Head.Revision && !pending.hasConflictCopies {
			reply.Cursor = s.formatCursor(pending.changes.Head.Revision)
		}
		return pending.changes, nil
	})
	return reply, err
}

func (s Service) validatePush(push Push) (sinceRevision int64, err error) {
	if push.Items == nil || len(push.Items) > maxItemsPerRequest {
		return 0, apperror.NewInvalidField("items", "expected an array of at most %d items", maxItemsPerRequest)
	}
	if push.RetryID != "" && !isUUID(push.RetryID) {
		return 0, apperror.NewInvalidField("retryId", "expected a UUID")
	}
	return s.parseCursor(push.Since)
}

// parseItems returns one version per item and the keys of the valid ones. It sets the results of the invalid ones.
func parseItems(push Push, results []Result) (versions []Record, keys []Key) {
	versions = make([]Record, len(push.Items))
	isKeySeen := make(map[Key]bool, len(push.Items))
	for index, text := range push.Items {
		version, err := parseItem(text)
		if err == nil && isKeySeen[version.Key] {
			err = apperror.NewInvalidField("id", "occurs earlier in the same push")
		}
		if err != nil {
			results[index] = newRejection(err)
			continue
		}
		version.RetryID = push.RetryID
		versions[index], keys, isKeySeen[version.Key] = version, append(keys, version.Key), true
	}
	return versions, keys
}

func (s Service) parseCursor(cursor string) (int64, error) {
	if cursor == "" {
		return 0, nil
	}
	revisionText, epoch, _ := strings.Cut(cursor, epochSeparator)
	revision, err := strconv.ParseUint(revisionText, 10, 63)
	if err != nil {
		return 0, apperror.NewInvalidField("since", "expected the cursor of an earlier reply")
	}
	if epoch != s.Epoch {
		return 0, newCursorAheadError(cursor)
	}
	return int64(revision), nil
}

func (s Service) formatCursor(revision int64) string {
	return strings.TrimSuffix(formatRevision(revision)+epochSeparator+s.Epoch, epochSeparator)
}

func formatRevision(revision int64) string { return strconv.FormatInt(revision, 10) }

func newCursorAheadError(since string) error {
	return apperror.New(apperror.Conflict, "cursor_ahead", "since is %s, which is ahead of this account's changes", since)
}
