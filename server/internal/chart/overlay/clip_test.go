package overlay

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/peterstace/simplefeatures/geom"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/enc/enctest"
)

// frame is a 10 by 10 square with a 2 by 2 hole in its middle.
var frame = NewArea(orb.MultiPolygon{{enctest.NewBox(0, 0, 10, 10)[0], enctest.NewBox(4, 4, 6, 6)[0]}})

func TestClipCutsALineAtEachCrossing(t *testing.T) {
	clipped, err := frame.Clip(orb.LineString{{-6, 5}, {2, 5}, {18, 5}})

	require.NoError(t, err)
	require.Equal(t, orb.MultiLineString{{{0, 5}, {2, 5}, {4, 5}}, {{6, 5}, {10, 5}}}, clipped)
}

func TestClipDropsAPolygonThatEqualsAHole(t *testing.T) {
	clipped, err := frame.Clip(enctest.NewBox(4, 4, 6, 6))

	require.NoError(t, err)
	require.Nil(t, clipped)
}

func TestClipCutsAHoleIntoAPolygonThatEnclosesIt(t *testing.T) {
	clipped, err := frame.Clip(enctest.NewBox(2, 2, 8, 8))

	require.NoError(t, err)
	require.InDelta(t, 32, planar.Area(clipped), 1e-9)
}

func TestPointOnASharedEdgeBelongsToOneArea(t *testing.T) {
	east, north := NewArea(orb.MultiPolygon{enctest.NewBox(10, 0, 20, 10)}), NewArea(orb.MultiPolygon{enctest.NewBox(0, 10, 10, 20)})

	require.NotEqual(t, frame.Contains(orb.Point{10, 5}), east.Contains(orb.Point{10, 5}))
	require.NotEqual(t, frame.Contains(orb.Point{5, 10}), north.Contains(orb.Point{5, 10}))
}

// Triangles on a coarse grid often share vertices and edges with the frame, as the features of a cell do with its border.
func TestClippedAreaEqualsThatOfAFullOverlay(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	getGridPoint := func() orb.Point { return orb.Point{float64(2*random.IntN(8) - 2), float64(2*random.IntN(8) - 2)} }
	for range 1000 {
		start := getGridPoint()
		triangle := orb.Polygon{{start, getGridPoint(), getGridPoint(), start}}
		if math.Abs(planar.Area(triangle)) == 0 {
			continue
		}
		expected, err := geom.Intersection(toSimpleFeature(triangle), toSimpleFeature(frame.Polygons...))
		require.NoError(t, err)

		clipped, err := frame.Clip(triangle)

		require.NoError(t, err)
		require.InDelta(t, expected.Area(), planar.Area(clipped), 1e-9, "%v", triangle)
	}
}

func TestLabelPointLiesInsideARing(t *testing.T) {
	require.True(t, frame.Contains(FindLabelPoint(frame.Polygons)))
}
