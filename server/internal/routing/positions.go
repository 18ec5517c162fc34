package routing

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"leadline/server/internal/routing/vector"
)

// projectPoints converts positions to pixels so that each leg takes the short way around the world.
func projectPoints(positions []orb.Point) []vector.Point {
	points := make([]vector.Point, len(positions))
	for index, position := range positions {
		points[index] = vector.Project(position)
		if index > 0 {
			points[index] = points[index].UnwrapNear(points[index-1])
		}
	}
	return points
}

// toPosition converts pixels to degrees, rounded to about a centimetre.
func toPosition(p vector.Point) orb.Point {
	const precision = 1e7
	position := vector.Unproject(p)
	return orb.Point{math.Round(position.Lon()*precision) / precision, math.Round(position.Lat()*precision) / precision}
}

func measureDistanceM(from, to orb.Point) float64 {
	return geo.DistanceHaversine(from, to) * vector.EarthRadiusM / orb.EarthRadius
}

func measureLengthM(positions []orb.Point) (lengthM float64) {
	for index := 1; index < len(positions); index++ {
		lengthM += measureDistanceM(positions[index-1], positions[index])
	}
	return lengthM
}
