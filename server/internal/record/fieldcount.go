package record

import (
	"encoding/json"
	"hash/maphash"
)

const (
	maxUncountedBytes = 1 << 20
	maxFieldCount     = 256
)

var fieldNameSeed = maphash.MakeSeed()

// fieldNameHash has 65,536 values, which bounds a map that it keys.
type fieldNameHash uint16

// UnmarshalText implements encoding.TextUnmarshaler.
func (h *fieldNameHash) UnmarshalText(name []byte) error {
	*h = fieldNameHash(maphash.Bytes(fieldNameSeed, name))
	return nil
}

type skippedValue struct{}

// UnmarshalJSON implements json.Unmarshaler.
func (*skippedValue) UnmarshalJSON([]byte) error { return nil }

// hasTooManyFields counts, approximately, the content fields of a large item. As a map, millions of them take over 500 MB.
func hasTooManyFields(text json.RawMessage) bool {
	if len(text) <= maxUncountedBytes {
		return false
	}
	var item struct {
		Content map[fieldNameHash]skippedValue `json:"content"`
	}
	// parseItem reports an item of the wrong shape.
	_ = json.Unmarshal(text, &item)
	return len(item.Content) > maxFieldCount
}
