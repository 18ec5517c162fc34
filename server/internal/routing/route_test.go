package routing_test

import (
	"fmt"
	"math"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/enc"
	"leadline/server/internal/routing"
	"leadline/server/internal/routing/routingtest"
)

var west, east = orb.Point{-1000, 0}, orb.Point{1000, 0}

func TestOpenWaterGivesOneLegBetweenTheExactStops(t *testing.T) {
	f := newFixture(t, newBay(boston))

	route, _ := f.findRoute(defaultLimits, west, east)

	require.Equal(t, f.toPositions([]orb.Point{west, east}), route.Points)
	require.InDelta(t, 2000, route.LengthM, 0.1)
}

func TestEqualStopsGiveARouteOfZeroLength(t *testing.T) {
	route, _ := newFixture(t, newBay(boston)).findRoute(defaultLimits, west, west)

	require.Len(t, route.Points, 2)
	require.Zero(t, route.LengthM)
}

func TestFieldCase15DetoursAroundAThinDiagonalCauseway(t *testing.T) {
	for name, causeway := range map[string]orb.Geometry{
		"line":        orb.LineString{{-2000, -2000}, {800, 800}},
		"0.5 m strip": newStrip(orb.Point{-2000, -2000}, orb.Point{800, 800}, 0.5),
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, newBay(boston).Add("CAUSWY", nil, causeway))

			_, line := f.findRoute(defaultLimits, orb.Point{-100, 100}, orb.Point{100, -100})

			require.Greater(t, measureClearanceM(t, line, causeway), 15.0)
		})
	}
}

func TestRouteAroundAnIslandIsShortAndKeepsOff(t *testing.T) {
	island := newRectangle(-300, -400, 300, 300)
	shortestM := 2*math.Hypot(700, 300) + 600
	for name, origin := range map[string]orb.Point{
		"Boston": boston, "equator": {-160, 0}, "Samoa": {-170.7, -14.3}, "Point Barrow": {-156.5, 71.4}, "longitude 180": {180, 51.9},
	} {
		t.Run(name, func(t *testing.T) {
			route, line := newFixture(t, newBay(origin).AddLand(island)).findRoute(defaultLimits, west, east)

			require.InDelta(t, 25, measureClearanceM(t, line, island), 8)
			require.InEpsilon(t, shortestM, route.LengthM, 0.02)
			require.Len(t, line, 4)
		})
	}
}

func TestRouteCrossesCellsThatMeetAtLongitude180(t *testing.T) {
	westArea, eastArea := newRectangle(-2000, -2000, 0, 2000), newRectangle(0, -2000, 2000, 2000)
	f := newFixture(t,
		routingtest.NewChart(orb.Point{180, 52}, westArea).AddWater(10, westArea).AddLand(newRectangle(-200, -200, 0, 200)),
		routingtest.NewChart(orb.Point{-180, 52}, eastArea).AddWater(10, eastArea))

	route, _ := f.findRoute(defaultLimits, east, west)

	require.InDelta(t, 2060, route.LengthM, 30)
}

func TestRouteKeepsToTheMiddleOfA30MeterChannel(t *testing.T) {
	for _, angleDeg := range []float64{0, 17, 45, 80, 135} {
		t.Run(fmt.Sprint(angleDeg), func(t *testing.T) {
			sine, cosine := math.Sincos(angleDeg * math.Pi / 180)
			locate := func(alongM, acrossM float64) orb.Point {
				return orb.Point{alongM*cosine - acrossM*sine, alongM*sine + acrossM*cosine}
			}
			channel := newStrip(locate(-1500, 0), locate(1500, 0), 30)
			chart := routingtest.NewChart(orb.Point{-80.1, 25.8}, newRectangle(-2000, -2000, 2000, 2000))
			f := newFixture(t, chart.Add("DRGARE", enc.Attributes{"DRVAL1": "3"}, channel))

			route, line := f.findRoute(defaultLimits, locate(-1400, 11), locate(1400, 11))

			require.Empty(t, route.MovedStops)
			require.Less(t, measureClearanceM(t, line, locate(0, 0)), 5.0)
			require.LessOrEqual(t, len(line), 6)
		})
	}
}

func TestSafetyDepthDecidesWhetherABarIsCrossed(t *testing.T) {
	f := newFixture(t, newBay(boston).AddWater(1.8, newRectangle(-50, -2000, 50, 1000)))

	direct, _ := f.findRoute(routing.Limits{SafetyM: 1.8}, west, east)
	detour, _ := f.findRoute(routing.Limits{SafetyM: 1.81}, west, east)

	require.Equal(t, []float64{1.8, 10}, []float64{direct.ShallowestM, detour.ShallowestM})
}

