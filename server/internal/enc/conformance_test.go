package enc

import (
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/conformance"
)

var layerSummaryPattern = regexp.MustCompile(`Layer name: (\w+)\nGeometry: .*\nFeature Count: (\d+)`)

func TestFeatureCountsAgreeWithGDAL(t *testing.T) {
	directory, ogrinfo := conformance.GetDataPath(t, "enc"), conformance.FindProgram(t, "ogrinfo")
	cells, err := FindCells(os.DirFS(directory))
	require.NoError(t, err)
	require.NotEmpty(t, cells)
	for _, files := range cells {
		t.Run(files.BasePath, func(t *testing.T) {
			t.Parallel()
			summary, err := exec.CommandContext(t.Context(), ogrinfo, "-ro", "-so", "-al", "-noextent", filepath.Join(directory, files.BasePath)).Output()
			require.NoError(t, err)
			gdalCounts, expected := map[string]int{}, map[string]int{}
			for _, match := range layerSummaryPattern.FindAllStringSubmatch(string(summary), -1) {
				gdalCounts[match[1]], err = strconv.Atoi(match[2])
				require.NoError(t, err)
			}
			for _, class := range classAcronyms {
				if gdalCounts[class] > 0 {
					expected[class] = gdalCounts[class]
				}
			}

			cell, err := files.Read()

			require.NoError(t, err)
			actual := map[string]int{}
			for _, feature := range cell.Features {
				actual[feature.Class]++
			}
			require.Equal(t, expected, actual)
		})
	}
}
