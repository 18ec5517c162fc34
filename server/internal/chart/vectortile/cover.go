package vectortile

import (
	"github.com/paulmach/orb/maptile"
)

// FillsTile reports whether polygons, which are disjoint and clipped to tile, leave no visible part of it uncovered.
func FillsTile(polygons []Feature, tile maptile.Tile) bool {
	// The tolerance allows for the rounding of the edges that polygons share.
	const toleranceUnits, bufferedExtent = 1000, extent + 2*bufferUnits
	tileGrid := newGrid(tile)
	var doubleArea int64
	for _, polygon := range polygons {
		for _, ring := range tileGrid.quantizeFeature(polygon, 0) {
			doubleArea += computeDoubleArea(append(ring, ring[0]))
		}
	}
	return doubleArea/2 >= bufferedExtent*bufferedExtent-toleranceUnits
}

// CoversPoint reports whether any of polygons, which are disjoint, contains the point feature point.
func CoversPoint(polygons []Feature, point Feature) bool {
	isInside := false
	x, y := point.bounds.Min[0], point.bounds.Min[1]
	for _, polygon := range polygons {
		for _, ring := range polygon.paths {
			for index := 1; index < len(ring.vertices); index++ {
				start, end := ring.vertices[index-1], ring.vertices[index]
				if (start.Y() > y) != (end.Y() > y) && x < (halfPlane{axis: 1, limit: y}).intersect(start, end).X() {
					isInside = !isInside
				}
			}
		}
	}
	return isInside
}
