package vectortile

import (
	"errors"
	"math"
	"slices"

	"github.com/paulmach/orb"
	mvt "github.com/paulmach/orb/encoding/mvt/vectortile"
	"github.com/paulmach/orb/maptile"
	"google.golang.org/protobuf/encoding/protowire"
)

const (
	commandMoveTo    = 1
	commandLineTo    = 2
	commandClosePath = 7
	// minPathTolerances is the size, in simplification tolerances, below which a path is omitted.
	minPathTolerances = 3
)

// gridPoint is a position in tile units.
type gridPoint [2]int64

// grid converts between world coordinates and the units of one tile.
type grid struct {
	origin        orb.Point
	unitsPerWorld float64
}

func newGrid(tile maptile.Tile) grid {
	return grid{origin: getTileBounds(tile, 0).Min, unitsPerWorld: math.Ldexp(extent, int(tile.Z))}
}

// quantizeFeature returns the paths of feature in tile units, simplified to toleranceUnits.
// Rings are open and wound as the MVT specification requires.
func (g grid) quantizeFeature(feature Feature, toleranceUnits float64) [][]gridPoint {
	var paths [][]gridPoint
	var netArea int64
	for index, source := range feature.paths {
		points := g.quantizePath(source, toleranceUnits/g.unitsPerWorld)
		if feature.geometryType != mvt.Tile_POLYGON {
			if feature.geometryType == mvt.Tile_POINT || len(points) > 1 {
				paths = append(paths, points)
			}
			continue
		}
		area, isExterior := computeDoubleArea(points), index == 0
		if area == 0 {
			if isExterior {
				return nil
			}
			continue
		}
		if (area > 0) != isExterior {
			slices.Reverse(points)
			area = -area
		}
		netArea += area
		paths = append(paths, points[:len(points)-1])
	}
	// A tile inside a hole has equal exterior and interior rings.
	if feature.geometryType == mvt.Tile_POLYGON && netArea <= 0 {
		return nil
	}
	return paths
}

func (g grid) quantizePath(source path, tolerance float64) []gridPoint {
	if source.size < minPathTolerances*tolerance {
		return nil
	}
	var points []gridPoint
	for _, v := range source.vertices {
		if v.significance < tolerance {
			continue
		}
		point := gridPoint{
			int64(math.Floor((v.Point[0]-g.origin[0])*g.unitsPerWorld + 0.5)),
			int64(math.Floor((v.Point[1]-g.origin[1])*g.unitsPerWorld + 0.5)),
		}
		if len(points) == 0 || points[len(points)-1] != point {
			points = append(points, point)
		}
	}
	return points
}

// computeDoubleArea returns twice the signed area of a closed ring.
func computeDoubleArea(ring []gridPoint) int64 {
	var sum int64
	for index := 1; index < len(ring); index++ {
		sum += ring[index-1][0]*ring[index][1] - ring[index][0]*ring[index-1][1]
	}
	return sum
}

func encodeCommands(geometryType mvt.Tile_GeomType, paths [][]gridPoint) []uint32 {
	var commands []uint32
	var cursor gridPoint
	for _, points := range paths {
		for index, point := range points {
			switch index {
			case 0:
				commands = append(commands, commandMoveTo|1<<3)
			case 1:
				commands = append(commands, commandLineTo|uint32(len(points)-1)<<3)
			}
			commands = append(commands, uint32(protowire.EncodeZigZag(point[0]-cursor[0])), uint32(protowire.EncodeZigZag(point[1]-cursor[1])))
			cursor = point
		}
		if geometryType == mvt.Tile_POLYGON {
			commands = append(commands, commandClosePath|1<<3)
		}
	}
	return commands
}

func decodeCommands(commands []uint32) ([][]gridPoint, error) {
	var paths [][]gridPoint
	var cursor gridPoint
	for len(commands) > 0 {
		command, count := commands[0]&7, int(commands[0]>>3)
		commands = commands[1:]
		if command == commandMoveTo {
			paths = append(paths, nil)
		}
		if len(paths) == 0 || count == 0 || command != commandClosePath && len(commands) < 2*count {
			return nil, errors.New("invalid geometry command")
		}
		points := &paths[len(paths)-1]
		if command == commandClosePath {
			*points = append(*points, (*points)[0])
			continue
		}
		*points = slices.Grow(*points, count+1)
		for range count {
			cursor[0] += protowire.DecodeZigZag(uint64(commands[0]))
			cursor[1] += protowire.DecodeZigZag(uint64(commands[1]))
			*points, commands = append(*points, cursor), commands[2:]
		}
	}
	return paths, nil
}

// buildFeatures is the inverse of quantizeFeature. Each exterior ring starts a new feature.
func (g grid) buildFeatures(attributes *Attributes, geometryType mvt.Tile_GeomType, gridPaths [][]gridPoint) []Feature {
	var features []Feature
	var paths []path
	for index, points := range gridPaths {
		vertices := make([]vertex, len(points))
		for pointIndex, point := range points {
			position := orb.Point{g.origin[0] + float64(point[0])/g.unitsPerWorld, g.origin[1] + float64(point[1])/g.unitsPerWorld}
			vertices[pointIndex] = vertex{Point: position, significance: math.Inf(1)}
		}
		paths = append(paths, path{vertices: vertices, size: math.Inf(1)})
		if index == len(gridPaths)-1 || geometryType == mvt.Tile_POLYGON && computeDoubleArea(gridPaths[index+1]) > 0 {
			features, paths = append(features, newFeature(attributes, geometryType, paths)), nil
		}
	}
	return features
}
