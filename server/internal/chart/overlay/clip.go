package overlay

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/peterstace/simplefeatures/geom"
)

// Clip returns the part of geometry inside a, or nil. The result may share memory with geometry.
func (a *Area) Clip(geometry orb.Geometry) (orb.Geometry, error) {
	if bounds := geometry.Bound(); geometry.Dimensions() == 0 || !a.hasEdgeNear(bounds) {
		if a.Contains(bounds.Center()) {
			return geometry, nil
		}
		return nil, nil
	}
	if geometry.Dimensions() == 1 {
		if lines := a.clipLines(GetPaths(geometry)); len(lines) > 0 {
			return lines, nil
		}
		return nil, nil
	}
	var polygons orb.MultiPolygon
	for _, polygon := range GetPolygons(geometry) {
		parts, err := a.clipPolygon(polygon)
		if err != nil {
			return nil, err
		}
		polygons = append(polygons, parts...)
	}
	if len(polygons) == 0 {
		return nil, nil
	}
	return polygons, nil
}

// clipPolygon avoids the slow overlay for the many polygons that only touch the boundary of a.
func (a *Area) clipPolygon(polygon orb.Polygon) (orb.MultiPolygon, error) {
	if a.hasEdgeInside(NewArea(orb.MultiPolygon{polygon})) {
		intersection, err := geom.Intersection(toSimpleFeature(polygon), toSimpleFeature(a.Polygons...))
		return fromSimpleFeature(intersection), err
	}
	if a.Contains(findInteriorPoint(polygon)) {
		return orb.MultiPolygon{polygon}, nil
	}
	return nil, nil
}

// hasEdgeInside reports whether the boundary of a passes through the interior of other.
func (a *Area) hasEdgeInside(other *Area) bool {
	isFound := false
	a.visitSegments(segment{start: other.Bounds.Min, end: other.Bounds.Max}.getBox(), func(edge segment) {
		if isFound {
			return
		}
		cuts, _ := other.findCuts(edge)
		start := edge.start
		for _, end := range append(cuts, edge.end) {
			middle := segment{start: start, end: end}.interpolate(0.5)
			isFound = isFound || !other.IsOnEdge(middle) && other.Contains(middle)
			start = end
		}
	})
	return isFound
}

func (a *Area) clipLines(lines orb.MultiLineString) orb.MultiLineString {
	var clipped orb.MultiLineString
	for _, line := range lines {
		isInside, isKnown := false, false
		for index := 1; index < len(line); index++ {
			current := segment{start: line[index-1], end: line[index]}
			if current.start == current.end {
				continue
			}
			cuts, isNearEdge := a.findCuts(current)
			start := current.start
			for _, end := range append(cuts, current.end) {
				if isNearEdge || !isKnown {
					isInside = a.Contains(segment{start: start, end: end}.interpolate(0.5))
				}
				if isInside {
					clipped = AppendSegment(clipped, start, end)
				}
				start = end
			}
			isKnown = !isNearEdge
		}
	}
	return clipped
}

// AppendSegment extends the last of lines if it ends at start, and otherwise adds a line.
func AppendSegment(lines orb.MultiLineString, start, end orb.Point) orb.MultiLineString {
	if last := len(lines) - 1; last >= 0 && lines[last][len(lines[last])-1] == start {
		lines[last] = append(lines[last], end)
		return lines
	}
	return append(lines, orb.LineString{start, end})
}

func (s segment) interpolate(fraction float64) orb.Point {
	return orb.Point{s.start[0] + fraction*(s.end[0]-s.start[0]), s.start[1] + fraction*(s.end[1]-s.start[1])}
}

// findCuts returns the points, in order, at which edges of a cross the interior of s.
func (a *Area) findCuts(s segment) (cuts []orb.Point, isNearEdge bool) {
	// tolerance keeps rounding from losing a crossing at the end of an edge.
	const tolerance = 1e-9
	var fractions []float64
	a.visitSegments(s.getBox(), func(edge segment) {
		isNearEdge = true
		dx, dy := s.end[0]-s.start[0], s.end[1]-s.start[1]
		edgeDX, edgeDY := edge.end[0]-edge.start[0], edge.end[1]-edge.start[1]
		offsetX, offsetY := edge.start[0]-s.start[0], edge.start[1]-s.start[1]
		// Parallel segments give an infinite or NaN fraction, which fails the comparison.
		determinant := dx*edgeDY - dy*edgeDX
		fraction, edgeFraction := (offsetX*edgeDY-offsetY*edgeDX)/determinant, (offsetX*dy-offsetY*dx)/determinant
		if fraction > 0 && fraction < 1 && edgeFraction >= -tolerance && edgeFraction <= 1+tolerance {
			fractions = append(fractions, fraction)
		}
	})
	slices.Sort(fractions)
	for _, fraction := range slices.Compact(fractions) {
		cuts = append(cuts, s.interpolate(fraction))
	}
	return cuts, isNearEdge
}
