package relief

import (
	"context"
	"fmt"
	"math"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart/pack"
	"leadline/server/internal/conformance"
	"leadline/server/internal/enc"
)

func TestSurfaceReproducesASlopeBetweenSoundings(t *testing.T) {
	compiled := compileSeabed(t, getSlopeDepthM)

	for _, eastM := range []float64{-975, -25, 325, 1025} {
		assert.InDelta(t, 20+eastM/100, readDepthM(t, compiled, locate(eastM, 125), harbourZoom), 0.15)
	}
}

func TestSurfaceIsNeverDeeperThanASounding(t *testing.T) {
	pinnacle := enc.Feature{Class: "SOUNDG", Geometry: orb.MultiPoint{locate(325, 325), locate(326, 325)}, SoundingDepthsM: []float64{0.9, 11}}

	compiled := compileSeabed(t, getFlatDepthM, pinnacle)

	assert.LessOrEqual(t, readDepthM(t, compiled, locate(325, 325), harbourZoom), 0.9)
}

func TestSurfaceIsNeverDeeperThanItsDepthArea(t *testing.T) {
	bar := enc.Feature{Class: "DEPARE", Attributes: enc.Attributes{"DRVAL1": "0", "DRVAL2": "1.8"}, Geometry: newStrip(305, 345)}

	compiled := compileSeabed(t, getFlatDepthM, bar)

	assert.LessOrEqual(t, readDepthM(t, compiled, locate(325, 0), harbourZoom), 1.8)
}

func TestDredgedAreaHasItsControllingDepth(t *testing.T) {
	channel := enc.Feature{Class: "DRGARE", Attributes: enc.Attributes{"DRVAL1": "10.6"}, Geometry: newStrip(200, 400)}

	compiled := compileSeabed(t, getFlatDepthM, channel)

	assert.InDelta(t, 10.6, readDepthM(t, compiled, locate(300, 0), harbourZoom), 0.001)
}

func TestUnchartedAndUnsurveyedWaterHasNoDepth(t *testing.T) {
	compiled := compileSeabed(t, getFlatDepthM, enc.Feature{Class: "UNSARE", Geometry: newStrip(200, 400)})

	assert.Equal(t, -100.0, readDepthM(t, compiled, locate(300, 0), harbourZoom))
	assert.Equal(t, -100.0, readDepthM(t, compiled, locate(seabedRadiusM+100, 0), harbourZoom))
}

func TestLargestScaleCellWins(t *testing.T) {
	coarse := newCell(-seabedRadiusM, seabedRadiusM, func(_, _ float64) float64 { return 30 })
	coarse.Scale = 80_000

	compiled := compilePack(t, newQuilt(t, coarse, newCell(0, seabedRadiusM, getFlatDepthM)))

	assert.InDelta(t, 12, readDepthM(t, compiled, locate(700, 0), harbourZoom), 0.05)
	assert.InDelta(t, 30, readDepthM(t, compiled, locate(-700, 0), harbourZoom), 0.05)
}

// measureSeamCM returns the greatest difference between the pixels that tile shares with the tiles east and south of it.
func measureSeamCM(t *testing.T, compiled *pack.Pack, tile maptile.Tile) (seamCM float64) {
	own := readTileCM(t, compiled, tile)
	east := readTileCM(t, compiled, maptile.New(tile.X+1, tile.Y, tile.Z))
	south := readTileCM(t, compiled, maptile.New(tile.X, tile.Y+1, tile.Z))
	for along := range 264 {
		for across := range 8 {
			seamCM = max(seamCM, math.Abs(float64(own[along][256+across]-east[along][across])),
				math.Abs(float64(own[256+across][along]-south[across][along])))
		}
	}
	return seamCM
}

func TestAdjacentTilesAgree(t *testing.T) {
	compiled := compileSeabed(t, newMound(6))

	assert.LessOrEqual(t, measureSeamCM(t, compiled, maptile.New(southEastTile.X-1, southEastTile.Y-1, harbourZoom)), 1.0)
}

func TestCompileIsDeterministic(t *testing.T) {
	assert.Equal(t, compileSeabed(t, getStepDepthM).ID, compileSeabed(t, getStepDepthM).ID)
}

func TestCompileStopsWhenCancelled(t *testing.T) {
	cells := newQuilt(t, newCell(0, seabedRadiusM, getFlatDepthM))
	builder, err := pack.NewBuilder(t.TempDir())
	require.NoError(t, err)
	defer builder.Close()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	require.ErrorIs(t, Compile(ctx, cells, nil, builder), context.Canceled)
}

func TestSurveyOverridesTheInterpolationWhereItHasData(t *testing.T) {
	const cellSizeDeg = 0.0001
	grid := fmt.Sprintf("ncols 40\nnrows 20\nxllcorner %f\nyllcorner %f\ncellsize %f\nNODATA_value -9999\n", seabedCentre.Lon(), seabedCentre.Lat(), cellSizeDeg)
	for index := range 40 * 20 {
		grid += []string{"-7.5 ", "-9999 "}[index%40/20]
	}
	asciiPath, surveyPath := filepath.Join(t.TempDir(), "survey.asc"), filepath.Join(t.TempDir(), "survey.tif")
	require.NoError(t, os.WriteFile(asciiPath, []byte(grid), 0o600))
	require.NoError(t, exec.Command(conformance.FindProgram(t, "gdal_translate"), "-a_srs", "EPSG:4326", asciiPath, surveyPath).Run())

	compiled := compilePack(t, newQuilt(t, newCell(-seabedRadiusM, seabedRadiusM, getFlatDepthM)), surveyPath)

	assert.InDelta(t, 7.5, readDepthM(t, compiled, locate(80, 100), 14), 0.001)
	assert.InDelta(t, 12, readDepthM(t, compiled, locate(290, 100), 14), 0.3)
}
