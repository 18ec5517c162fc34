package vector

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

func newTestSheet() (sheet []byte, shapes []Shape) {
	rings := [][]Vertex{{{-5, -5}, {900, 0}, {900, 70_000}}}
	shapes = []Shape{
		{Kind: KindWater, DepthM: 1.8, Rings: rings, Bound: getBound(rings...)},
		{Kind: KindSpan, Span: &Span{Name: "Pont Lévis", IsOpening: true, ClearanceM: 7.6}, Rings: rings, Bound: getBound(rings...)},
	}
	return encodeSheet(&[sheetTileCount][]byte{encodeTile(&Tile{Layers: []Layer{{Scale: 20_000, Shapes: shapes}}})}), shapes
}

func TestDecodeTileReturnsWhatWasEncoded(t *testing.T) {
	sheet, shapes := newTestSheet()

	tile, err := DecodeTile(sheet, TileID{})

	require.NoError(t, err)
	require.Equal(t, []Layer{{Scale: 20_000, Shapes: shapes}}, tile.Layers)
}

func TestDecodeTileRejectsAnotherFormatVersion(t *testing.T) {
	sheet, _ := newTestSheet()
	sheet[0]++

	_, err := DecodeTile(sheet, TileID{})

	require.ErrorContains(t, err, "format version 2")
}

func TestCorruptSheetNeverPanics(t *testing.T) {
	sheet, _ := newTestSheet()
	random := rand.New(rand.NewPCG(1, 0))
	for range 5000 {
		corrupt := slices.Clone(sheet)
		corrupt[sheetHeaderSize+random.IntN(len(sheet)-sheetHeaderSize)] = byte(random.Uint32())

		require.NotPanics(t, func() {
			if tile, err := DecodeTile(corrupt, TileID{}); err == nil {
				tile.Trace(Point{}, Point{10, 10})
			}
		})
	}
}
