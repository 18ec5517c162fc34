package chart_test

import (
	"cmp"
	"math/rand/v2"
	"os/exec"
	"path/filepath"
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart"
	"leadline/server/internal/chart/basemap"
	"leadline/server/internal/chart/overlay"
	"leadline/server/internal/conformance"
)

// gdalCell is a cell as GDAL reads it.
type gdalCell struct {
	scale      int
	coverage   orb.MultiPolygon
	depthAreas []*geojson.Feature
}

func readGDALLayer(t *testing.T, path, layer string) []*geojson.Feature {
	t.Helper()
	content, err := exec.CommandContext(t.Context(), conformance.FindProgram(t, "ogr2ogr"), "-f", "GeoJSON", "/vsistdout/", path, layer).Output()
	if layer == "DRGARE" && err != nil {
		return nil // GDAL has no layer for a class that the cell lacks.
	}
	require.NoError(t, err)
	collection, err := geojson.UnmarshalFeatureCollection(content)
	require.NoError(t, err)
	return collection.Features
}

// readGDALCells returns the cells below directory, the largest scale first.
func readGDALCells(t *testing.T, directory string) []gdalCell {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(directory, "*", "*.000"))
	require.NoError(t, err)
	cells := make([]gdalCell, len(paths))
	for index, path := range paths {
		cells[index].scale = readGDALLayer(t, path, "DSID")[0].Properties.MustInt("DSPM_CSCL")
		cells[index].depthAreas = append(readGDALLayer(t, path, "DEPARE"), readGDALLayer(t, path, "DRGARE")...)
		for _, area := range readGDALLayer(t, path, "M_COVR") {
			if area.Properties.MustInt("CATCOV") == 1 {
				cells[index].coverage = append(cells[index].coverage, overlay.GetPolygons(area.Geometry)...)
			}
		}
	}
	slices.SortFunc(cells, func(a, b gdalCell) int { return cmp.Compare(a.scale, b.scale) })
	return cells
}

// findGDALDepthArea returns the depth area of the largest-scale cell at position, or nil.
func findGDALDepthArea(cells []gdalCell, position orb.Point) (area *geojson.Feature, scale int) {
	for _, cell := range cells {
		if !planar.MultiPolygonContains(cell.coverage, position) {
			continue
		}
		for _, candidate := range cell.depthAreas {
			if planar.MultiPolygonContains(overlay.GetPolygons(candidate.Geometry), position) {
				return candidate, cell.scale
			}
		}
		break
	}
	return nil, 0
}

func TestTileDepthsAgreeWithGDAL(t *testing.T) {
	const pointCount = 1000
	for _, set := range []string{"boston_harbor", "boston_harbor_gridded", "southeast_florida"} {
		t.Run(set, func(t *testing.T) {
			t.Parallel()
			directory := conformance.GetDataPath(t, "enc", set)
			cells := readGDALCells(t, directory)
			sources, err := chart.FindSources(directory)
			require.NoError(t, err)

			compiled := compileSources(t, sources)

			random := rand.New(rand.NewPCG(57, 1))
			for checkedCount := 0; checkedCount < pointCount; {
				bounds := cells[random.IntN(len(cells))].coverage.Bound()
				position := orb.Point{
					bounds.Left() + random.Float64()*(bounds.Right()-bounds.Left()), bounds.Bottom() + random.Float64()*(bounds.Top()-bounds.Bottom()),
				}
				expected, scale := findGDALDepthArea(cells, position)
				// Tiles round an outline by up to 0.05 mm at the scale of its chart.
				const toleranceDegPerScale = 0.00005 / 111_195
				if expected == nil || planar.DistanceFrom(expected.Geometry, position) < toleranceDegPerScale*float64(scale) {
					continue
				}
				actual := compiled.findAreas(t, "depth_areas", position, basemap.MaxZoom)
				require.Len(t, actual, 1, "depth areas at %v", position)
				require.Equal(t, []any{expected.Properties["DRVAL1"], expected.Properties["DRVAL2"]}, []any{actual[0]["minM"], actual[0]["maxM"]}, "at %v", position)
				checkedCount++
			}
		})
	}
}
