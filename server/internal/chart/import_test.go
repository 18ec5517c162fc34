package chart_test

import (
	"archive/zip"
	"bytes"
	"context"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/enc/enctest"
)

const basePath = "ENC_ROOT/US5TEST1/US5TEST1.000"

var (
	baseFile    = &fstest.MapFile{Data: enctest.BuildBaseFile("US5TEST1")}
	exchangeSet = fstest.MapFS{basePath: baseFile}
)

func writeDirectory(t *testing.T, files fstest.MapFS) string {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, files))
	return directory
}

func buildArchive(t *testing.T, files fstest.MapFS) *fstest.MapFile {
	t.Helper()
	var content bytes.Buffer
	writer := zip.NewWriter(&content)
	require.NoError(t, writer.AddFS(files))
	require.NoError(t, writer.Close())
	return &fstest.MapFile{Data: content.Bytes()}
}

func importPath(ctx context.Context, options chart.ImportOptions, path string) (_ *pack.Manifest, err error) {
	if options.Sources, err = chart.FindSources(path); err != nil {
		return nil, err
	}
	return chart.Import(ctx, options)
}

func TestDirectoryAndArchivesGiveTheSamePack(t *testing.T) {
	archiveDirectory := writeDirectory(t, fstest.MapFS{"US5TEST1.zip": buildArchive(t, exchangeSet)})
	packIDs := map[string]bool{}

	for _, path := range []string{writeDirectory(t, exchangeSet), archiveDirectory, filepath.Join(archiveDirectory, "US5TEST1.zip")} {
		manifest, err := importPath(t.Context(), chart.ImportOptions{DataDirectory: t.TempDir()}, path)
		require.NoError(t, err)
		packIDs[manifest.ID] = true
	}

	require.Len(t, packIDs, 1)
}

func TestImportReportsProgress(t *testing.T) {
	var progress strings.Builder

	_, err := importPath(t.Context(), chart.ImportOptions{DataDirectory: t.TempDir(), Progress: &progress}, writeDirectory(t, exchangeSet))

	require.NoError(t, err)
	require.Contains(t, progress.String(), "Base tiles: 1 of 1 cells")
}

func TestFailedImportNamesTheFileAndKeepsThePreviousPack(t *testing.T) {
	options := chart.ImportOptions{DataDirectory: t.TempDir()}
	previous, err := importPath(t.Context(), options, writeDirectory(t, exchangeSet))
	require.NoError(t, err)

	for expected, files := range map[string]fstest.MapFS{
		"US5TEST2.000":       {basePath: baseFile, "US5TEST2.000": {Data: baseFile.Data[:400]}},
		"US5TEST1.001":       {basePath: baseFile, "ENC_ROOT/US5TEST1/US5TEST1.002": {Data: enctest.BuildUpdateFile("US5TEST1", 1, 2)}},
		"broken.zip":         {basePath: baseFile, "broken.zip": {Data: []byte("no archive")}},
		"holds no S-57 cell": {"README.TXT": {}},
	} {
		_, err := importPath(t.Context(), options, writeDirectory(t, files))

		require.ErrorContains(t, err, expected)
		current := openChart(t, options.DataDirectory)
		require.Equal(t, previous.ID, current.pack.ID)
		require.NotEmpty(t, current.findAreas(t, "depth_areas", orb.Point{-70.01, 42.01}, 14))
	}
}

func TestFailedStageLeavesNoFiles(t *testing.T) {
	options := chart.ImportOptions{DataDirectory: t.TempDir(), SurveyPaths: []string{filepath.Join(t.TempDir(), "absent.tif")}}

	_, err := importPath(t.Context(), options, writeDirectory(t, exchangeSet))

	require.ErrorContains(t, err, "absent.tif")
	remaining, err := filepath.Glob(filepath.Join(options.DataDirectory, "charts", "*", "*"))
	require.NoError(t, err)
	require.Empty(t, remaining)
}

func TestOSMPOIOutsideTheCellsIsInTheTilesAndCredited(t *testing.T) {
	extract := `<osm><node id="1" lat="43.735" lon="7.425"><tag k="leisure" v="slipway"/></node></osm>`
	directory := writeDirectory(t, fstest.MapFS{basePath: baseFile, "extract.osm": {Data: []byte(extract)}})
	options := chart.ImportOptions{DataDirectory: t.TempDir(), OSMPath: filepath.Join(directory, "extract.osm")}

	manifest, err := importPath(t.Context(), options, directory)

	require.NoError(t, err)
	require.Contains(t, manifest.Attribution, "OpenStreetMap contributors")
	pois := openChart(t, options.DataDirectory).listProperties(t, "pois", orb.Point{7.425, 43.735}, 14)
	require.Len(t, pois, 1)
	require.Regexp(t, "^Boat ramp near Mon", pois[0]["name"])
}
