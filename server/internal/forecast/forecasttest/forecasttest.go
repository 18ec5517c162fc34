// Package forecasttest builds synthetic model runs and imports them without grib_set.
package forecasttest

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/config"
	"leadline/server/internal/forecast"
	"leadline/server/internal/forecast/importer"
	"leadline/server/internal/grib"
	"leadline/server/internal/grib/gribtest"
)

// BostonGrid has nodes every 0.25° from 43 N, 72 W to 41 N, 69 W.
var BostonGrid = grib.Grid{ColumnCount: 13, RowCount: 9, FirstLat: 43, FirstLon: 288, LatStepDeg: -0.25, LonStepDeg: 0.25}

// ValueFunc returns a variable in its GRIB unit, or NaN for land. lon is in [0, 360).
type ValueFunc func(lat, lon float64, stepHours int) float64

// Constant returns a ValueFunc that is value everywhere.
func Constant(value float64) ValueFunc { return func(float64, float64, int) float64 { return value } }

// Fields gives the values of each variable of a run.
type Fields map[forecast.Variable]ValueFunc

// Run is a synthetic model run.
type Run struct {
	ReferenceTime time.Time
	Grid          grib.Grid
	StepsHours    []int
	Fields        Fields
}

// NewRun returns a run on BostonGrid with a step every 3 h up to lastStepHours.
func NewRun(referenceTime time.Time, lastStepHours int, fields Fields) Run {
	run := Run{ReferenceTime: referenceTime, Grid: BostonGrid, Fields: fields}
	for step := 0; step <= lastStepHours; step += 3 {
		run.StepsHours = append(run.StepsHours, step)
	}
	return run
}

// NewWestWind returns the fields of a uniform west wind.
func NewWestWind(speedMPS float64) Fields {
	return Fields{forecast.WindEast: Constant(speedMPS), forecast.WindNorth: Constant(0)}
}

// EncodeField returns the GRIB2 message of one variable at one step.
func (r Run) EncodeField(variable forecast.Variable, stepHours int) []byte {
	return gribtest.Message{
		Parameter: variable.Parameter, Grid: r.Grid, ReferenceTime: r.ReferenceTime, StepHours: stepHours,
		GetValue: func(lat, lon float64) float64 { return r.Fields[variable](lat, lon, stepHours) },
	}.Encode()
}

// GetFileName returns the name that Write gives to the file of one variable at one step.
func (r Run) GetFileName(variable forecast.Variable, stepHours int) string {
	return fmt.Sprintf("%s.%s.f%03d", r.ReferenceTime.Format("2006010215"), variable.Name, stepHours)
}

// Write writes one file for each variable and step into directory.
func (r Run) Write(t testing.TB, directory string) {
	t.Helper()
	for variable := range r.Fields {
		for _, step := range r.StepsHours {
			require.NoError(t, os.WriteFile(filepath.Join(directory, r.GetFileName(variable, step)), r.EncodeField(variable, step), 0o600))
		}
	}
}

// NewImporter returns an Importer for synthetic runs, whose messages need no unpacking.
func NewImporter(sources config.Weather, dataDirectory string) importer.Importer {
	return importer.Importer{
		Sources:       sources,
		DataDirectory: dataDirectory,
		UnpackFile:    func(_ context.Context, inputPath, outputPath string) error { return os.Rename(inputPath, outputPath) },
	}
}

// Import stores runs in dataDirectory.
func Import(t testing.TB, dataDirectory string, runs ...Run) {
	t.Helper()
	directory := t.TempDir()
	for _, run := range runs {
		run.Write(t, directory)
	}
	require.NoError(t, NewImporter(config.Weather{Directory: directory}, dataDirectory).Import(t.Context()))
}
