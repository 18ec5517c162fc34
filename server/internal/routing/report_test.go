package routing_test

import (
	"math"
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/apperror"
	"leadline/server/internal/enc"
	"leadline/server/internal/routing"
)

func TestCheckReturnsEachUnsafeStretchWithItsReason(t *testing.T) {
	chart := newBay(boston).
		AddLand(newRectangle(-800, -50, -700, 50)).
		AddWater(1.2, newRectangle(-500, -50, -400, 50)).
		AddWater(-0.3, newRectangle(-400, -50, -300, 50)).
		Add("OBSTRN", nil, newRectangle(0, -50, 40, 50)).
		Add("BRIDGE", enc.Attributes{"VERCLR": "3"}, newRectangle(1200, -50, 1220, 50))
	type summary struct {
		legIndex                  int
		reason                    routing.UnsafeReason
		startM, endM, leastDepthM float64
	}

	report := newFixture(t, chart).checkRoute(routing.Limits{SafetyM: 2, AirDraftM: 4}, west, east, orb.Point{3000, 0})

	var summaries []summary
	for _, s := range report.UnsafeStretches {
		summaries = append(summaries, summary{s.LegIndex, s.Reason, math.Round(s.StartDistanceM), math.Round(s.EndDistanceM), s.LeastDepthM})
	}
	require.Equal(t, []summary{
		{0, routing.UnsafeLand, 200, 300, routing.UnknownDepthM},
		{0, routing.UnsafeShallow, 500, 700, -0.3},
		{0, routing.UnsafeHazard, 1000, 1040, routing.UnknownDepthM},
		{1, routing.UnsafeLowSpan, 2200, 2220, 10},
		{1, routing.UnsafeUncharted, 3000, 4000, routing.UnknownDepthM},
	}, summaries)
}

func TestCheckFindsLandNarrowerThanTheGapTolerance(t *testing.T) {
	f := newFixture(t, newBay(boston).AddLand(newRectangle(0, -50, 0.1, 50)))

	require.Len(t, f.checkRoute(defaultLimits, west, east).UnsafeStretches, 1)
}

func TestDepthProfileStepsAtEachDepthArea(t *testing.T) {
	f := newFixture(t, newBay(boston).AddWater(3.6, newRectangle(-200, -50, 300, 50)))

	profile := f.checkRoute(defaultLimits, west, east).DepthProfile

	for index := range profile {
		profile[index].DistanceM = math.Round(profile[index].DistanceM)
	}
	require.Equal(t, []routing.DepthSample{
		{DistanceM: 0, DepthM: 10}, {DistanceM: 800, DepthM: 3.6}, {DistanceM: 1300, DepthM: 10}, {DistanceM: 2000, DepthM: 10},
	}, profile)
}

func TestLongDepthProfileIsReducedWithoutLosingItsLeastDepth(t *testing.T) {
	chart := newBay(boston).AddWater(2.5, newRectangle(2, -50, 3, 50))
	for x := -990.0; x < 990; x += 5 {
		chart.AddWater(6, newRectangle(x, -50, x+1, 50))
	}

	profile := newFixture(t, chart).checkRoute(defaultLimits, west, east).DepthProfile

	require.LessOrEqual(t, len(profile), 500)
	require.True(t, slices.ContainsFunc(profile, func(sample routing.DepthSample) bool { return sample.DepthM == 2.5 }))
}

func TestCheckMeasuresTheLengthOnCoarseCharts(t *testing.T) {
	charts := newSplitBay(400, 0)
	charts[1].Cell.Scale = 350_000

	require.InDelta(t, 600, newFixture(t, charts...).checkRoute(defaultLimits, west, east).CoarseChartLengthM, 1)
}

func TestCheckRejectsARouteOver10000Kilometers(t *testing.T) {
	_, err := newRouter(t.TempDir(), testCacheBytes).CheckRoute(t.Context(), []orb.Point{{0, 0}, {100, 0}}, defaultLimits)

	var invalid *apperror.Error
	require.ErrorAs(t, err, &invalid)
	require.Equal(t, "points", invalid.Field)
}
