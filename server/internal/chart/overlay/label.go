package overlay

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

// FindLabelPoint returns a point on geometry that suits a label or symbol:
// the middle of its longest line, or a point deep inside its largest polygon.
func FindLabelPoint(geometry orb.Geometry) orb.Point {
	if polygons := GetPolygons(geometry); polygons != nil {
		return findInteriorPoint(slices.MaxFunc(polygons, func(a, b orb.Polygon) int { return cmp.Compare(planar.Area(a), planar.Area(b)) }))
	}
	if lines := GetPaths(geometry); lines != nil {
		return findMidpoint(slices.MaxFunc(lines, func(a, b orb.LineString) int { return cmp.Compare(planar.Length(a), planar.Length(b)) }))
	}
	return geometry.Bound().Center()
}

func findMidpoint(line orb.LineString) orb.Point {
	remainingLength := planar.Length(line) / 2
	for index := 1; index < len(line); index++ {
		length := planar.Distance(line[index-1], line[index])
		if length > remainingLength {
			return segment{start: line[index-1], end: line[index]}.interpolate(remainingLength / length)
		}
		remainingLength -= length
	}
	return line[0]
}

// findInteriorPoint takes the middle of the widest span on each of several parallels,
// and returns the one that is farthest from the outline.
func findInteriorPoint(polygon orb.Polygon) orb.Point {
	bounds := polygon.Bound()
	bestPoint, bestDistance := polygon[0][0], 0.0
	for _, fraction := range []float64{0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8, 0.1, 0.9} {
		candidate, isFound := findWidestSpanCenter(polygon, bounds.Bottom()+fraction*(bounds.Top()-bounds.Bottom()))
		if !isFound {
			continue
		}
		if distance := planar.DistanceFrom(polygon, candidate); distance > bestDistance {
			bestPoint, bestDistance = candidate, distance
		}
	}
	return bestPoint
}

func findWidestSpanCenter(polygon orb.Polygon, y float64) (center orb.Point, isFound bool) {
	var crossings []float64
	for _, ring := range polygon {
		for index := 1; index < len(ring); index++ {
			if start, end := ring[index-1], ring[index]; (start[1] > y) != (end[1] > y) {
				crossings = append(crossings, start[0]+(y-start[1])/(end[1]-start[1])*(end[0]-start[0]))
			}
		}
	}
	slices.Sort(crossings)
	widest := math.Inf(-1)
	for index := 1; index < len(crossings); index += 2 {
		if width := crossings[index] - crossings[index-1]; width > widest {
			center, widest, isFound = orb.Point{crossings[index-1] + width/2, y}, width, true
		}
	}
	return center, isFound
}
