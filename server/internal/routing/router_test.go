package routing_test

import (
	"context"
	"os"
	"path/filepath"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"leadline/server/internal/routing"
	"leadline/server/internal/routing/routingtest"
)

func TestRouterWithoutAPackRefusesAsOutsideCoverage(t *testing.T) {
	f := fixture{Chart: newBay(boston), t: t, router: newRouter(t.TempDir(), testCacheBytes)}

	require.Equal(t, routing.ReasonOutsideCoverage, f.getRefusal(defaultLimits, west, east).Reason)
}

func TestRouterUsesAPackThatReplacesItsCurrentOne(t *testing.T) {
	f := newFixture(t, newBay(boston))
	f.findRoute(defaultLimits, west, east)

	routingtest.ImportCharts(t, f.dataDirectory, newBay(boston).AddLand(newRectangle(-10, -2000, 10, 2000)))

	require.Equal(t, routing.ReasonDisconnected, f.getRefusal(defaultLimits, west, east).Reason)
}

func TestCancelledRequestReturnsTheContextError(t *testing.T) {
	f := newFixture(t, newBay(boston))
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := f.router.FindRoute(ctx, f.toPositions([]orb.Point{west, east}), defaultLimits)

	require.ErrorIs(t, err, context.Canceled)
}

// expiringContext is cancelled after its Err method has been called remainingCount times.
type expiringContext struct {
	context.Context
	remainingCount int
}

func (c *expiringContext) Err() error {
	if c.remainingCount--; c.remainingCount < 0 {
		return context.Canceled
	}
	return nil
}

func TestCancellationAtAnyStageGivesNeitherARouteNorARefusal(t *testing.T) {
	f := newFixture(t, newShore().AddLand(newRectangle(-300, -400, 300, 300)))
	stops := f.toPositions([]orb.Point{{-1020, 0}, east})
	expected, err := f.router.FindRoute(t.Context(), stops, defaultLimits)
	require.NoError(t, err)

	for callCount := 0; ; callCount++ {
		route, err := routing.PlanRoute(&expiringContext{t.Context(), callCount}, f.router, stops, defaultLimits)
		if err == nil {
			require.Equal(t, expected, route)
			require.Greater(t, callCount, 10)
			return
		}
		require.ErrorIs(t, err, context.Canceled)
	}
}

func TestConcurrentRequestsWithAMinimalCacheGiveTheSameRoutes(t *testing.T) {
	f := newFixture(t, newBay(boston).AddLand(newRectangle(-300, -400, 300, 300)).AddWater(3, newRectangle(-50, 300, 50, 900)))
	stops := f.toPositions([]orb.Point{west, east})
	evictingRouter := newRouter(f.dataDirectory, 1)
	getLimits := func(index int) routing.Limits { return routing.Limits{SafetyM: float64(2 + index%3)} }

	routes := make([]*routing.Route, 24)
	var group errgroup.Group
	for index := range routes {
		group.Go(func() (err error) {
			routes[index], err = evictingRouter.FindRoute(t.Context(), stops, getLimits(index))
			return err
		})
	}

	require.NoError(t, group.Wait())
	for index, route := range routes {
		expected, _ := f.findRoute(getLimits(index), west, east)
		require.Equal(t, expected, route)
	}
}

func TestTruncatedRoutingDataIsAnErrorAndNotARefusal(t *testing.T) {
	f := newFixture(t, newBay(boston))
	paths, err := filepath.Glob(filepath.Join(f.dataDirectory, "charts", "objects", "*"))
	require.NoError(t, err)
	for _, path := range paths {
		require.NoError(t, os.Truncate(path, 2060))
	}

	_, err = f.router.FindRoute(t.Context(), f.toPositions([]orb.Point{west, east}), defaultLimits)

	require.ErrorContains(t, err, "truncated or corrupt")
}
