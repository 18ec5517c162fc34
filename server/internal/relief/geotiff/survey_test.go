package geotiff

import (
	"bytes"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"leadline/server/internal/conformance"
)

// writeSurvey has GDAL convert a grid of 50 x 40 cells of 0.0002 degrees from 71 W, 42 N to a GeoTIFF.
// The depth is 5 m plus 0.1 m a column plus 0.2 m a row; the north-west cell has no data.
func writeSurvey(t *testing.T, program, options string) string {
	grid := "ncols 50\nnrows 40\nxllcorner -71\nyllcorner 42\ncellsize 0.0002\nNODATA_value -9999\n-9999"
	for index := 1; index < 50*40; index++ {
		grid += fmt.Sprintf(" %.1f", -5-0.1*float64(index%50)-0.2*float64(index/50))
	}
	input, output := filepath.Join(t.TempDir(), "survey.asc"), filepath.Join(t.TempDir(), "survey.tif")
	require.NoError(t, os.WriteFile(input, []byte(grid), 0o600))
	log, err := exec.Command(conformance.FindProgram(t, program), append(strings.Fields(options), input, output)...).CombinedOutput()
	require.NoError(t, err, "%s", log)
	return output
}

// samplePoint is the centre of column 30 and row 20, which is sampleDepthM deep.
var samplePoint = orb.Point{-71 + 30.5*0.0002, 42.008 - 20.5*0.0002}

const sampleDepthM = 12

func requireSampleDepth(t *testing.T, path string, toleranceM float64) {
	survey, err := ReadSurvey(path)
	require.NoError(t, err)
	depthM, isMeasured := survey.GetDepthM(samplePoint)
	require.True(t, isMeasured)
	assert.InDelta(t, sampleDepthM, depthM, toleranceM)
	assert.InDelta(t, -71, survey.Bound.Left(), 0.001)
	assert.InDelta(t, 42.008, survey.Bound.Top(), 0.001)
}

func TestReadsEachLayout(t *testing.T) {
	for _, options := range []string{
		"",
		"-co COMPRESS=LZW -co BLOCKYSIZE=7",
		"-co COMPRESS=DEFLATE -co PREDICTOR=2",
		"-co COMPRESS=DEFLATE -co PREDICTOR=3 -co TILED=YES -co BLOCKXSIZE=16 -co BLOCKYSIZE=16",
		"-co COMPRESS=LZW -co PREDICTOR=3 -b 1 -b 1 -b 1",
		"-co INTERLEAVE=BAND -b 1 -b 1 -co TILED=YES",
		"-co ENDIANNESS=BIG",
		"-mo AREA_OR_POINT=Point",
	} {
		t.Run(options, func(t *testing.T) {
			requireSampleDepth(t, writeSurvey(t, "gdal_translate", "-a_srs EPSG:4326 "+options), 0.001)
		})
	}
}

func TestReadsEachCoordinateSystem(t *testing.T) {
	for _, code := range []string{"EPSG:26919", "EPSG:32618", "EPSG:3857"} {
		t.Run(code, func(t *testing.T) {
			requireSampleDepth(t, writeSurvey(t, "gdalwarp", "-s_srs EPSG:4326 -r bilinear -t_srs "+code), 0.02)
		})
	}
}

func TestHasNoDepthAtNoDataOrOutside(t *testing.T) {
	survey, err := ReadSurvey(writeSurvey(t, "gdal_translate", "-a_srs EPSG:4326"))
	require.NoError(t, err)

	for _, point := range []orb.Point{{-70.9999, 42.0079}, {-71.1, 42.004}} {
		_, isMeasured := survey.GetDepthM(point)
		assert.False(t, isMeasured)
	}
}

func TestMergingFineCellsKeepsTheShallowest(t *testing.T) {
	// 1.1 m cells merge 5 x 5; the first merged cell's least depth is that of column 1.
	survey, err := ReadSurvey(writeSurvey(t, "gdal_translate", "-a_srs EPSG:4326 -a_ullr -71 42.0004 -70.9995 42"))
	require.NoError(t, err)

	depthM, _ := survey.GetDepthM(orb.Point{-71 + 2.5e-5, 42.0004 - 2.5e-5})

	assert.InDelta(t, 5.1, depthM, 0.001)
}

func TestRefusesUnsupportedFiles(t *testing.T) {
	for options, expectedMessage := range map[string]string{
		"-a_srs EPSG:4326 -ot Int16":                       "not Float32",
		"-a_srs EPSG:2249":                                 "EPSG:2249 is not supported",
		"-a_srs EPSG:4326 -co BIGTIFF=YES":                 "BigTIFF",
		"-a_srs EPSG:4326 -co COMPRESS=PACKBITS":           "compression 32773",
		"-a_srs EPSG:4326 -scale 0 -1 0 1 -srcwin 1 1 9 9": "negative under water",
	} {
		_, err := ReadSurvey(writeSurvey(t, "gdal_translate", options))

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestTruncatedFileIsAnError(t *testing.T) {
	content, err := os.ReadFile(writeSurvey(t, "gdal_translate", "-a_srs EPSG:4326 -co COMPRESS=DEFLATE"))
	require.NoError(t, err)

	rapid.Check(t, func(t *rapid.T) {
		size := rapid.Int64Range(0, int64(len(content)-1)).Draw(t, "size")
		_, err := decodeSurvey(io.NewSectionReader(bytes.NewReader(content), 0, size))
		require.Error(t, err)
	})
}
