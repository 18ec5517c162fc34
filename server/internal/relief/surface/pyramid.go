package surface

import (
	"context"
	"fmt"
	"runtime"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"golang.org/x/sync/errgroup"
)

const (
	// MaxZoom is the most detailed zoom of the surface: 9.6 m pixels at the equator.
	MaxZoom = 14
	// zoomSpan is the number of zooms above a source's last at which it is drawn. Above that it covers few pixels.
	zoomSpan = 6
	// pruningZoom is the first zoom at which a tile without detailed water proves that its children have none.
	pruningZoom = 12
)

// Extent is where a source has data, in world coordinates, and the last zoom at which that data adds detail.
type Extent struct {
	Bound   orb.Bound
	MaxZoom maptile.Zoom
}

func (e Extent) isDrawnIn(tile maptile.Tile) bool {
	return tile.Z+zoomSpan >= e.MaxZoom && e.Bound.Intersects(getWorldBound(tile))
}

// ChartSource is a chart that is loaded on demand, possibly many times and concurrently.
type ChartSource struct {
	Extent
	// ID is the caller's own identifier.
	ID   int
	Load func() (*Chart, error)
}

// SurveySource is a grid of measured depths that is loaded on demand.
type SurveySource struct {
	Extent
	Load func() (Survey, error)
}

// Survey gives measured depths.
type Survey interface {
	// GetDepthM returns the depth at a longitude and latitude, and whether the survey has data there.
	GetDepthM(lonLat orb.Point) (float32, bool)
}

// Pyramid defines a surface. Each tile refines its parent, so memory use does not depend on the area.
type Pyramid struct {
	// Charts is in order of precedence: the first that covers a point is used there.
	Charts []ChartSource
	// Surveys override the charts; a later survey overrides an earlier one.
	Surveys []SurveySource
}

// Walk calls visit, concurrently, with each tile that adds detail to its parent.
func (p Pyramid) Walk(ctx context.Context, visit func(*Grid) error) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	var walkTile func(maptile.Tile, *Grid) error
	walkTile = func(tile maptile.Tile, parent *Grid) error {
		if ctx.Err() != nil || !p.hasSourceFor(tile) {
			return ctx.Err()
		}
		grid, err := p.drawGrid(tile, parent)
		if err != nil {
			return fmt.Errorf("draw depth tile %d/%d/%d: %w", tile.Z, tile.X, tile.Y, err)
		}
		hasDetail := grid.hasDetail()
		if !hasDetail && tile.Z >= pruningZoom {
			return nil
		}
		grid.applySamples()
		grid.relax()
		if hasDetail {
			if err := visit(grid); err != nil {
				return err
			}
		}
		for _, child := range tile.Children() {
			if !group.TryGo(func() error { return walkTile(child, grid) }) {
				if err := walkTile(child, grid); err != nil {
					return err
				}
			}
		}
		return nil
	}
	group.Go(func() error { return walkTile(maptile.Tile{}, nil) })
	return group.Wait()
}

func (p Pyramid) hasSourceFor(tile maptile.Tile) bool {
	bound := getWorldBound(tile)
	addsDetail := func(extent Extent) bool { return extent.MaxZoom >= tile.Z && extent.Bound.Intersects(bound) }
	for _, source := range p.Charts {
		if addsDetail(source.Extent) {
			return true
		}
	}
	for _, source := range p.Surveys {
		if addsDetail(source.Extent) {
			return true
		}
	}
	return false
}

func (p Pyramid) drawGrid(tile maptile.Tile, parent *Grid) (*Grid, error) {
	grid := newGrid(tile)
	if parent != nil {
		grid.inheritDepths(parent)
	}
	unownedCount := pixelCount
	for _, source := range p.Charts {
		if unownedCount == 0 || !source.isDrawnIn(tile) {
			continue
		}
		chart, err := source.Load()
		if err != nil {
			return nil, err
		}
		grid.Sources = append(grid.Sources, source)
		unownedCount -= grid.drawChart(chart, uint16(len(grid.Sources)), uint8(source.MaxZoom))
	}
	for _, source := range p.Surveys {
		if !source.isDrawnIn(tile) {
			continue
		}
		survey, err := source.Load()
		if err != nil {
			return nil, err
		}
		grid.drawSurvey(survey, source.Extent)
	}
	return grid, nil
}

// drawSurvey fixes each pixel that survey measured, except on charted land.
func (g *Grid) drawSurvey(survey Survey, extent Extent) {
	west, north := g.ToGrid(extent.Bound.Min)
	east, south := g.ToGrid(extent.Bound.Max)
	for row := int(max(north, 0)); row < int(min(south+1, GridSize)); row++ {
		for column := int(max(west, 0)); column < int(min(east+1, GridSize)); column++ {
			pixel := &g.Pixels[row*GridSize+column]
			depthM, isMeasured := survey.GetDepthM(g.ToLonLat(float64(column)+0.5, float64(row)+0.5))
			if !isMeasured || pixel.Cover == Land {
				continue
			}
			pixel.Cover = max(pixel.Cover, Water)
			pixel.maxZoom = max(pixel.maxZoom, uint8(extent.MaxZoom))
			pixel.SoundingM, pixel.minM, pixel.maxM = min(pixel.SoundingM, depthM), depthM, depthM
		}
	}
}

// hasDetail reports whether the tile, or the half of its margin that its children read, has water that this zoom refines.
func (g *Grid) hasDetail() bool {
	for row := Margin / 2; row < GridSize-Margin/2; row++ {
		for column := Margin / 2; column < GridSize-Margin/2; column++ {
			if pixel := &g.Pixels[row*GridSize+column]; pixel.IsWater() && pixel.maxZoom >= uint8(g.Tile.Z) {
				return true
			}
		}
	}
	return false
}
