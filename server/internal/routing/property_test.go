package routing_test

import (
	"fmt"
	"math"
	"math/rand/v2"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"
)

// TestRandomChartsGiveSafeRoutes hides a winding 30 m channel among random obstacles, so a route always exists.
func TestRandomChartsGiveSafeRoutes(t *testing.T) {
	for seed := range uint64(60) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			random := rand.New(rand.NewPCG(seed, 0))
			getOffset := func(rangeM float64) float64 { return (2*random.Float64() - 1) * rangeM }
			getPoint := func() orb.Point { return orb.Point{getOffset(1900), getOffset(1900)} }
			chart := newBay(orb.Point{getOffset(180), getOffset(72)})
			channel := orb.LineString{getPoint(), getPoint(), getPoint(), getPoint()}

			var obstacles orb.Collection
			for range 500 {
				from := getPoint()
				to := orb.Point{from.X() + getOffset(400), from.Y() + getOffset(400)}
				class, radiusM, geometry := "LNDARE", 0.0, orb.Geometry(newStrip(from, to, math.Pow(100, random.Float64())/2))
				switch random.IntN(3) {
				case 0:
					class, radiusM, geometry = "SLCONS", 1, orb.LineString{from, to}
				case 1:
					class, radiusM, geometry = "UWTROC", 10, from
				}
				if measureClearanceM(t, geometry, channel) > 15+radiusM {
					chart.Add(class, nil, geometry)
					obstacles = append(obstacles, geometry)
				}
			}

			route, line := newFixture(t, chart).findRoute(defaultLimits, channel[0], channel[3])

			require.Empty(t, route.MovedStops)
			for _, obstacle := range obstacles {
				requiredM := 0.0
				if _, isRock := obstacle.(orb.Point); isRock {
					requiredM = 10
				}
				require.Greater(t, measureClearanceM(t, line, obstacle), requiredM)
			}
		})
	}
}
