package quilt

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/project"

	"leadline/server/internal/chart/overlay"
)

// worldBounds is the extent of the Web Mercator projection.
var worldBounds = orb.Bound{Min: orb.Point{-180, -85.05}, Max: orb.Point{180, 85.05}}

// longitudeMapping brings one side of a cell that crosses longitude 180 into the range -180 to 180.
// Such a cell either continues past ±180 or jumps from 180 to -180.
type longitudeMapping struct {
	// hasJump makes negative longitudes continue from 180 before offsetDeg is added.
	hasJump   bool
	offsetDeg float64
}

// findLongitudeMappings returns one mapping for each side of longitude 180 that coverage reaches.
func findLongitudeMappings(coverage orb.MultiPolygon) []longitudeMapping {
	hasJump := false
	for _, path := range overlay.GetPaths(coverage) {
		for index := 1; index < len(path); index++ {
			hasJump = hasJump || math.Abs(path[index].Lon()-path[index-1].Lon()) > 180
		}
	}
	bounds := longitudeMapping{hasJump: hasJump}.apply(coverage).Bound()
	var mappings []longitudeMapping
	for _, offsetDeg := range []float64{0, -360, 360} {
		if bounds.Left()+offsetDeg < 180 && bounds.Right()+offsetDeg > -180 {
			mappings = append(mappings, longitudeMapping{hasJump: hasJump, offsetDeg: offsetDeg})
		}
	}
	return mappings
}

func (m longitudeMapping) apply(geometry orb.Geometry) orb.Geometry {
	if m == (longitudeMapping{}) {
		return geometry
	}
	return project.Geometry(orb.Clone(geometry), func(point orb.Point) orb.Point {
		if m.hasJump && point.Lon() < 0 {
			point[0] += 360
		}
		return orb.Point{point.Lon() + m.offsetDeg, point.Lat()}
	})
}
