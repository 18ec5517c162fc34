// Package basemap compiles and serves the base chart tiles.
package basemap

import (
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"slices"

	"github.com/paulmach/orb/maptile"

	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/parallel"
	"leadline/server/internal/chart/place"
	"leadline/server/internal/chart/portrayal"
	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/chart/spool"
	"leadline/server/internal/chart/vectortile"
)

// Simplification tolerances in tile units, of which 8 make a pixel.
const (
	generalizedToleranceUnits = 3
	// lastZoomToleranceUnits is smaller, because the last zoom is magnified.
	lastZoomToleranceUnits = 0.5
)

// sourceIndexLength is the length of the prefix that orders the chunks of a tile.
const sourceIndexLength = 4

type compiler struct {
	extent *storedExtent
	chunks *spool.Spool
}

// Compile adds the base tile set to builder, and calls onCellDone after each cell.
// Each cell is tiled alone into a spool file, so that memory does not depend on the number of cells.
func Compile(ctx context.Context, cells *quilt.Quilt, places []place.Place, builder *pack.Builder, onCellDone func()) (err error) {
	writer, err := builder.AddTileSet(TileSetName, layout)
	if err != nil {
		return err
	}
	c := &compiler{extent: newStoredExtent(cells, places)}
	if c.chunks, err = spool.New(builder.GetTemporaryDirectory()); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, c.chunks.Close()) }()
	cellCount := len(cells.GetCells())
	err = parallel.Run(ctx, cellCount, func(index int) error {
		// Small-scale cells take longest, so they start first.
		cell := cells.GetCells()[cellCount-1-index]
		features, err := portrayal.PortrayCell(cell, getLastZoom(cell.Scale))
		if err != nil {
			return err
		}
		defer onCellDone()
		return c.spoolFeatures(ctx, index, features, getLastZoom(cell.Scale))
	})
	if err != nil {
		return err
	}
	if err := c.spoolFeatures(ctx, cellCount, portrayal.PortrayPlaces(places), MaxZoom); err != nil {
		return err
	}
	tiles := c.chunks.ListTiles()
	return parallel.Run(ctx, len(tiles), func(index int) error {
		content, err := c.mergeChunks(tiles[index])
		if err != nil {
			return fmt.Errorf("merge tile %v: %w", tiles[index], err)
		}
		return writer.AddTile(tiles[index], content)
	})
}

func (c *compiler) spoolFeatures(ctx context.Context, sourceIndex int, features []vectortile.Feature, lastZoom int) error {
	return vectortile.VisitTiles(features, maptile.Tile{}, c.extent.contains, func(tile maptile.Tile, clipped []vectortile.Feature) error {
		toleranceUnits := float64(generalizedToleranceUnits)
		if int(tile.Z) >= lastZoom {
			toleranceUnits = lastZoomToleranceUnits
		}
		content, err := vectortile.Encode(tile, clipped, toleranceUnits)
		if err := errors.Join(err, ctx.Err()); err != nil {
			return err
		}
		return c.chunks.Append(tile, append(binary.BigEndian.AppendUint32(nil, uint32(sourceIndex)), content...))
	})
}

func (c *compiler) mergeChunks(tile maptile.Tile) ([]byte, error) {
	chunks, err := c.chunks.ReadChunks(tile)
	if err != nil {
		return nil, err
	}
	slices.SortFunc(chunks, bytes.Compare)
	var features []vectortile.Feature
	for _, chunk := range chunks {
		decoded, err := vectortile.Decode(tile, chunk[sourceIndexLength:])
		if err != nil {
			return nil, err
		}
		features = append(features, decoded...)
	}
	return completeTile(tile, features)
}
