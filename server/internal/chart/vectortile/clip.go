package vectortile

import (
	"math"

	"github.com/paulmach/orb"
	mvt "github.com/paulmach/orb/encoding/mvt/vectortile"
	"github.com/paulmach/orb/maptile"
)

// getTileBounds returns the world bounds of tile, extended by marginUnits.
func getTileBounds(tile maptile.Tile, marginUnits float64) orb.Bound {
	width := math.Ldexp(1, -int(tile.Z))
	corner := orb.Point{float64(tile.X) * width, float64(tile.Y) * width}
	return orb.Bound{Min: corner, Max: orb.Point{corner[0] + width, corner[1] + width}}.Pad(marginUnits / extent * width)
}

// Clip returns the parts of features in tile and its buffer. It does not change features.
func Clip(features []Feature, tile maptile.Tile) []Feature {
	bounds, pointBounds := getTileBounds(tile, bufferUnits), getTileBounds(tile, 0)
	var clipped []Feature
	for _, feature := range features {
		switch {
		case feature.geometryType == mvt.Tile_POINT:
			if pointBounds.Contains(feature.bounds.Min) {
				clipped = append(clipped, feature)
			}
		case bounds.Contains(feature.bounds.Min) && bounds.Contains(feature.bounds.Max):
			clipped = append(clipped, feature)
		case bounds.Intersects(feature.bounds):
			if paths := clipPaths(feature, bounds); len(paths) > 0 {
				clipped = append(clipped, newFeature(feature.Attributes, feature.geometryType, paths))
			}
		}
	}
	return clipped
}

func clipPaths(feature Feature, bounds orb.Bound) []path {
	isPolygon := feature.geometryType == mvt.Tile_POLYGON
	var clipped []path
	for index, source := range feature.paths {
		parts := []path{source}
		sourceBounds := feature.bounds
		if len(feature.paths) > 1 {
			sourceBounds = computeBounds(source)
		}
		if !bounds.Intersects(sourceBounds) {
			continue
		}
		for axis := range 2 {
			if sourceBounds.Min[axis] < bounds.Min[axis] {
				parts = halfPlane{axis: axis, limit: bounds.Min[axis], sign: 1}.clip(parts, isPolygon)
			}
			if sourceBounds.Max[axis] > bounds.Max[axis] {
				parts = halfPlane{axis: axis, limit: bounds.Max[axis], sign: -1}.clip(parts, isPolygon)
			}
		}
		if isPolygon && index == 0 && len(parts) == 0 {
			return nil
		}
		clipped = append(clipped, parts...)
	}
	return clipped
}

// halfPlane is the points for which sign × (coordinate − limit) is not negative.
type halfPlane struct {
	axis        int
	limit, sign float64
}

func (h halfPlane) contains(v vertex) bool { return h.sign*(v.Point[h.axis]-h.limit) >= 0 }

func (h halfPlane) intersect(start, end vertex) vertex {
	otherAxis := 1 - h.axis
	fraction := (h.limit - start.Point[h.axis]) / (end.Point[h.axis] - start.Point[h.axis])
	crossing := vertex{significance: math.Inf(1)}
	crossing.Point[h.axis] = h.limit
	crossing.Point[otherAxis] = start.Point[otherAxis] + fraction*(end.Point[otherAxis]-start.Point[otherAxis])
	return crossing
}

// clip splits a line where it leaves h. A ring stays whole and follows the edge of h (Sutherland-Hodgman).
func (h halfPlane) clip(paths []path, isRing bool) []path {
	var clipped []path
	for _, source := range paths {
		var kept []vertex
		// runStart is the first vertex of the current run inside h, or -1 outside h.
		runStart := -1
		for index, current := range source.vertices {
			switch isInside := h.contains(current); {
			case isInside && runStart < 0:
				if runStart = index; index > 0 {
					kept = append(kept, h.intersect(source.vertices[index-1], current))
				}
			case !isInside && runStart >= 0:
				kept = append(append(kept, source.vertices[runStart:index]...), h.intersect(source.vertices[index-1], current))
				if runStart = -1; !isRing {
					clipped, kept = append(clipped, path{vertices: kept, size: source.size}), nil
				}
			}
		}
		if runStart >= 0 {
			kept = append(kept, source.vertices[runStart:]...)
		} else if len(kept) > 0 {
			kept = append(kept, kept[0])
		}
		if len(kept) > 0 {
			clipped = append(clipped, path{vertices: kept, size: source.size})
		}
	}
	return clipped
}

// VisitTiles calls visit for tile and for each descendant that holds part of features and that isIncluded accepts.
func VisitTiles(features []Feature, tile maptile.Tile, isIncluded func(maptile.Tile) bool, visit func(maptile.Tile, []Feature) error) error {
	if !isIncluded(tile) {
		return nil
	}
	if features = Clip(features, tile); len(features) == 0 {
		return nil
	}
	if err := visit(tile, features); err != nil {
		return err
	}
	for _, child := range tile.Children() {
		if err := VisitTiles(features, child, isIncluded, visit); err != nil {
			return err
		}
	}
	return nil
}
