package main

import (
	"archive/zip"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart/pack"
	"leadline/server/internal/enc/enctest"
)

// runChartImport runs the command against a local copy of NOAA's download directory, and returns the current pack.
func runChartImport(t *testing.T, arguments ...string) (*pack.Pack, error) {
	t.Helper()
	routes := http.NewServeMux()
	for archiveName, cellName := range map[string]string{"US5TEST1.zip": "US5TEST1", "MA_ENCs.zip": "US5STATE"} {
		routes.HandleFunc("GET /ENCs/"+archiveName, func(response http.ResponseWriter, _ *http.Request) {
			archive := zip.NewWriter(response)
			assert.NoError(t, archive.AddFS(fstest.MapFS{"ENC_ROOT/" + cellName + "/" + cellName + ".000": {Data: enctest.BuildBaseFile(cellName)}}))
			assert.NoError(t, archive.Close())
		})
	}
	routes.HandleFunc("GET /ENCs/US5SHORT.zip", func(response http.ResponseWriter, _ *http.Request) {
		response.Header().Set("Content-Length", "1000")
	})
	server, dataDirectory := httptest.NewServer(routes), t.TempDir()
	defer server.Close()
	t.Setenv("ENC_DOWNLOAD_URL", server.URL+"/ENCs")
	t.Setenv("DATA_DIR", dataDirectory)
	command := newChartCommand()
	command.SetArgs(append([]string{"import"}, arguments...))
	command.SetOut(io.Discard)
	command.SetErr(io.Discard)

	commandErr := command.ExecuteContext(t.Context())

	current, err := pack.NewStore(dataDirectory, 0).GetCurrent()
	require.NoError(t, err)
	return current, commandErr
}

func TestChartImportDownloadsACell(t *testing.T) {
	current, err := runChartImport(t, "--cell", "us5test1")

	require.NoError(t, err)
	require.Equal(t, "US5TEST1", current.Cells[0].Name)
}

func TestChartImportDownloadsAState(t *testing.T) {
	current, err := runChartImport(t, "--state", "ma")

	require.NoError(t, err)
	require.Equal(t, "US5STATE", current.Cells[0].Name)
}

func TestChartImportExplainsAFailure(t *testing.T) {
	for expected, arguments := range map[string][]string{
		"name a directory":                    {},
		"US5GONE1.zip: no such cell or state": {"--cell", "US5TEST1,US5GONE1"},
		"US5SHORT.zip: unexpected EOF":        {"--cell", "US5SHORT"},
		"not a NOAA cell name":                {"--cell", "../other"},
		"not a two-letter state code":         {"--state", "Massachusetts"},
		"absent: no such file or directory":   {"absent"},
	} {
		current, err := runChartImport(t, arguments...)

		require.ErrorContains(t, err, expected)
		require.Empty(t, current.ID)
	}
}
