// Package routing finds and checks routes through safe water. docs/autoroute.md describes the method.
package routing

import (
	"context"
	"fmt"

	"leadline/server/internal/chart/cache"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/routing/vector"
)

const (
	// maxRoutingScale excludes overview cells, which span oceans and omit whole islands.
	maxRoutingScale = 1_500_000
	layerCacheBytes = 256 << 20
)

// Compile adds the routing data for cells to builder.
func Compile(ctx context.Context, cells *quilt.Quilt, builder *pack.Builder) error {
	layers := cache.New[*quilt.Cell](layerCacheBytes, vector.Layer.GetSizeBytes)
	var sources []vector.Source
	for _, cell := range cells.GetCells() {
		if cell.Scale > maxRoutingScale {
			continue
		}
		projectCell := func() (vector.Layer, error) {
			features, err := cell.LoadFeatures()
			return vector.NewLayer(cell.Scale, features), err
		}
		load := func() (vector.Layer, error) { return layers.Get(cell, projectCell) }
		sources = append(sources, vector.Source{Bounds: cell.Bounds, Load: load})
	}
	err := vector.Compile(ctx, sources, func(id vector.SheetID, sheet []byte) error {
		return builder.AddFile(getSheetName(id), sheet)
	})
	if err != nil {
		return fmt.Errorf("compile routing data: %w", err)
	}
	return nil
}

func getSheetName(id vector.SheetID) string { return fmt.Sprintf("routing/%d-%d", id.X, id.Y) }
