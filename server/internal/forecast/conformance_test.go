package forecast_test

import (
	"math"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/clock"
	"leadline/server/internal/config"
	"leadline/server/internal/conformance"
	"leadline/server/internal/forecast"
	"leadline/server/internal/forecast/importer"
)

const (
	northeastFile = "gfs_0p25_us_northeast_20180429_18z_f000-f120_converted.grib2"
	gfsWaveFile   = "gfswave_atlocn_0p16_20230823_18z_f001.grib2"
	globalFile    = "gfs_1p00_20221107_00z_f024.grib2"
	waveWatchFile = "nww3_global_20201028_06z_f000-f072.grib2"
)

func importRealFile(t testing.TB, name string) forecast.Store {
	conformance.FindProgram(t, "grib_set")
	path, err := filepath.Abs(conformance.GetDataPath(t, "grib", name))
	require.NoError(t, err)
	configuration := config.Config{DataDirectory: t.TempDir(), Weather: config.Weather{Directory: t.TempDir(), StepHours: 3}}
	require.NoError(t, os.Symlink(path, filepath.Join(configuration.Weather.Directory, name)))
	forecastImporter, err := importer.New(configuration, clock.System{})
	require.NoError(t, err)
	require.NoError(t, forecastImporter.Import(t.Context()))
	return forecast.Store{DataDirectory: configuration.DataDirectory}
}

func parseTime(t testing.TB, text string) time.Time {
	parsed, err := time.Parse("2006-01-02T15", text)
	require.NoError(t, err)
	return parsed
}

// Each position is a node of the file's grid, where interpolation must return the value that grib_get prints.
func TestServedValuesAgreeWithGribGet(t *testing.T) {
	getters := map[string]func(forecast.Conditions) float64{
		"10u":   func(c forecast.Conditions) float64 { return c.WindEastKn / forecast.KnotsPerMPS },
		"10v":   func(c forecast.Conditions) float64 { return c.WindNorthKn / forecast.KnotsPerMPS },
		"u":     func(c forecast.Conditions) float64 { return c.WindEastKn / forecast.KnotsPerMPS },
		"gust":  func(c forecast.Conditions) float64 { return c.GustKn / forecast.KnotsPerMPS },
		"2t":    func(c forecast.Conditions) float64 { return c.TempC + 273.15 },
		"prmsl": func(c forecast.Conditions) float64 { return c.PressureHpa * 100 },
		"prate": func(c forecast.Conditions) float64 { return c.PrecipitationMm / 3600 },
		"swh":   func(c forecast.Conditions) float64 { return c.WaveM },
		"perpw": func(c forecast.Conditions) float64 { return c.WavePeriodS },
	}
	tolerances := map[string]float64{"prmsl": 0.51, "prate": 0.0051 / 3600}
	for _, test := range []struct {
		file, validTime, filter string
		position                forecast.Position
		shortNames              []string
	}{
		{northeastFile, "2018-05-04T18", "endStep=120", forecast.Position{Lat: 42.5, Lon: -70}, []string{"10u", "10v", "gust", "2t", "prmsl"}},
		{globalFile, "2022-11-08T00", "stepType=instant", forecast.Position{Lat: 55, Lon: -10}, []string{"10u", "10v", "gust", "2t", "prmsl", "prate"}},
		{"gfs_2p50_20170322_00z_f000-f012.grib2", "2017-03-22T12", "endStep=12", forecast.Position{Lat: -50, Lon: 180}, []string{"10u", "prmsl", "prate"}},
		{"gfs_1p00_20190106_12z_f006_wind.grib2", "2019-01-06T18", "endStep=6", forecast.Position{Lat: 42, Lon: -70}, []string{"10u", "10v"}},
		{gfsWaveFile, "2023-08-23T19", "endStep=1", forecast.Position{Lat: 42.5, Lon: -70}, []string{"swh", "perpw", "u"}},
		{waveWatchFile, "2020-10-30T06", "endStep=48", forecast.Position{Lat: 42, Lon: -68.75}, []string{"swh", "perpw", "u"}},
	} {
		t.Run(test.file, func(t *testing.T) {
			result, err := importRealFile(t, test.file).GetForecast(t.Context(), []forecast.Position{test.position}, []time.Time{parseTime(t, test.validTime)})
			require.NoError(t, err)
			for _, name := range test.shortNames {
				output := runGribGet(t, test.file, test.position, "-F", "%.10g", "-w", "shortName="+name+","+test.filter)
				expected, err := strconv.ParseFloat(strings.TrimSpace(output), 64)
				require.NoError(t, err)
				tolerance, isSet := tolerances[name]
				if !isSet {
					tolerance = 0.0051
				}
				require.InDelta(t, expected, getters[name](result.Series[0].Conditions[0]), tolerance, name)
			}
		})
	}
}

func runGribGet(t testing.TB, name string, position forecast.Position, options ...string) string {
	location := strconv.FormatFloat(position.Lat, 'f', -1, 64) + "," + strconv.FormatFloat(position.Lon, 'f', -1, 64) + ",1"
	arguments := append(options, "-l", location, conformance.GetDataPath(t, "grib", name))
	output, err := exec.Command(conformance.FindProgram(t, "grib_get"), arguments...).Output()
	require.NoError(t, err)
	return string(output)
}

func TestBostonHarborTakesWavesFromMassachusettsBay(t *testing.T) {
	harbor := forecast.Position{Lat: 42.33, Lon: -71}

	result, err := importRealFile(t, gfsWaveFile).GetForecast(t.Context(), []forecast.Position{harbor}, []time.Time{parseTime(t, "2023-08-23T19")})

	require.NoError(t, err)
	require.Positive(t, result.Series[0].Conditions[0].WaveM)
	require.False(t, math.IsNaN(result.Series[0].WaveSourceDistanceM))
}
