package overlay

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/peterstace/simplefeatures/geom"
	"github.com/peterstace/simplefeatures/rtree"
)

// Area is an immutable set of disjoint polygons with an index of their edges.
type Area struct {
	Polygons orb.MultiPolygon
	Bounds   orb.Bound
	segments []segment
	index    *rtree.RTree
}

type segment struct{ start, end orb.Point }

func (s segment) getBox() rtree.Box {
	return rtree.Box{
		MinX: min(s.start[0], s.end[0]), MinY: min(s.start[1], s.end[1]),
		MaxX: max(s.start[0], s.end[0]), MaxY: max(s.start[1], s.end[1]),
	}
}

// NewArea indexes polygons, which must not overlap.
func NewArea(polygons orb.MultiPolygon) *Area {
	area := &Area{Polygons: polygons, Bounds: polygons.Bound()}
	var items []rtree.BulkItem
	for _, path := range GetPaths(polygons) {
		for index := 1; index < len(path); index++ {
			edge := segment{start: path[index-1], end: path[index]}
			items = append(items, rtree.BulkItem{Box: edge.getBox(), RecordID: len(area.segments)})
			area.segments = append(area.segments, edge)
		}
	}
	area.index = rtree.BulkLoad(items)
	return area
}

// Union returns the area that polygons cover. They may touch or overlap.
func Union(polygons orb.MultiPolygon) (*Area, error) {
	if len(polygons) == 1 {
		return NewArea(polygons), nil
	}
	parts := make([]geom.Geometry, len(polygons))
	for index, polygon := range polygons {
		parts[index] = toSimpleFeature(polygon)
	}
	union, err := geom.UnionMany(parts)
	return NewArea(fromSimpleFeature(union)), err
}

// Subtract returns the part of a that other does not cover.
func (a *Area) Subtract(other *Area) (*Area, error) {
	if len(a.Polygons) == 0 || !a.Bounds.Intersects(other.Bounds) {
		return a, nil
	}
	if !a.hasEdgeNear(other.Bounds) && !a.Contains(other.Bounds.Center()) {
		return a, nil
	}
	difference, err := geom.Difference(toSimpleFeature(a.Polygons...), toSimpleFeature(other.Polygons...))
	return NewArea(fromSimpleFeature(difference)), err
}

// ClipToBounds returns the part of a inside bounds.
func (a *Area) ClipToBounds(bounds orb.Bound) (*Area, error) {
	if bounds.Contains(a.Bounds.Min) && bounds.Contains(a.Bounds.Max) {
		return a, nil
	}
	intersection, err := geom.Intersection(toSimpleFeature(a.Polygons...), toSimpleFeature(bounds.ToPolygon()))
	return NewArea(fromSimpleFeature(intersection)), err
}

// Contains reports whether point lies in a. A point on an edge that two areas share belongs to exactly one of them.
func (a *Area) Contains(point orb.Point) bool {
	if !a.Bounds.Contains(point) {
		return false
	}
	isInside := false
	a.visitSegments(rtree.Box{MinX: point[0], MinY: point[1], MaxX: math.MaxFloat64, MaxY: point[1]}, func(edge segment) {
		low, high := edge.start, edge.end
		if low[1] > high[1] {
			low, high = high, low
		}
		if point[1] < high[1] && point[0] < low[0]+(point[1]-low[1])/(high[1]-low[1])*(high[0]-low[0]) {
			isInside = !isInside
		}
	})
	return isInside
}

func (a *Area) visitSegments(box rtree.Box, visit func(segment)) {
	// RangeSearch returns only the errors of its callback.
	_ = a.index.RangeSearch(box, func(index int) error {
		visit(a.segments[index])
		return nil
	})
}

// hasEdgeNear reports whether the bounding box of any edge intersects bounds.
func (a *Area) hasEdgeNear(bounds orb.Bound) bool {
	isFound := false
	_ = a.index.RangeSearch(segment{start: bounds.Min, end: bounds.Max}.getBox(), func(int) error {
		isFound = true
		return rtree.Stop
	})
	return isFound
}

// IsOnEdge reports whether point is within a few centimetres of the boundary of a.
func (a *Area) IsOnEdge(point orb.Point) bool {
	const toleranceDeg = 5e-7
	isFound := false
	bounds := point.Bound().Pad(toleranceDeg)
	a.visitSegments(segment{start: bounds.Min, end: bounds.Max}.getBox(), func(edge segment) {
		isFound = isFound || planar.DistanceFromSegment(edge.start, edge.end, point) < toleranceDeg
	})
	return isFound
}
