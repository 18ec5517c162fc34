// Package relief builds the depth surface behind the Premium layers, and finds the fishing structure in it.
package relief

import (
	"context"
	"math"
	"sync"

	"leadline/server/internal/chart/cache"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/pmtiles"
	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/relief/geotiff"
	"leadline/server/internal/relief/surface"
	"leadline/server/internal/structure"
)

const (
	// TileSetName is the name of the depth surface in a pack.
	TileSetName = "depth"

	minTileZoom = 6
	// maxDetailedScale is the denominator of the smallest scale that counts as a detailed chart.
	maxDetailedScale = 50_000
	// minStructureZoom excludes the charts that are too coarse to locate a spot.
	minStructureZoom = 8

	cellCacheBytes   = 256 << 20
	surveyCacheBytes = 512 << 20
)

var tileLayout = pack.Layout{Format: pmtiles.FormatBinary, RootZooms: []int{minTileZoom, 9, 12}, MaxZoom: surface.MaxZoom}

// cellData is what the compiler needs from one cell.
type cellData struct {
	chart     *surface.Chart
	landmarks *structure.Landmarks
}

type compiler struct {
	cells    []*quilt.Cell
	cellData *cache.Cache[int, cellData]

	mutex      sync.Mutex
	candidates []structure.Structure
}

// Compile adds the depth surface and the fishing structure to builder. surveyPaths lists GeoTIFF survey grids.
func Compile(ctx context.Context, cells *quilt.Quilt, surveyPaths []string, builder *pack.Builder) error {
	c := newCompiler(cells)
	surveys, err := listSurveySources(surveyPaths)
	if err != nil {
		return err
	}
	tiles, err := builder.AddTileSet(TileSetName, tileLayout)
	if err != nil {
		return err
	}
	err = surface.Pyramid{Charts: c.listChartSources(), Surveys: surveys}.Walk(ctx, func(grid *surface.Grid) error {
		if grid.Tile.Z < minTileZoom {
			return nil
		}
		content, err := encodeTile(grid)
		if err != nil {
			return err
		}
		if err := tiles.AddTile(grid.Tile, content); err != nil {
			return err
		}
		return c.findStructures(grid)
	})
	if err != nil {
		return err
	}
	waters, err := c.listWaters()
	if err != nil {
		return err
	}
	catalog := structure.Catalog{Structures: structure.Rank(c.candidates), Waters: waters}
	return catalog.AddToPack(builder)
}

func newCompiler(cells *quilt.Quilt) *compiler {
	// The landmarks are assumed to be as large as the depth data.
	estimateBytes := func(data cellData) int { return 2 * estimateChartBytes(data.chart) }
	return &compiler{cells: cells.GetCells(), cellData: cache.New[int](cellCacheBytes, estimateBytes)}
}

func (c *compiler) loadCell(cellIndex int) (cellData, error) {
	return c.cellData.Get(cellIndex, func() (cellData, error) {
		cell := c.cells[cellIndex]
		features, err := cell.LoadFeatures()
		if err != nil {
			return cellData{}, err
		}
		return cellData{chart: readChart(cell.Coverage, features), landmarks: structure.ReadLandmarks(features)}, nil
	})
}

func (c *compiler) listChartSources() []surface.ChartSource {
	sources := make([]surface.ChartSource, len(c.cells))
	for cellIndex, cell := range c.cells {
		sources[cellIndex] = surface.ChartSource{
			Extent: surface.Extent{Bound: surface.ProjectBound(cell.Bounds), MaxZoom: getMaxZoom(cell.Scale)},
			ID:     cellIndex,
			Load: func() (*surface.Chart, error) {
				data, err := c.loadCell(cellIndex)
				return data.chart, err
			},
		}
	}
	return sources
}

// listSurveySources reads each file once, so that an invalid one fails the import before the slow part.
func listSurveySources(paths []string) ([]surface.SurveySource, error) {
	surveys := cache.New[string](surveyCacheBytes, (*geotiff.Survey).GetSizeBytes)
	sources := make([]surface.SurveySource, len(paths))
	for index, path := range paths {
		load := func() (*geotiff.Survey, error) {
			return surveys.Get(path, func() (*geotiff.Survey, error) { return geotiff.ReadSurvey(path) })
		}
		survey, err := load()
		if err != nil {
			return nil, err
		}
		// A survey counts as a chart on which each of its cells is 2 mm wide.
		maxZoom := getMaxZoom(int(math.Round(survey.CellSizeM / 2 * 1000)))
		sources[index] = surface.SurveySource{
			Extent: surface.Extent{Bound: surface.ProjectBound(survey.Bound), MaxZoom: maxZoom},
			Load:   func() (surface.Survey, error) { return load() },
		}
	}
	return sources, nil
}

// findStructures examines each chart of grid whose structure is found at this zoom.
func (c *compiler) findStructures(grid *surface.Grid) error {
	for sourceIndex, source := range grid.Sources {
		if grid.Tile.Z < minStructureZoom || grid.Tile.Z != min(source.MaxZoom, structure.DetailedZoom) {
			continue
		}
		data, err := c.loadCell(source.ID)
		if err != nil {
			return err
		}
		found := structure.Find(grid, sourceIndex, data.landmarks)
		c.mutex.Lock()
		c.candidates = append(c.candidates, found...)
		c.mutex.Unlock()
	}
	return nil
}

func (c *compiler) listWaters() ([]structure.Water, error) {
	var parts []structure.Water
	for _, cell := range c.cells {
		if cell.Scale > maxDetailedScale {
			continue
		}
		features, err := cell.LoadFeatures()
		if err != nil {
			return nil, err
		}
		parts = append(parts, structure.ReadWaters(features)...)
	}
	return structure.MergeWaters(parts), nil
}
