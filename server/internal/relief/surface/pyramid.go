package surface

import (
	"context"
	"fmt"
	"runtime"
	"slices"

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
	// Uncharted pixels within extrapolationWidth pixels of a source are relaxed down to maxExtrapolationZoom,
	// so that the surface does not bend towards an arbitrary value at the edge of the chart.
	extrapolationWidth   = 12
	maxExtrapolationZoom = 11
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
	walk := &pyramidWalk{Pyramid: p, group: group, visit: visit}
	group.Go(func() error { return walk.walkTile(ctx, maptile.Tile{}, nil) })
	return group.Wait()
}

type pyramidWalk struct {
	Pyramid
	group *errgroup.Group
	visit func(*Grid) error
}

// walkTile computes tile and its descendants. parent is nil if no ancestor has data.
func (w *pyramidWalk) walkTile(ctx context.Context, tile maptile.Tile, parent *Grid) error {
	bound := getWorldBound(tile)
	addsDetail := func(extent Extent) bool { return extent.MaxZoom >= tile.Z && extent.Bound.Intersects(bound) }
	if ctx.Err() != nil || !w.hasSource(addsDetail) {
		return ctx.Err()
	}
	if parent == nil && !w.hasSource(func(extent Extent) bool { return extent.isDrawnIn(tile) }) {
		return w.walkChildren(ctx, tile, nil)
	}
	grid, err := w.drawGrid(tile, parent)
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
		if err := w.visit(grid); err != nil {
			return err
		}
	}
	return w.walkChildren(ctx, tile, grid)
}

// walkChildren hands each child to an idle worker, or walks it here, which bounds the number of live grids.
func (w *pyramidWalk) walkChildren(ctx context.Context, tile maptile.Tile, grid *Grid) error {
	for _, child := range tile.Children() {
		walkChild := func() error { return w.walkTile(ctx, child, grid) }
		if !w.group.TryGo(walkChild) {
			if err := walkChild(); err != nil {
				return err
			}
		}
	}
	return nil
}

func (p Pyramid) hasSource(matches func(Extent) bool) bool {
	return slices.ContainsFunc(p.Charts, func(source ChartSource) bool { return matches(source.Extent) }) ||
		slices.ContainsFunc(p.Surveys, func(source SurveySource) bool { return matches(source.Extent) })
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
		grid.allowExtrapolation(source.Extent)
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
		grid.allowExtrapolation(source.Extent)
		grid.drawSurvey(survey, source.Extent)
	}
	return grid, nil
}

// visitBound calls visit with the centre of each pixel within padding pixels of the world box bound.
func (g *Grid) visitBound(bound orb.Bound, padding float64, visit func(x, y float64, pixel *Pixel)) {
	west, north := g.ToGrid(bound.Min)
	east, south := g.ToGrid(bound.Max)
	for row := int(max(north-padding, 0)); row < int(min(south+padding+1, GridSize)); row++ {
		for column := int(max(west-padding, 0)); column < int(min(east+padding+1, GridSize)); column++ {
			visit(float64(column)+0.5, float64(row)+0.5, &g.Pixels[row*GridSize+column])
		}
	}
}

func (g *Grid) allowExtrapolation(extent Extent) {
	if g.Tile.Z > min(extent.MaxZoom, maxExtrapolationZoom) {
		return
	}
	g.visitBound(extent.Bound, extrapolationWidth, func(_, _ float64, pixel *Pixel) {
		if pixel.Owner == 0 {
			pixel.maxZoom = max(pixel.maxZoom, uint8(g.Tile.Z))
		}
	})
}

// drawSurvey fixes each pixel that survey measured, except on charted land.
func (g *Grid) drawSurvey(survey Survey, extent Extent) {
	g.visitBound(extent.Bound, 0, func(x, y float64, pixel *Pixel) {
		depthM, isMeasured := survey.GetDepthM(g.ToLonLat(x, y))
		if !isMeasured || pixel.Cover == Land {
			return
		}
		pixel.Cover = max(pixel.Cover, Water)
		pixel.maxZoom = max(pixel.maxZoom, uint8(extent.MaxZoom))
		pixel.SoundingM, pixel.minM, pixel.maxM = min(pixel.SoundingM, depthM), depthM, depthM
	})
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
