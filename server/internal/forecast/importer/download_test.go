package importer_test

import (
	"bytes"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/clock"
	"leadline/server/internal/config"
	"leadline/server/internal/forecast"
	"leadline/server/internal/forecast/forecasttest"
	"leadline/server/internal/forecast/importer"
)

// mirror serves runs in the layout of NOAA's bucket.
type mirror struct {
	files map[string][]byte
	// intercept may change a request, or answer it and return true.
	intercept func(http.ResponseWriter, *http.Request) bool

	mutex      sync.Mutex
	rangeCount int
}

func getFilePath(referenceTime time.Time, step int) string {
	return fmt.Sprintf("/gfs.%s/gfs.f%03d", referenceTime.Format("20060102/15"), step)
}

// publish puts an unneeded message, which is not valid GRIB, before each needed one.
func (m *mirror) publish(run forecasttest.Run) {
	for _, step := range run.StepsHours {
		var content, index bytes.Buffer
		for variable := range run.Fields {
			date := run.ReferenceTime.Format("2006010215")
			fmt.Fprintf(&index, "1:%d:d=%s:UGRD:100 m above ground:%d hour fcst:\n", content.Len(), date, step)
			content.WriteString("unneeded")
			fmt.Fprintf(&index, "2:%d:d=%s:%s:%d hour fcst:\n", content.Len(), date, variable.IndexKey, step)
			content.Write(run.EncodeField(variable, step))
		}
		m.files[getFilePath(run.ReferenceTime, step)] = content.Bytes()
		m.files[getFilePath(run.ReferenceTime, step)+".idx"] = index.Bytes()
	}
}

func (m *mirror) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.intercept != nil && m.intercept(writer, request) {
		return
	}
	content, exists := m.files[request.URL.Path]
	if !exists || request.URL.RawQuery != "key=secret" {
		http.NotFound(writer, request)
		return
	}
	if request.Header.Get("Range") != "" {
		m.rangeCount++
	}
	http.ServeContent(writer, request, "", time.Time{}, bytes.NewReader(content))
}

func startMirror(t *testing.T, runs ...forecasttest.Run) (*mirror, importer.Importer) {
	m := &mirror{files: map[string][]byte{}}
	for _, run := range runs {
		m.publish(run)
	}
	server := httptest.NewServer(m)
	t.Cleanup(server.Close)
	sources := config.Weather{AtmosphereURL: server.URL + "/gfs.{date}/{cycle}/gfs.f{step}?key=secret", StepHours: 6}
	forecastImporter := forecasttest.NewImporter(sources, t.TempDir())
	forecastImporter.Client, forecastImporter.Clock = server.Client(), clock.NewManual(secondRunTime.Add(7*time.Hour))
	return m, forecastImporter
}

func TestDownloadRequestsOnlyNeededMessagesOfNewestRun(t *testing.T) {
	m, forecastImporter := startMirror(t, newRun(firstRunTime, 144), newRun(secondRunTime, 144))

	require.NoError(t, forecastImporter.Import(t.Context()))

	require.Equal(t, secondRunTime, getServedRunTime(t, forecastImporter.DataDirectory))
	require.Equal(t, 25*3, m.rangeCount, "25 steps of 3 variables")
}

func TestDownloadSkipsRunThatIsStillBeingPublished(t *testing.T) {
	_, forecastImporter := startMirror(t, newRun(firstRunTime, 144), newRun(secondRunTime, 60))

	require.NoError(t, forecastImporter.Import(t.Context()))

	require.Equal(t, firstRunTime, getServedRunTime(t, forecastImporter.DataDirectory))
}

func TestStoredRunIsNotDownloadedAgain(t *testing.T) {
	m, forecastImporter := startMirror(t, newRun(firstRunTime, 144))
	forecasttest.Import(t, forecastImporter.DataDirectory, newRun(firstRunTime, 144))

	require.NoError(t, forecastImporter.Import(t.Context()))

	require.Zero(t, m.rangeCount)
}

