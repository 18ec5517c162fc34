package geotiff

import (
	"bytes"
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// FuzzDecodeSurvey starts from grids of 4 x 3 cells that gdal_translate wrote.
func FuzzDecodeSurvey(f *testing.F) {
	paths, err := filepath.Glob(filepath.Join("testdata", "*.tif"))
	require.NoError(f, err)
	require.NotEmpty(f, paths)
	for _, path := range paths {
		seed, err := os.ReadFile(path)
		require.NoError(f, err)
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		if survey, err := decodeSurvey(io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content)))); err == nil {
			require.NotPanics(t, func() { survey.GetDepthM(survey.Bound.Center()) })
			require.Len(t, survey.depthsM, survey.width*survey.height)
		}
	})
}
