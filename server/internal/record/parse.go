package record

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"leadline/server/internal/apperror"
)

const uuidLength = 36

// maxContentBytes holds the largest content of each kind. A track's allows about 250,000 points.
var maxContentBytes = map[Kind]int{Waypoint: 16 << 10, Route: 512 << 10, Track: 30 << 20, Settings: 16 << 10}

// fields is the top level of an item's content.
type fields map[string]json.RawMessage

// parseItem validates one pushed item. The Revision of the result is the revision that the item is based on.
func parseItem(text json.RawMessage) (Record, *apperror.Error) {
	var item struct {
		Item
		Content fields `json:"content"`
	}
	if !utf8.Valid(text) {
		return Record{}, apperror.NewInvalidField("item", "expected UTF-8")
	}
	if hasTooManyFields(text) {
		return Record{}, apperror.NewInvalidField("content", "expected at most %d fields in an item of over %d bytes", maxFieldCount, maxUncountedBytes)
	}
	if err := json.Unmarshal(text, &item); err != nil {
		field := "item"
		if typeError, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); isTypeError && typeError.Field == "content" {
			field = typeError.Field
		}
		return Record{}, apperror.NewInvalidField(field, "does not match the SyncItem schema")
	}
	parsed := Record{Key: Key{Kind: item.Kind, ID: item.ID}, Revision: item.Revision}
	if err := validateKey(parsed.Key); err != nil {
		return Record{}, err
	}
	var isTime bool
	if parsed.UpdatedAt, isTime = parseTime(item.UpdatedAt); !isTime {
		return Record{}, apperror.NewInvalidField("updatedAt", "expected an RFC 3339 time")
	}
	if item.Deleted {
		if item.Kind == Settings {
			return Record{}, apperror.NewInvalidField("deleted", "settings cannot be deleted")
		}
		return parsed, nil
	}
	if err := validateContent(item.Kind, item.Content); err != nil {
		return Record{}, err
	}
	if err := parsed.setContent(item.Content); err != nil || parsed.ContentSize > maxContentBytes[item.Kind] {
		return Record{}, apperror.NewInvalidField("content", "expected at most %d bytes of JSON", maxContentBytes[item.Kind])
	}
	parsed.IsConflictCopy = item.IsConflictCopy
	return parsed, nil
}

func validateKey(key Key) *apperror.Error {
	switch _, isKnown := maxContentBytes[key.Kind]; {
	case !isKnown:
		return apperror.NewInvalidField("kind", "expected waypoint, route, track or settings")
	case key.Kind == Settings && key.ID != settingsID:
		return apperror.NewInvalidField("id", "expected %q", settingsID)
	case key.Kind != Settings && !isUUID(key.ID):
		return apperror.NewInvalidField("id", "expected a UUID")
	}
	return nil
}

func isUUID(text string) bool {
	return len(text) == uuidLength && uuid.Validate(text) == nil
}

// parseTime accepts what timeLayout can represent, to the millisecond.
func parseTime(text string) (time.Time, bool) {
	parsed, err := time.Parse(time.RFC3339, text)
	parsed = parsed.UTC().Truncate(time.Millisecond)
	return parsed, err == nil && parsed.Year() >= 0 && parsed.Year() <= 9999
}

// setContent encodes content with sorted keys, so that the hash does not depend on a client's key order.
func (r *Record) setContent(content fields) error {
	encoded, err := json.Marshal(content)
	// Two phones that receive one item from a plotter give it different creation times, which is no conflict.
	createdAtMember := append([]byte(`"createdAt":`), content["createdAt"]...)
	hash := sha256.Sum256(bytes.Replace(encoded, createdAtMember, nil, 1))
	r.Content, r.ContentHash, r.ContentSize = encoded, hash[:], len(encoded)
	return err
}
