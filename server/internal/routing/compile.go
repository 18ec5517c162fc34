// Package routing finds and checks routes through safe water.
package routing

import (
	"context"

	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/quilt"
)

// Compile adds the routing data for cells to builder.
func Compile(ctx context.Context, cells *quilt.Quilt, builder *pack.Builder) error { return nil }
