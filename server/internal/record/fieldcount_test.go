package record

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func encodeTrackWithFields(fieldCount, valueLength int) []byte {
	text := []byte(`{"kind": "track", "id": "0b0e6f4e-6f0c-4c53-9d0e-2f4a8a1c7b11", "updatedAt": "2027-06-05T12:00:00Z", "content": {`)
	for index := range fieldCount {
		text = fmt.Appendf(text, `"field%d": %q, `, index, strings.Repeat("x", valueLength))
	}
	return append(text, `"name": "Day", "points": [], "segmentStarts": [], "distanceM": 0, "state": "saved"}}`...)
}

func TestLargeItemWithManyFieldsIsRejected(t *testing.T) {
	_, err := parseItem(encodeTrackWithFields(100_000, 1))

	require.NotNil(t, err)
	require.Contains(t, err.Message, "at most 256 fields")
}

func TestLargeItemWithSomeUnknownFieldsIsAccepted(t *testing.T) {
	_, err := parseItem(encodeTrackWithFields(200, 10_000))

	require.Nil(t, err)
}
