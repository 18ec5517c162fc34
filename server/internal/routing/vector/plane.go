// Package vector holds the chart geometry that routing uses, cut into square Mercator tiles.
package vector

import (
	"iter"
	"math"

	"github.com/paulmach/orb"
)

const (
	// TileSize is the side of a tile in pixels.
	TileSize = 512
	// TileMargin is the number of pixels beyond each side of a tile in which its geometry is complete.
	TileMargin = 16
	// WorldTileCount makes a pixel 6.4 m at the equator, so that an 18 m channel stays connected at any angle.
	WorldTileCount = 12288
	// WorldSize is the length of the equator in pixels.
	WorldSize = TileSize * WorldTileCount
	// EarthRadiusM is the radius of the sphere on which distances are measured.
	EarthRadiusM = 6_371_000

	maxLatitude = 85
)

// Point is a location in pixels, with X to the east and Y to the south.
// X may lie outside 0..WorldSize, so that a line can cross longitude 180.
type Point struct{ X, Y float64 }

// Add returns p + q.
func (p Point) Add(q Point) Point { return Point{p.X + q.X, p.Y + q.Y} }

// Sub returns p - q.
func (p Point) Sub(q Point) Point { return Point{p.X - q.X, p.Y - q.Y} }

// Scale returns p multiplied by factor.
func (p Point) Scale(factor float64) Point { return Point{p.X * factor, p.Y * factor} }

// Cross returns the cross product of p and q.
func (p Point) Cross(q Point) float64 { return p.X*q.Y - p.Y*q.X }

// Length returns the distance of p from the origin.
func (p Point) Length() float64 { return math.Sqrt(p.X*p.X + p.Y*p.Y) }

// Normalize returns the unit vector in the direction of p, or zero when p is zero.
func (p Point) Normalize() Point { return p.Scale(1 / max(p.Length(), 1e-12)) }

// Perpendicular returns p rotated by a right angle.
func (p Point) Perpendicular() Point { return Point{-p.Y, p.X} }

// DistanceTo returns the distance from p to q.
func (p Point) DistanceTo(q Point) float64 { return p.Sub(q).Length() }

// Interpolate returns the point at fraction of the line from p to q.
func (p Point) Interpolate(q Point, fraction float64) Point { return p.Add(q.Sub(p).Scale(fraction)) }

// UnwrapNear returns the copy of p that is within half the world of reference.
func (p Point) UnwrapNear(reference Point) Point {
	return Point{p.X - WorldSize*math.Round((p.X-reference.X)/WorldSize), p.Y}
}

// Project converts longitude and latitude to pixels.
func Project(position orb.Point) Point {
	latitude := max(-maxLatitude, min(maxLatitude, position.Lat())) * math.Pi / 180
	return Point{(position.Lon()/360 + 0.5) * WorldSize, (0.5 - math.Atanh(math.Sin(latitude))/(2*math.Pi)) * WorldSize}
}

// Unproject converts pixels to a longitude in -180..180 and a latitude.
func Unproject(p Point) orb.Point {
	return orb.Point{math.Remainder((p.X/WorldSize-0.5)*360, 360), math.Atan(math.Sinh(getOrdinate(p.Y))) * 180 / math.Pi}
}

// GetPixelSizeM returns the side of a pixel in row y.
func GetPixelSizeM(y float64) float64 {
	return 2 * math.Pi * EarthRadiusM / WorldSize / math.Cosh(getOrdinate(y))
}

func getOrdinate(y float64) float64 { return (0.5 - y/WorldSize) * 2 * math.Pi }

// TileID is the column and row of a tile. Like Point.X, the column may be unwrapped.
type TileID struct{ X, Y int }

// GetTileID returns the tile that contains p.
func GetTileID(p Point) TileID {
	return TileID{int(math.Floor(p.X / TileSize)), int(math.Floor(p.Y / TileSize))}
}

// Origin returns the north-west corner of the tile.
func (id TileID) Origin() Point { return Point{float64(id.X * TileSize), float64(id.Y * TileSize)} }

// Wrap returns the same tile with a column in 0..WorldTileCount.
func (id TileID) Wrap() TileID {
	return TileID{(id.X%WorldTileCount + WorldTileCount) % WorldTileCount, id.Y}
}

// Step is the part of a line, as fractions of its length, inside the grid square in column X and row Y.
type Step struct {
	X, Y       int
	Start, End float64
}

// TraverseGrid yields, in order, each square with side squareSize whose interior the line enters.
func TraverseGrid(from, to Point, squareSize float64) iter.Seq[Step] {
	return func(yield func(Step) bool) {
		x, y := newAxisCursor(from.X/squareSize, to.X/squareSize), newAxisCursor(from.Y/squareSize, to.Y/squareSize)
		for start := 0.0; start < 1; {
			step := Step{X: x.index, Y: y.index, Start: start}
			if x.next < y.next {
				step.End = x.advance()
			} else {
				step.End = y.advance()
			}
			if step.End > start+1e-12 && !yield(step) {
				return
			}
			start = step.End
		}
	}
}

// axisCursor holds the fraction at which a line next crosses a grid line of one axis.
type axisCursor struct {
	index, direction int
	next, interval   float64
}

func newAxisCursor(from, to float64) axisCursor {
	floor := math.Floor(from)
	switch {
	case to > from:
		return axisCursor{int(floor), 1, (floor + 1 - from) / (to - from), 1 / (to - from)}
	case to < from:
		return axisCursor{int(floor), -1, (from - floor) / (from - to), 1 / (from - to)}
	}
	return axisCursor{index: int(floor), next: math.Inf(1)}
}

func (c *axisCursor) advance() float64 {
	fraction := c.next
	c.index += c.direction
	c.next += c.interval
	if fraction > 1 {
		return 1
	}
	return fraction
}
