package forecast_test

import (
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/forecast"
	"leadline/server/internal/forecast/forecasttest"
	"leadline/server/internal/grib"
)

var runTime = time.Date(2027, time.June, 5, 6, 0, 0, 0, time.UTC)

// sampleRun returns the first position's series at one time, hours after the run's start.
func sampleRun(t *testing.T, run forecasttest.Run, position forecast.Position, hours int) (forecast.Conditions, float64) {
	store := forecast.Store{DataDirectory: t.TempDir()}
	forecasttest.Import(t, store.DataDirectory, run)
	result, err := store.GetForecast(t.Context(), []forecast.Position{position}, []time.Time{runTime.Add(time.Duration(hours) * time.Hour)})
	require.NoError(t, err)
	return result.Series[0].Conditions[0], result.Series[0].WaveSourceDistanceM
}

func newRunWith(variable forecast.Variable, getValue forecasttest.ValueFunc) forecasttest.Run {
	fields := forecasttest.NewWestWind(5)
	fields[variable] = getValue
	return forecasttest.NewRun(runTime, 6, fields)
}

// newCoastRun has land west of 70.5 W and 2 m waves from there eastward.
func newCoastRun() forecasttest.Run {
	return newRunWith(forecast.WaveHeight, func(_, lon float64, _ int) float64 {
		if lon < 289.5 {
			return math.NaN()
		}
		return 2
	})
}

func TestInterpolatesLinearFieldInSpaceAndTime(t *testing.T) {
	run := newRunWith(forecast.Temperature, func(lat, lon float64, step int) float64 {
		return 273.15 + 4*(lat-42) + 2*(lon-289) + float64(step)
	})

	conditions, _ := sampleRun(t, run, forecast.Position{Lat: 42.1, Lon: -70.7}, 4)

	require.InDelta(t, 0.4+0.6+4, conditions.TempC, 0.01)
}

func TestInterpolatesWindAsVectorThroughNorth(t *testing.T) {
	// 10 m/s from 350° at step 0, and from 010° at step 3 and later.
	east, north := 10*math.Sin(10*math.Pi/180), -10*math.Cos(10*math.Pi/180)
	run := forecasttest.NewRun(runTime, 6, forecasttest.Fields{
		forecast.WindEast:  func(_, _ float64, step int) float64 { return math.Copysign(east, float64(1-step)) },
		forecast.WindNorth: forecasttest.Constant(north),
	})

	conditions, _ := sampleRun(t, run, forecast.Position{Lat: 42, Lon: -70}, 1)

	require.InDelta(t, 356.6, conditions.WindDirDeg(), 0.1)
}

func TestGustIsNeverBelowWind(t *testing.T) {
	conditions, _ := sampleRun(t, newRunWith(forecast.Gust, forecasttest.Constant(3)), forecast.Position{Lat: 42, Lon: -70}, 0)

	require.InDelta(t, 9.72, conditions.GustKn, 0.01)
}

func TestGlobalGridInterpolatesAcrossItsSeam(t *testing.T) {
	run := newRunWith(forecast.Pressure, func(_, lon float64, _ int) float64 { return 100_000 + 10*lon })
	run.Grid = grib.Grid{ColumnCount: 36, RowCount: 19, FirstLat: 90, LatStepDeg: -10, LonStepDeg: 10}

	conditions, _ := sampleRun(t, run, forecast.Position{Lat: -90, Lon: -5}, 0)

	require.InDelta(t, (1035.0+1000)/2, conditions.PressureHpa, 0.01)
}

func TestCornerOfRegionalGridHasValue(t *testing.T) {
	conditions, _ := sampleRun(t, newCoastRun(), forecast.Position{Lat: 41, Lon: -69}, 6)

	require.InDelta(t, 2, conditions.WaveM, 0.001)
}

func TestPositionOutsideRegionalGridHasNoValue(t *testing.T) {
	for _, position := range []forecast.Position{{Lat: 42, Lon: -68.9}, {Lat: 42, Lon: -72.1}, {Lat: 43.1, Lon: -70}, {Lat: 40.9, Lon: -70}} {
		conditions, _ := sampleRun(t, newCoastRun(), position, 0)
		require.True(t, math.IsNaN(conditions.WindKn()), "%v", position)
	}
}

func TestTimeAfterRunHasNoValue(t *testing.T) {
	conditions, _ := sampleRun(t, newCoastRun(), forecast.Position{Lat: 42, Lon: -70}, 7)

	require.True(t, math.IsNaN(conditions.WindKn()))
}

func TestLandNodeDoesNotLowerWavesBesideIt(t *testing.T) {
	conditions, sourceDistanceM := sampleRun(t, newCoastRun(), forecast.Position{Lat: 42, Lon: -70.6}, 0)

	require.InDelta(t, 2, conditions.WaveM, 0.001)
	require.True(t, math.IsNaN(sourceDistanceM))
}

func TestInshorePositionTakesWavesFromNearestSeaNode(t *testing.T) {
	conditions, sourceDistanceM := sampleRun(t, newCoastRun(), forecast.Position{Lat: 42, Lon: -70.9}, 0)

	require.InDelta(t, 2, conditions.WaveM, 0.001)
	require.InDelta(t, 33_054, sourceDistanceM, 10, "0.4° of longitude at 42 N")
}

func TestPositionFarInlandHasNoWaves(t *testing.T) {
	conditions, sourceDistanceM := sampleRun(t, newCoastRun(), forecast.Position{Lat: 42, Lon: -71}, 0)

	require.True(t, math.IsNaN(conditions.WaveM))
	require.True(t, math.IsNaN(sourceDistanceM))
}

func TestGridPositionsCrossLongitude180(t *testing.T) {
	positions := forecast.ListGridPositions(forecast.Position{Lat: 1, Lon: 179}, forecast.Position{Lat: 0, Lon: -177}, 3, 2)

	require.Equal(t, []forecast.Position{{1, 179}, {1, -179}, {1, -177}, {0, 179}, {0, -179}, {0, -177}}, positions)
}
