package routing_test

import (
	"errors"
	"math/rand/v2"
	"os"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/conformance"
	"leadline/server/internal/enc"
	"leadline/server/internal/routing"
	"leadline/server/internal/routing/routingtest"
)

var (
	miamiBeach, fortPierce    = orb.Point{-80.115, 25.79}, orb.Point{-80.305, 27.4655}
	bostonHarbor, salemHarbor = orb.Point{-71.04, 42.358}, orb.Point{-70.872, 42.522}
	rhodeIslandSound          = orb.Point{-70.9, 41.3}
)

func readChartSet(t testing.TB, name string) *quilt.Quilt {
	t.Helper()
	cellFiles, err := enc.FindCells(os.DirFS(conformance.GetDataPath(t, "enc", name)))
	require.NoError(t, err)
	var sources []quilt.Source
	for _, files := range cellFiles {
		sources = append(sources, files.Read)
	}
	cells, err := quilt.New(t.Context(), sources)
	require.NoError(t, err)
	return cells
}

func importChartSet(t testing.TB, name string) (dataDirectory string) {
	t.Helper()
	dataDirectory = t.TempDir()
	routingtest.ImportQuilt(t, dataDirectory, readChartSet(t, name))
	return dataDirectory
}

func getRandomPosition(random *rand.Rand, bounds orb.Bound) orb.Point {
	return orb.Point{
		bounds.Left() + random.Float64()*(bounds.Right()-bounds.Left()), bounds.Bottom() + random.Float64()*(bounds.Top()-bounds.Bottom()),
	}
}

func TestConformanceMiamiBeachToFortPierce(t *testing.T) {
	router := newRouter(importChartSet(t, "southeast_florida"), testCacheBytes)

	route, err := router.FindRoute(t.Context(), []orb.Point{miamiBeach, fortPierce}, routing.Limits{SafetyM: 1.5})

	require.NoError(t, err)
	// The great circle is 101 NM, and the coast bulges east of it.
	require.InDelta(t, 106, route.LengthM/1852, 4)
	require.LessOrEqual(t, len(route.Points), 50)
}

// The raster must be conservative: no route that the search finds may fail the check against the geometry.
func TestConformanceRandomRequestsPassTheFinalCheck(t *testing.T) {
	for name, bounds := range map[string]orb.Bound{
		"boston_harbor":         {Min: orb.Point{-71.08, 42.2}, Max: orb.Point{-70.7, 42.6}},
		"boston_harbor_gridded": {Min: orb.Point{-71.08, 42.25}, Max: orb.Point{-70.9, 42.4}},
		"southeast_florida":     {Min: orb.Point{-80.2, 25.7}, Max: orb.Point{-80.02, 26.9}},
	} {
		t.Run(name, func(t *testing.T) {
			router := newRouter(importChartSet(t, name), testCacheBytes)
			random := rand.New(rand.NewPCG(1, 0))
			routeCount := 0
			for range 400 {
				stops := []orb.Point{getRandomPosition(random, bounds), getRandomPosition(random, bounds)}
				limits := routing.Limits{SafetyM: 5 * random.Float64(), AirDraftM: float64(6 * random.IntN(2))}

				_, err := router.FindRoute(t.Context(), stops, limits)

				if _, isRefusal := errors.AsType[*routing.Refusal](err); !isRefusal {
					require.NoError(t, err, "stops %v", stops)
					routeCount++
				}
			}
			require.Greater(t, routeCount, 10)
		})
	}
}
