// Package relief builds the depth surface behind the Premium layers.
package relief

import (
	"context"

	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/quilt"
)

// Compile adds the depth surface and the fishing structure to builder. surveyPaths lists GeoTIFF survey grids.
func Compile(ctx context.Context, cells *quilt.Quilt, surveyPaths []string, builder *pack.Builder) error {
	return nil
}