func TestHazardIsAvoidedUnlessKnownToBeDeepEnough(t *testing.T) {
	for name, test := range map[string]struct {
		class      string
		attributes enc.Attributes
		isAvoided  bool
	}{
		"rock of unknown depth":        {"UWTROC", nil, true},
		"shallow obstruction":          {"OBSTRN", enc.Attributes{"VALSOU": "1.9"}, true},
		"deep wreck":                   {"WRECKS", enc.Attributes{"VALSOU": "2"}, false},
		"non-dangerous wreck":          {"WRECKS", enc.Attributes{"CATWRK": "1"}, false},
		"shallow non-dangerous wreck":  {"WRECKS", enc.Attributes{"CATWRK": "1", "VALSOU": "1"}, true},
		"dangerous wreck, no sounding": {"WRECKS", enc.Attributes{"CATWRK": "2"}, true},
	} {
		t.Run(name, func(t *testing.T) {
			_, line := newFixture(t, newBay(boston).Add(test.class, test.attributes, orb.Point{})).findRoute(defaultLimits, west, east)

			require.Equal(t, test.isAvoided, measureClearanceM(t, line, orb.Point{}) > 10)
		})
	}
}

func TestRoutePassesThroughViaPointsInOrder(t *testing.T) {
	f := newFixture(t, newBay(boston))
	stops := []orb.Point{west, {500, 900}, {-500, -900}, east}

	route, _ := f.findRoute(defaultLimits, stops...)

	require.Equal(t, f.toPositions(stops), route.Points)
}

func TestLongLegIsSplitSoThatGreatCircleAndRhumbLineAgree(t *testing.T) {
	area := newRectangle(-60_000, -3000, 60_000, 3000)
	f := newFixture(t, routingtest.NewChart(orb.Point{-150, 60}, area).AddWater(50, area))

	route, _ := f.findRoute(defaultLimits, orb.Point{-50_000, 0}, orb.Point{50_000, 0})

	for index := range len(route.Points) - 1 {
		greatCircleMidpoint := geo.Midpoint(route.Points[index], route.Points[index+1])
		require.InDelta(t, 0, f.ToMeters(greatCircleMidpoint)[0].Y(), 5)
	}
	require.LessOrEqual(t, len(route.Points), 16)
}

func TestMostDetailedCellDecidesSafeWater(t *testing.T) {
	coarse := newBay(boston).AddLand(newRectangle(-100, -2000, 100, 2000))
	coarse.Cell.Scale = 80_000
	inlet := newRectangle(-300, 500, 300, 700)

	_, line := newFixture(t, coarse, routingtest.NewChart(boston, inlet).AddWater(5, inlet)).findRoute(defaultLimits, west, east)

	require.Zero(t, measureClearanceM(t, line, orb.LineString{{0, 500}, {0, 700}}))
}

// newSplitBay returns two cells with an uncharted gap of gapM from x = offsetM.
func newSplitBay(offsetM, gapM float64) []*routingtest.Chart {
	westArea, eastArea := newRectangle(-2000, -2000, offsetM, 2000), newRectangle(offsetM+gapM, -2000, 2000, 2000)
	return []*routingtest.Chart{
		routingtest.NewChart(boston, westArea).AddWater(10, westArea), routingtest.NewChart(boston, eastArea).AddWater(10, eastArea),
	}
}

func TestNumericGapBetweenCellsIsCrossedWhereverItLiesInAPixel(t *testing.T) {
	for offsetM := 0.0; offsetM < 5; offsetM += 0.15 {
		route, _ := newFixture(t, newSplitBay(offsetM, 0.35)...).findRoute(defaultLimits, west, east)

		require.Len(t, route.Points, 2)
	}
}

func TestUnchartedGapNarrowerThanAPixelIsNotCrossed(t *testing.T) {
	refusal := newFixture(t, newSplitBay(0, 1)...).getRefusal(defaultLimits, west, east)

	require.Equal(t, routing.ReasonDisconnected, refusal.Reason)
}

func TestThinGapInsideACellIsAvoided(t *testing.T) {
	chart := routingtest.NewChart(boston, newRectangle(-2000, -2000, 2000, 2000)).
		AddWater(10, newRectangle(-2000, -2000, 0, 500)).
		AddWater(10, newRectangle(1, -2000, 2000, 500)).
		AddWater(10, newRectangle(-2000, 500, 2000, 2000))

	_, line := newFixture(t, chart).findRoute(defaultLimits, west, east)

	require.Greater(t, line.Bound().Top(), 500.0)
}

func TestPointHazardKeepsItsClearanceAcrossACellBorder(t *testing.T) {
	charts := newSplitBay(0, 0)
	charts[0].Add("UWTROC", nil, orb.Point{-2, 0})

	report := newFixture(t, charts...).checkRoute(defaultLimits, orb.Point{5, -100}, orb.Point{5, 100})

	require.Len(t, report.UnsafeStretches, 1)
}

func TestRouteTurnsToKeepOffARockThatItWouldClear(t *testing.T) {
	rock := orb.Point{0, 25}

	_, line := newFixture(t, newBay(boston).Add("UWTROC", nil, rock)).findRoute(defaultLimits, west, east)

	require.Greater(t, measureClearanceM(t, line, rock), 10.0+20)
}
