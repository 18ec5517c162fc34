package vector

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzDecodeTile(f *testing.F) {
	seed, _ := newTestSheet()
	f.Add(seed[sheetHeaderSize:])
	f.Fuzz(func(t *testing.T, encodedTile []byte) {
		if tile, err := DecodeTile(encodeSheet(&[sheetTileCount][]byte{encodedTile}), TileID{}); err == nil {
			require.NotPanics(t, func() { tile.Trace(Point{}, Point{10, 10}) })
		}
	})
}
