package record

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"
)

// FuzzParsePush checks that an accepted item can be pulled, pushed again unchanged, and copied in a conflict.
func FuzzParsePush(f *testing.F) {
	const header = `{"since": "1", "items": [{"id": "0b0e6f4e-6f0c-4c53-9d0e-2f4a8a1c7b11", "updatedAt": "2027-06-05T12:00:00+02:00", `
	for _, rest := range []string{
		`"kind": "waypoint", "content": {"name": "Ledge", "lat": 42.3, "lon": -70.9, "icon": "fish", "colour": "#F08A00", "createdAt": "2027-06-05T12:00:00Z"}`,
		`"kind": "route", "content": {"name": "Out", "points": [{"lat": 1, "lon": 2}, {"lat": 3, "lon": 4}], "lengthM": 1, "autoRouted": true, "cruiseSpeedKn": 5}`,
		`"kind": "track", "content": {"name": "Day", "points": [{"lat": 1, "lon": 2}], "segmentStarts": [0], "distanceM": 0, "state": "saved"}`,
		`"kind": "settings", "id": "settings", "content": {"units": "metric", "layers": {"relief": true}}`,
		`"kind": "waypoint", "revision": 3, "deleted": true`,
	} {
		f.Add([]byte(header + rest + "}]}"))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		var push Push
		if json.Unmarshal(body, &push) != nil {
			return
		}
		if _, err := (Service{}).validatePush(push); err != nil {
			return
		}
		for _, text := range push.Items {
			if parsed, err := parseItem(text); err == nil {
				requireStableRecord(t, parsed)
			}
		}
	})
}

func requireStableRecord(t *testing.T, parsed Record) {
	pulled, err := json.Marshal(parsed.toItem())
	require.NoError(t, err)
	parsedAgain, rejection := parseItem(pulled)
	require.Nil(t, rejection)
	require.Equal(t, parsed, parsedAgain)
	if !parsed.IsDeleted() && parsed.Kind != Settings {
		_, err = createConflictCopy(parsed)
		require.NoError(t, err)
	}
}
