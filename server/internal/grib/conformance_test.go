package grib_test

import (
	"bufio"
	"bytes"
	"fmt"
	"math"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/conformance"
	"leadline/server/internal/grib"
)

func forEachRealFile(t *testing.T, check func(t *testing.T, path string)) {
	paths, err := filepath.Glob(conformance.GetDataPath(t, "grib", "*.grib2"))
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		t.Run(filepath.Base(path), func(t *testing.T) { check(t, path) })
	}
}

func scanPath(t *testing.T, path string) (*bytes.Reader, []grib.Field) {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	fields, err := scanBytes(content)
	require.NoError(t, err)
	return bytes.NewReader(content), fields
}

func TestHeadersAgreeWithEcCodes(t *testing.T) {
	forEachRealFile(t, func(t *testing.T, path string) {
		keys := "discipline,parameterCategory,parameterNumber,typeOfFirstFixedSurface:i,Ni,Nj,dataDate,dataTime,validityDate,validityTime"
		output, err := exec.Command(conformance.FindProgram(t, "grib_get"), "-p", keys, path).Output()
		require.NoError(t, err)

		_, fields := scanPath(t, path)

		var actual []string
		for _, f := range fields {
			actual = append(actual, strings.Fields(fmt.Sprintln(
				f.Parameter.Discipline, f.Parameter.Category, f.Parameter.Number, f.Parameter.SurfaceType, f.Grid.ColumnCount, f.Grid.RowCount,
				f.ReferenceTime.Format("20060102"), f.ReferenceTime.Hour()*100, f.ValidTime.Format("20060102"), f.ValidTime.Hour()*100,
			))...)
		}
		require.Equal(t, strings.Fields(string(output)), actual)
	})
}

// The position, the mask and the value of every node are compared with ecCodes' decoding of the original packing.
func TestValuesAgreeWithEcCodes(t *testing.T) {
	forEachRealFile(t, func(t *testing.T, path string) {
		command := exec.CommandContext(t.Context(), conformance.FindProgram(t, "grib_get_data"), "-m", "NaN", path)
		output, err := command.StdoutPipe()
		require.NoError(t, err)
		require.NoError(t, command.Start())
		unpackedPath := filepath.Join(t.TempDir(), "unpacked.grib2")
		require.NoError(t, grib.UnpackFile(t.Context(), path, unpackedPath))

		file, fields := scanPath(t, unpackedPath)

		lines := bufio.NewScanner(output)
		for _, field := range fields {
			values, err := grib.ReadValues(file, field)
			require.NoError(t, err)
			require.True(t, lines.Scan(), "ecCodes lists fewer fields")
			compareNodes(t, lines, field.Grid, values)
		}
		require.False(t, lines.Scan(), "ecCodes lists more fields")
		require.NoError(t, command.Wait())
	})
}

func compareNodes(t *testing.T, lines *bufio.Scanner, grid grib.Grid, values []float32) {
	for index, value := range values {
		lines.Scan()
		var expected [3]float64
		for column, text := range strings.Fields(lines.Text()) {
			var err error
			if expected[column], err = strconv.ParseFloat(text, 64); err != nil {
				t.Fatal(err)
			}
		}
		lat := grid.FirstLat + float64(index/grid.ColumnCount)*grid.LatStepDeg
		lon := grid.FirstLon + float64(index%grid.ColumnCount)*grid.LonStepDeg
		isSamePosition := math.Abs(lat-expected[0]) < 1e-3 && math.Abs(math.Remainder(lon-expected[1], 360)) < 1e-3
		isSameValue := math.Abs(float64(value)-expected[2]) <= 1.2e-7*math.Abs(expected[2]) || (math.IsNaN(float64(value)) && math.IsNaN(expected[2]))
		if !isSamePosition || !isSameValue {
			t.Fatalf("node %d is %g at %g, %g; ecCodes lists %q", index, value, lat, lon, lines.Text())
		}
	}
}
