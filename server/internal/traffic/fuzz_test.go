package traffic

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParseView(f *testing.F) {
	f.Add([]byte(`{"bounds": [-71.1, 42.2, -70.8, 42.5]}`))
	f.Add([]byte(`{"bounds": [179, -1, -179, 1]}`))
	f.Fuzz(func(t *testing.T, message []byte) {
		if parsed, err := parseView(message); err == nil {
			require.True(t, parsed.containsPosition(position{lat: parsed.south, lon: parsed.west}))
			require.True(t, parsed.containsPosition(position{lat: parsed.north, lon: parsed.east}))
		}
	})
}
