package routing_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/routing"
	"leadline/server/internal/routing/routingtest"
)

// newShore returns a bay with land west of x = -1000, and 0.5 m of water for the next 100 m.
func newShore() *routingtest.Chart {
	return newBay(boston).AddLand(newRectangle(-2000, -2000, -1000, 2000)).AddWater(0.5, newRectangle(-1000, -2000, -900, 2000))
}

func TestStartOnARampMovesToTheNearestSafeWater(t *testing.T) {
	f := newFixture(t, newShore())

	route, line := f.findRoute(defaultLimits, orb.Point{-1020, 0}, east)

	require.Len(t, route.MovedStops, 1)
	moved := route.MovedStops[0]
	require.Equal(t, routing.MovedStop{From: f.GetPosition(-1020, 0), To: route.Points[0], DistanceM: moved.DistanceM}, moved)
	require.InDelta(t, 124, moved.DistanceM, 4)
	require.Greater(t, line[0].X(), -900.0)
}

func TestStopInSafeWaterBesideItsEdgeIsNotMoved(t *testing.T) {
	f := newFixture(t, newShore())

	route, _ := f.findRoute(defaultLimits, east, orb.Point{-899.8, 0})

	require.Empty(t, route.MovedStops)
	require.Equal(t, f.toPositions([]orb.Point{east, {-899.8, 0}}), route.Points)
}

func TestMovedStopDoesNotCrossABreakwater(t *testing.T) {
	breakwater := orb.LineString{{-920, -100}, {-920, 100}}
	f := newFixture(t, newShore().Add("SLCONS", nil, breakwater))

	_, line := f.findRoute(defaultLimits, orb.Point{-990, 0}, east)

	require.Positive(t, measureClearanceM(t, orb.LineString{{-990, 0}, line[0]}, breakwater))
}

func TestStopEnclosedByABreakwaterIsRefused(t *testing.T) {
	f := newFixture(t, newShore().Add("SLCONS", nil, orb.LineString{{-920, -2000}, {-920, 2000}}))

	require.Equal(t, routing.ReasonStartUnsafe, f.getRefusal(defaultLimits, orb.Point{-990, 0}, east).Reason)
}

func TestMovedStopSkipsAnEnclosedPool(t *testing.T) {
	flats := newRectangle(-1100, -300, -850, 300)
	flats = append(flats, newRectangle(-1080, -20, -1030, 20)[0])
	f := newFixture(t, newBay(boston).AddWater(0.5, flats))

	route, _ := f.findRoute(defaultLimits, orb.Point{-1020, 60}, east)

	require.InDelta(t, 84, route.MovedStops[0].DistanceM, 4)
}

func TestSafeStopLeavesABasinThroughAnEntranceNarrowerThanAPixel(t *testing.T) {
	wall := orb.LineString{{-950, 3}, {-950, 50}, {-1050, 50}, {-1050, -50}, {-950, -50}, {-950, -3}}

	route, line := newFixture(t, newBay(boston).Add("SLCONS", nil, wall)).findRoute(defaultLimits, west, east)

	require.Empty(t, route.MovedStops)
	require.Greater(t, measureClearanceM(t, line, wall), 1.0)
}

func TestRefusalNamesTheStopThatIsTooFarFromSafeWater(t *testing.T) {
	f := newFixture(t, newShore())
	inland, uncharted := orb.Point{-1151, 0}, orb.Point{9000, 0}
	for _, test := range []struct {
		stops    []orb.Point
		expected routing.Refusal
	}{
		{[]orb.Point{inland, east}, routing.Refusal{Reason: routing.ReasonStartUnsafe, StopIndex: new(0)}},
		{[]orb.Point{east, inland, east}, routing.Refusal{Reason: routing.ReasonViaUnsafe, StopIndex: new(1)}},
		{[]orb.Point{east, inland}, routing.Refusal{Reason: routing.ReasonDestinationUnsafe, StopIndex: new(1)}},
		{[]orb.Point{east, uncharted}, routing.Refusal{Reason: routing.ReasonOutsideCoverage, StopIndex: new(1)}},
	} {
		require.Equal(t, test.expected, *f.getRefusal(defaultLimits, test.stops...))
	}
}

func TestUnsafeStopOnACoarseChartIsOutsideCoverage(t *testing.T) {
	chart := newShore()
	chart.Cell.Scale = 350_000

	refusal := newFixture(t, chart).getRefusal(defaultLimits, orb.Point{-1500, 0}, east)

	require.Equal(t, routing.ReasonOutsideCoverage, refusal.Reason)
}

func TestStopInEnclosedSafeWaterIsDisconnected(t *testing.T) {
	f := newFixture(t, newBay(boston).Add("SLCONS", nil, orb.LineString(newRectangle(-1050, -50, -950, 50)[0])))

	require.Equal(t, routing.ReasonDisconnected, f.getRefusal(defaultLimits, east, west).Reason)
}

func TestStopsMoreThan1000KilometersApartAreRefused(t *testing.T) {
	f := newFixture(t, newBay(boston), newBay(orb.Point{-80, 26}))

	refusal := f.getRefusal(defaultLimits, west, f.ToMeters(orb.Point{-80, 26})[0])

	require.Equal(t, routing.ReasonTooLong, refusal.Reason)
}
