package basemap

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/peterstace/simplefeatures/rtree"

	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/place"
	"leadline/server/internal/chart/pmtiles"
	"leadline/server/internal/chart/quilt"
)

const (
	// TileSetName is the name of the base tiles in a pack.
	TileSetName = "base"
	// MaxZoom is the last zoom that is served.
	MaxZoom = 14
	// MaxDetailedScale is the denominator of the smallest scale that counts as detailed coverage.
	MaxDetailedScale = 150_000
	// minLastZoom is the last stored zoom of the least detailed cells.
	minLastZoom = 7
)

var layout = pack.Layout{Format: pmtiles.FormatMVT, RootZooms: []int{0, 5, 8, 11}, MaxZoom: MaxZoom}

// getLastZoom returns the zoom at which tiles hold all the detail of a cell of 1:scale.
func getLastZoom(scale int) int {
	switch {
	case scale <= MaxDetailedScale:
		return MaxZoom
	case scale <= 600_000:
		return 11
	case scale <= 1_500_000:
		return 10
	}
	return minLastZoom
}

// storedExtent is the set of tiles that a pack stores: those in which a cell or a place needs that zoom.
type storedExtent struct {
	// index holds bounds whose record ID is the last zoom that they need.
	index *rtree.RTree
}

func toBox(bounds orb.Bound) rtree.Box {
	return rtree.Box{MinX: bounds.Left(), MinY: bounds.Bottom(), MaxX: bounds.Right(), MaxY: bounds.Top()}
}

func newStoredExtent(cells *quilt.Quilt, places []place.Place) *storedExtent {
	var items []rtree.BulkItem
	for _, cell := range cells.GetCells() {
		for _, polygon := range cell.Visible {
			items = append(items, rtree.BulkItem{Box: toBox(polygon.Bound()), RecordID: getLastZoom(cell.Scale)})
		}
	}
	for _, current := range places {
		items = append(items, rtree.BulkItem{Box: toBox(current.Position.Bound()), RecordID: max(minLastZoom, current.MinZoom)})
	}
	return &storedExtent{index: rtree.BulkLoad(items)}
}

func (e *storedExtent) contains(tile maptile.Tile) bool {
	isFound := false
	// RangeSearch returns only the errors of its callback.
	_ = e.index.RangeSearch(toBox(tile.Bound()), func(lastZoom int) error {
		if lastZoom >= int(tile.Z) {
			isFound = true
			return rtree.Stop
		}
		return nil
	})
	return isFound
}