func TestDownloadRetriesAfterServerError(t *testing.T) {
	m, forecastImporter := startMirror(t, newRun(secondRunTime, 144))
	hasFailed := map[string]bool{}
	m.intercept = func(writer http.ResponseWriter, request *http.Request) bool {
		if hasFailed[request.URL.Path] {
			return false
		}
		hasFailed[request.URL.Path] = true
		writer.WriteHeader(http.StatusServiceUnavailable)
		return true
	}

	require.NoError(t, forecastImporter.Import(t.Context()))

	require.Equal(t, secondRunTime, getServedRunTime(t, forecastImporter.DataDirectory))
}

func TestFailedDownloadLeavesStoredRunInUse(t *testing.T) {
	path := getFilePath(secondRunTime, 48)
	damagesByExpectedError := map[string]func(*mirror){
		"step 48 h: GET":             func(m *mirror) { delete(m.files, path) },
		"bytes remain in the file":   func(m *mirror) { m.files[path] = m.files[path][:len(m.files[path])-10] },
		"index line 1 has 1 columns": func(m *mirror) { m.files[path+".idx"] = []byte("<html></html>") },
		"index has no line for":      func(m *mirror) { m.files[path+".idx"] = nil },
		"file holds run":             func(m *mirror) { m.files[path] = m.files[getFilePath(secondRunTime, 42)] },
		"status is 200, expected 206": func(m *mirror) {
			m.intercept = func(_ http.ResponseWriter, request *http.Request) bool { request.Header.Del("Range"); return false }
		},
		"EOF": func(m *mirror) {
			m.intercept = func(http.ResponseWriter, *http.Request) bool { panic(http.ErrAbortHandler) }
		},
	}
	for expectedError, damage := range damagesByExpectedError {
		t.Run(expectedError, func(t *testing.T) {
			m, forecastImporter := startMirror(t, newRun(secondRunTime, 144))
			forecasttest.Import(t, forecastImporter.DataDirectory, newRun(firstRunTime, 24))
			damage(m)

			err := forecastImporter.Import(t.Context())

			require.ErrorContains(t, err, expectedError)
			require.NotContains(t, err.Error(), "secret")
			require.Equal(t, firstRunTime, getServedRunTime(t, forecastImporter.DataDirectory))
		})
	}
}

func TestSourceWithoutRecentRunIsAnError(t *testing.T) {
	_, forecastImporter := startMirror(t)

	require.ErrorContains(t, forecastImporter.Import(t.Context()), "no complete run in the last 48 h")
}

func TestNewRejectsTemplateWithoutPlaceholder(t *testing.T) {
	_, forecastImporter := startMirror(t)
	sources := forecastImporter.Sources
	sources.AtmosphereURL = strings.Replace(sources.AtmosphereURL, "{step}", "003", 1)

	_, err := importer.New(config.Config{Weather: sources}, clock.System{})

	require.ErrorContains(t, err, "FORECAST_GFS_URL lacks the placeholder {step}")
}

func TestNewNamesPackageWhenGribSetIsMissing(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	_, err := importer.New(config.Config{Weather: config.Weather{Directory: t.TempDir(), StepHours: 3}}, clock.System{})

	require.ErrorContains(t, err, "libeccodes-tools")
}

func TestMissingWaveRunDoesNotStopAtmosphereImport(t *testing.T) {
	_, forecastImporter := startMirror(t, newRun(secondRunTime, 144))
	forecastImporter.Sources.WaveURL = strings.Replace(forecastImporter.Sources.AtmosphereURL, "gfs.f", "gfswave.f", 1)

	require.ErrorContains(t, forecastImporter.Import(t.Context()), "find the newest "+forecast.Waves.Name+" run")

	require.Equal(t, secondRunTime, getServedRunTime(t, forecastImporter.DataDirectory))
}
