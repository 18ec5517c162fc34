package routing_test

import (
	"math"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"
	"github.com/peterstace/simplefeatures/geom"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart/pack"
	"leadline/server/internal/routing"
	"leadline/server/internal/routing/routingtest"
)

const testCacheBytes = 256 << 20

var (
	boston        = orb.Point{-70.95, 42.35}
	defaultLimits = routing.Limits{SafetyM: 2}
	newRectangle  = routingtest.NewRectangle
)

// newBay returns 4 km by 4 km of 10 m water around origin.
func newBay(origin orb.Point) *routingtest.Chart {
	area := newRectangle(-2000, -2000, 2000, 2000)
	return routingtest.NewChart(origin, area).AddWater(10, area)
}

// fixture is a router whose methods take and return metres on its first chart.
type fixture struct {
	*routingtest.Chart
	t             *testing.T
	dataDirectory string
	router        *routing.Router
}

func newFixture(t *testing.T, charts ...*routingtest.Chart) fixture {
	t.Helper()
	dataDirectory := t.TempDir()
	routingtest.ImportCharts(t, dataDirectory, charts...)
	return fixture{charts[0], t, dataDirectory, newRouter(dataDirectory, testCacheBytes)}
}

func newRouter(dataDirectory string, cacheBytes int) *routing.Router {
	return routing.NewRouter(pack.NewStore(dataDirectory, 0), cacheBytes)
}

func (f fixture) toPositions(points []orb.Point) []orb.Point {
	positions := make([]orb.Point, len(points))
	for index, point := range points {
		positions[index] = f.GetPosition(point.X(), point.Y())
	}
	return positions
}

func (f fixture) findRoute(limits routing.Limits, stops ...orb.Point) (*routing.Route, orb.LineString) {
	f.t.Helper()
	route, err := f.router.FindRoute(f.t.Context(), f.toPositions(stops), limits)
	require.NoError(f.t, err)
	return route, f.ToMeters(route.Points...)
}

func (f fixture) getRefusal(limits routing.Limits, stops ...orb.Point) *routing.Refusal {
	f.t.Helper()
	_, err := f.router.FindRoute(f.t.Context(), f.toPositions(stops), limits)
	var refusal *routing.Refusal
	require.ErrorAs(f.t, err, &refusal)
	return refusal
}

func (f fixture) checkRoute(limits routing.Limits, points ...orb.Point) routing.Report {
	f.t.Helper()
	report, err := f.router.CheckRoute(f.t.Context(), f.toPositions(points), limits)
	require.NoError(f.t, err)
	return report
}

// measureClearanceM returns the distance between two geometries, by a library that the router does not use.
func measureClearanceM(t testing.TB, a, b orb.Geometry) float64 {
	t.Helper()
	convert := func(geometry orb.Geometry) geom.Geometry {
		converted, err := geom.UnmarshalWKB(wkb.MustMarshal(geometry), geom.NoValidate{})
		require.NoError(t, err)
		return converted
	}
	distanceM, isDefined := geom.Distance(convert(a), convert(b))
	require.True(t, isDefined)
	return distanceM
}

// newStrip returns the rectangle of widthM around the line from one point to another.
func newStrip(from, to orb.Point, widthM float64) orb.Polygon {
	sine, cosine := math.Sincos(math.Atan2(to.Y()-from.Y(), to.X()-from.X()))
	shift := func(p orb.Point, side float64) orb.Point {
		return orb.Point{p.X() - side*sine*widthM/2, p.Y() + side*cosine*widthM/2}
	}
	return orb.Polygon{{shift(from, -1), shift(to, -1), shift(to, 1), shift(from, 1), shift(from, -1)}}
}
