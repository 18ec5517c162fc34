package vector

import (
	"math"
	"slices"
)

// unitsPerPixel makes a stored coordinate exact to 5 cm at the equator.
const unitsPerPixel = 128

// Vertex is a stored coordinate, in 1/unitsPerPixel of a pixel.
type Vertex struct{ X, Y int32 }

func newVertex(p Point) Vertex {
	return Vertex{int32(math.Round(p.X * unitsPerPixel)), int32(math.Round(p.Y * unitsPerPixel))}
}

// Point returns v in pixels.
func (v Vertex) Point() Point {
	return Point{float64(v.X) / unitsPerPixel, float64(v.Y) / unitsPerPixel}
}

// Bound is a rectangle that includes its sides.
type Bound struct{ Min, Max Vertex }

func getBound(rings ...[]Vertex) Bound {
	bound := Bound{Vertex{math.MaxInt32, math.MaxInt32}, Vertex{math.MinInt32, math.MinInt32}}
	for _, ring := range rings {
		for _, v := range ring {
			bound.Min = Vertex{min(bound.Min.X, v.X), min(bound.Min.Y, v.Y)}
			bound.Max = Vertex{max(bound.Max.X, v.X), max(bound.Max.Y, v.Y)}
		}
	}
	return bound
}

func (b Bound) intersects(other Bound) bool {
	return b.Min.X <= other.Max.X && other.Min.X <= b.Max.X && b.Min.Y <= other.Max.Y && other.Min.Y <= b.Max.Y
}

// Kind says what a Shape means to a boat.
type Kind uint8

// The kinds of shape. The values are stored.
const (
	// KindCoverage is an area that the cell charts.
	KindCoverage Kind = iota
	// KindWater is a depth area or a dredged area.
	KindWater
	// KindLand is land or a shore structure.
	KindLand
	// KindHazard is a wreck, rock or obstruction.
	KindHazard
	// KindSpan is a bridge or an overhead cable.
	KindSpan
	kindCount
)

// UnknownDepthM is shallower than every safety depth.
const UnknownDepthM = -1000

// Shape is a polygon under the even-odd rule. Rings are implicitly closed. Points and lines are stored buffered.
type Shape struct {
	Kind Kind
	// DepthM is the least depth of water or a hazard.
	DepthM float64
	Span   *Span
	Rings  [][]Vertex
	Bound  Bound

	// During compilation, isFull marks a shape that contains the current clip box, and isPoint a buffered point.
	isFull, isPoint bool
}

// Span describes an overhead structure. A clearance of 0 is not charted.
type Span struct {
	Name           string
	IsCable        bool
	IsOpening      bool
	ClearanceM     float64
	OpenClearanceM float64
}

// getPassableHeightM returns the air draft from which the span blocks a boat.
func (s *Span) getPassableHeightM() float64 {
	switch {
	case !s.IsOpening:
		return s.ClearanceM
	case s.OpenClearanceM > 0:
		return s.OpenClearanceM
	}
	return math.Inf(1)
}

// Limits holds what a boat needs. An AirDraftM of 0 ignores spans.
type Limits struct {
	SafetyM   float64
	AirDraftM float64
}

// IsTooLow reports whether span blocks the boat. A fixed span of unknown clearance blocks every air draft.
func (l Limits) IsTooLow(span *Span) bool {
	return l.AirDraftM > 0 && span.getPassableHeightM() <= l.AirDraftM
}

// IsObstacle reports whether the boat must stay out of shape.
func (l Limits) IsObstacle(shape *Shape) bool {
	switch shape.Kind {
	case KindWater, KindHazard:
		return shape.DepthM < l.SafetyM
	case KindSpan:
		return l.IsTooLow(shape.Span)
	}
	return shape.Kind == KindLand
}

// Layer is the part of one cell inside a tile.
type Layer struct {
	Scale  int
	Shapes []Shape

	// openEdges exists during compilation: the edges beyond which the cell itself charts nothing.
	openEdges []edge
}

// GetSizeBytes estimates the memory that the layer occupies.
func (l Layer) GetSizeBytes() int {
	sizeBytes := 16 * len(l.openEdges)
	for _, shape := range l.Shapes {
		sizeBytes += 80
		for _, ring := range shape.Rings {
			sizeBytes += 24 + 8*len(ring)
		}
	}
	return sizeBytes
}

type edge [2]Vertex

// Seam is a part of a cell border with the depth on one of its sides. It gives the rasterizer the
// boundaries that belong to no obstacle, and closes the numeric gaps between adjacent cells.
type Seam struct {
	From, To Vertex
	DepthM   float64
}

// Tile holds the geometry of one tile, relative to its origin. The zero value is uncharted.
type Tile struct {
	// Layers is ordered from the most detailed. The first layer that covers a point decides it.
	Layers []Layer
	Seams  []Seam

	pixelSizeM                float64
	depthsM, passableHeightsM []float64
	sizeBytes                 int
}

// LimitsClass is equal for all Limits that make the same parts of a tile unsafe.
type LimitsClass struct{ shallowCount, lowCount int }

// ClassifyLimits returns the class of limits in this tile.
func (t *Tile) ClassifyLimits(limits Limits) (class LimitsClass) {
	class.shallowCount, _ = slices.BinarySearch(t.depthsM, limits.SafetyM)
	if limits.AirDraftM > 0 {
		class.lowCount, _ = slices.BinarySearch(t.passableHeightsM, math.Nextafter(limits.AirDraftM, math.Inf(1)))
	}
	return class
}

// IsEntirelySafe reports whether the tile and its margin hold safe water and nothing that bounds it.
func (t *Tile) IsEntirelySafe(limits Limits) bool {
	if t.ClassifyLimits(limits) != (LimitsClass{}) {
		return false
	}
	for _, layer := range t.Layers {
		if slices.ContainsFunc(layer.Shapes, func(shape Shape) bool { return shape.Kind == KindLand }) {
			return false
		}
	}
	return t.Trace(Point{}, Point{X: 1})[0].GetDepthM() >= limits.SafetyM
}

// GetSizeBytes estimates the memory that the tile occupies.
func (t *Tile) GetSizeBytes() int { return t.sizeBytes }

// buildIndex fills the fields that derive from Layers and Seams.
func (t *Tile) buildIndex() {
	t.sizeBytes = 256 + 32*len(t.Seams)
	for _, layer := range t.Layers {
		t.sizeBytes += layer.GetSizeBytes()
		for _, shape := range layer.Shapes {
			switch shape.Kind {
			case KindWater, KindHazard:
				t.depthsM = append(t.depthsM, shape.DepthM)
			case KindSpan:
				t.passableHeightsM = append(t.passableHeightsM, shape.Span.getPassableHeightM())
			}
		}
	}
	for _, seam := range t.Seams {
		t.depthsM = append(t.depthsM, seam.DepthM)
	}
	slices.Sort(t.depthsM)
	slices.Sort(t.passableHeightsM)
}
