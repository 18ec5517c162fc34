package routing

import (
	"runtime"
	"sync/atomic"

	"leadline/server/internal/routing/vector"
)

const (
	maxPrefetchWorkerCount = 3
	// maxPrefetchTileCount keeps a long route from evicting the tiles that its own search is about to use.
	maxPrefetchTileCount = 400
)

// prefetchLine builds the tiles on and beside a line on other processors, which shortens the first request in an area.
// The caller must call stop, after which each worker ends with its current tile. stop does not wait for them,
// because that would delay the reply on a busy server.
func (v *view) prefetchLine(from, to vector.Point) (stop func()) {
	var ids []vector.TileID
	isListed := map[vector.TileID]bool{}
	offset := to.Sub(from).Normalize().Perpendicular().Scale(vector.TileSize)
	for _, side := range []float64{0, 1, -1} {
		for step := range vector.TraverseGrid(from.Add(offset.Scale(side)), to.Add(offset.Scale(side)), vector.TileSize) {
			if id := (vector.TileID{X: step.X, Y: step.Y}); !isListed[id] && len(ids) < maxPrefetchTileCount {
				ids, isListed[id] = append(ids, id), true
			}
		}
	}
	store, limits := v.store, v.limits
	var nextIndex atomic.Int64
	for range min(runtime.GOMAXPROCS(0)-1, maxPrefetchWorkerCount) {
		go func() {
			for index := nextIndex.Add(1) - 1; index < int64(len(ids)); index = nextIndex.Add(1) - 1 {
				// A failed load is not cached, so the search reports it if it needs the tile.
				if tile, err := store.loadRasterTile(ids[index], limits); err == nil {
					tile.GetGraph()
				}
			}
		}()
	}
	return func() { nextIndex.Store(int64(len(ids))) }
}
