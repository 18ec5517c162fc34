package pmtiles

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"
)

func FuzzDecode(f *testing.F) {
	tiles := map[maptile.Tile][]byte{{}: []byte("root"), {Z: 1}: []byte("leaf"), {Z: 1, Y: 1}: []byte("leaf"), {Z: 1, X: 1}: []byte("root")}
	seed, err := Encode(tiles, FormatBinary, orb.Bound{})
	require.NoError(f, err)
	f.Add(seed)
	f.Fuzz(func(t *testing.T, content []byte) {
		archive, err := Decode(content)
		if err != nil {
			return
		}
		for tile := range tiles {
			require.LessOrEqual(t, len(archive.FindTile(tile)), archive.GetSizeBytes())
		}
	})
}
