package vectortile

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"
)

// FuzzDecode checks that the features of a tile that decodes can be cut into a child tile, as the server does.
func FuzzDecode(f *testing.F) {
	attributes := Attributes{Layer: "example", Properties: Properties{"name": "Ledge", "depthM": 1.5, "rank": 2, "isLit": true}}
	polygon := orb.Bound{Min: orb.Point{-90, -40}, Max: orb.Point{90, 40}}.ToPolygon()
	for _, geometry := range []orb.Geometry{orb.Point{-70, 42}, orb.LineString{{-70, 42}, {10, 50}}, polygon} {
		seed, err := Encode(maptile.Tile{}, NewFeatures(attributes, geometry), 0)
		require.NoError(f, err)
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		features, err := Decode(maptile.Tile{}, content)
		if err != nil {
			return
		}
		child := maptile.Tile{Z: 1}
		_, err = Encode(child, Clip(features, child), 0)
		require.NoError(t, err)
	})
}
