package importer_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/config"
	"leadline/server/internal/forecast"
	"leadline/server/internal/forecast/forecasttest"
)

var (
	firstRunTime  = time.Date(2027, time.June, 5, 0, 0, 0, 0, time.UTC)
	secondRunTime = firstRunTime.Add(6 * time.Hour)
)

func newRun(referenceTime time.Time, lastStepHours int) forecasttest.Run {
	fields := forecasttest.NewWestWind(5)
	fields[forecast.Gust] = forecasttest.Constant(8)
	return forecasttest.NewRun(referenceTime, lastStepHours, fields)
}

func getServedRunTime(t *testing.T, dataDirectory string) time.Time {
	result, err := forecast.Store{DataDirectory: dataDirectory}.GetForecast(t.Context(), nil, []time.Time{secondRunTime})
	require.NoError(t, err)
	return result.RunTime
}

func TestNewerRunReplacesStoredRun(t *testing.T) {
	dataDirectory := t.TempDir()
	forecasttest.Import(t, dataDirectory, newRun(firstRunTime, 24))

	forecasttest.Import(t, dataDirectory, newRun(firstRunTime, 24), newRun(secondRunTime, 24))

	require.Equal(t, secondRunTime, getServedRunTime(t, dataDirectory))
}

func TestOlderRunDoesNotReplaceStoredRun(t *testing.T) {
	dataDirectory := t.TempDir()
	forecasttest.Import(t, dataDirectory, newRun(secondRunTime, 24))

	forecasttest.Import(t, dataDirectory, newRun(firstRunTime, 48))

	require.Equal(t, secondRunTime, getServedRunTime(t, dataDirectory))
}

func TestFirstImportFallsBackToOlderCompleteRun(t *testing.T) {
	dataDirectory, partial := t.TempDir(), newRun(secondRunTime, 24)
	partial.StepsHours = []int{0, 12}

	forecasttest.Import(t, dataDirectory, newRun(firstRunTime, 24), partial)

	require.Equal(t, firstRunTime, getServedRunTime(t, dataDirectory))
}

func TestBadRunLeavesStoredRunInUse(t *testing.T) {
	run := newRun(secondRunTime, 24)
	removeFiles := func(variables []forecast.Variable, steps ...int) func(*testing.T, string) {
		return func(t *testing.T, directory string) {
			for _, variable := range variables {
				for _, step := range steps {
					require.NoError(t, os.Remove(filepath.Join(directory, run.GetFileName(variable, step))))
				}
			}
		}
	}
	allVariables := []forecast.Variable{forecast.WindEast, forecast.WindNorth, forecast.Gust}
	damagesByExpectedError := map[string]func(t *testing.T, directory string){
		"variable gust is missing at step 9 h":       removeFiles(allVariables[2:], 9),
		"variable gust of the stored run is missing": removeFiles(allVariables[2:], run.StepsHours...),
		"variable windEast is missing":               removeFiles(allVariables[:1], run.StepsHours...),
		"steps are missing between 6 h and 12 h":     removeFiles(allVariables, 9),
		"steps are missing before 9 h":               removeFiles(allVariables, 0, 3, 6),
		"before the stored run":                      removeFiles(allVariables, 18, 21, 24),
		"2027060506.gust.f009: message at byte 0": func(t *testing.T, directory string) {
			require.NoError(t, os.Truncate(filepath.Join(directory, run.GetFileName(forecast.Gust, 9)), 300))
		},
		"gust is 9999, outside": func(t *testing.T, directory string) {
			forecasttest.NewRun(secondRunTime, 0, forecasttest.Fields{forecast.Gust: forecasttest.Constant(9999)}).Write(t, directory)
		},
	}
	for expectedError, damage := range damagesByExpectedError {
		t.Run(expectedError, func(t *testing.T) {
			dataDirectory, sourceDirectory := t.TempDir(), t.TempDir()
			forecasttest.Import(t, dataDirectory, newRun(firstRunTime, 24))
			run.Write(t, sourceDirectory)
			damage(t, sourceDirectory)

			err := forecasttest.NewImporter(config.Weather{Directory: sourceDirectory}, dataDirectory).Import(t.Context())

			require.ErrorContains(t, err, expectedError)
			require.Equal(t, firstRunTime, getServedRunTime(t, dataDirectory))
			entries, err := os.ReadDir(filepath.Join(dataDirectory, "forecast"))
			require.NoError(t, err)
			require.Len(t, entries, 1, "no scratch file remains")
		})
	}
}

func TestImportReplacesUnreadableStoredRun(t *testing.T) {
	dataDirectory := t.TempDir()
	forecasttest.Import(t, dataDirectory, newRun(firstRunTime, 24))
	require.NoError(t, os.Truncate(forecast.Atmosphere.GetRunPath(dataDirectory), 500))

	forecasttest.Import(t, dataDirectory, newRun(firstRunTime, 24))

	require.Equal(t, firstRunTime, getServedRunTime(t, dataDirectory))
}

func TestDirectoryWithoutForecastIsAnError(t *testing.T) {
	sourceDirectory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(sourceDirectory, "README"), []byte("Forecasts go here."), 0o600))

	err := forecasttest.NewImporter(config.Weather{Directory: sourceDirectory}, t.TempDir()).Import(t.Context())

	require.ErrorContains(t, err, "holds no GRIB2 file")
}
