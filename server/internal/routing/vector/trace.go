package vector

import (
	"cmp"
	"math"
	"slices"
)

const (
	// gapToleranceM is the width up to which a gap between adjacent cells or depth areas is a numeric artifact.
	gapToleranceM = 0.5
	// maxGapLength bounds the length in pixels of such a gap on a line that crosses it at a grazing angle.
	maxGapLength = 10
)

// Stretch is a part of a line on which the chart does not change. Start and End are fractions of the line.
type Stretch struct {
	Start, End float64
	// Scale is that of the deciding cell, or 0 where no cell has coverage.
	Scale  int
	IsLand bool
	// WaterDepthM is UnknownDepthM outside depth areas. HazardDepthM is +Inf where there is no hazard.
	WaterDepthM, HazardDepthM float64
	Spans                     []*Span
}

// GetDepthM returns the least depth, which is UnknownDepthM on land.
func (s Stretch) GetDepthM() float64 {
	if s.IsLand {
		return UnknownDepthM
	}
	return min(s.WaterDepthM, s.HazardDepthM)
}

// overlap is an interval of a line inside one shape. The padded interval adds gapToleranceM at both ends.
type overlap struct {
	layerIndex                         int
	shape                              *Shape
	start, end, paddedStart, paddedEnd float64
}

// Trace returns what lies under the line between two different points of the tile, in order and without gaps.
func (t *Tile) Trace(from, to Point) []Stretch { return t.trace(from, to, true) }

func (t *Tile) trace(from, to Point, ignoresGaps bool) []Stretch {
	overlaps := t.findOverlaps(from, to)
	breaks := []float64{0, 1}
	for _, o := range overlaps {
		breaks = append(breaks, max(o.start, 0), min(o.end, 1))
	}
	slices.Sort(breaks)
	breaks = slices.Compact(breaks)

	stretches := make([]Stretch, 0, len(breaks))
	start := 0.0
	for index, end := range breaks[1:] {
		stretch, isGap := t.classify(overlaps, (breaks[index]+end)/2)
		if isGap && ignoresGaps && isPadded(overlaps, breaks[index], end) {
			continue
		}
		stretch.Start, stretch.End, start = start, end, end
		stretches = append(stretches, stretch)
	}
	if len(stretches) == 0 {
		return t.trace(from, to, false)
	}
	stretches[len(stretches)-1].End = 1
	return stretches
}

// classify describes the point at fraction. isGap is true when it is uncharted, or beside a more detailed cell.
func (t *Tile) classify(overlaps []overlap, fraction float64) (stretch Stretch, isGap bool) {
	stretch = Stretch{WaterDepthM: math.Inf(1), HazardDepthM: math.Inf(1)}
	ownerIndex := -1
	for _, o := range overlaps {
		if o.shape.Kind != KindCoverage || fraction < o.paddedStart || fraction > o.paddedEnd {
			continue
		}
		if o.start <= fraction && fraction <= o.end {
			ownerIndex, stretch.Scale = o.layerIndex, t.Layers[o.layerIndex].Scale
			break
		}
		isGap = true
	}
	for _, o := range overlaps {
		if o.layerIndex != ownerIndex || fraction < o.start || fraction > o.end {
			continue
		}
		switch o.shape.Kind {
		case KindWater:
			stretch.WaterDepthM = min(stretch.WaterDepthM, o.shape.DepthM)
		case KindHazard:
			stretch.HazardDepthM = min(stretch.HazardDepthM, o.shape.DepthM)
		case KindLand:
			stretch.IsLand = true
		case KindSpan:
			stretch.Spans = append(stretch.Spans, o.shape.Span)
		}
	}
	if math.IsInf(stretch.WaterDepthM, 1) {
		stretch.WaterDepthM = UnknownDepthM
		isGap = isGap || !stretch.IsLand
	}
	return stretch, isGap
}

// isPadded reports whether the whole interval lies in the padding of one depth area.
func isPadded(overlaps []overlap, start, end float64) bool {
	return slices.ContainsFunc(overlaps, func(o overlap) bool {
		return o.shape.Kind == KindWater && (o.paddedStart <= start && end <= o.start || o.end <= start && end <= o.paddedEnd)
	})
}

// findOverlaps returns the overlaps that reach the line, ordered by layer.
func (t *Tile) findOverlaps(from, to Point) []overlap {
	var overlaps []overlap
	var crossings []crossing
	getPadding := func(c crossing) float64 {
		return min(gapToleranceM/t.pixelSizeM/c.approach, maxGapLength/from.DistanceTo(to))
	}
	bound := getBound([]Vertex{newVertex(from), newVertex(to)}).grow(unitsPerPixel)
	for layerIndex, layer := range t.Layers {
		for shapeIndex := range layer.Shapes {
			shape := &layer.Shapes[shapeIndex]
			if !shape.Bound.intersects(bound) {
				continue
			}
			crossings = appendCrossings(crossings[:0], shape.Rings, from, to)
			for index := 0; index < len(crossings); index += 2 {
				entry, exit := crossings[index], crossings[index+1]
				if entry.fraction < 1 && exit.fraction > 0 {
					overlaps = append(overlaps, overlap{
						layerIndex, shape, entry.fraction, exit.fraction, entry.fraction - getPadding(entry), exit.fraction + getPadding(exit),
					})
				}
			}
		}
	}
	return overlaps
}

// crossing is where a line meets an edge. approach is how far the whole line advances at right angles to that edge.
type crossing struct{ fraction, approach float64 }

// appendCrossings appends the sorted crossings of rings with the infinite line through from and to. Their count is even.
func appendCrossings(crossings []crossing, rings [][]Vertex, from, to Point) []crossing {
	direction := to.Sub(from)
	for _, ring := range rings {
		previous := ring[len(ring)-1].Point().Sub(from)
		previousSide := direction.Cross(previous)
		for _, vertex := range ring {
			current := vertex.Point().Sub(from)
			side := direction.Cross(current)
			if (side > 0) != (previousSide > 0) {
				crossings = append(crossings, crossing{
					fraction: previous.Cross(current) / (side - previousSide),
					approach: math.Abs(side-previousSide) / previous.DistanceTo(current),
				})
			}
			previous, previousSide = current, side
		}
	}
	slices.SortFunc(crossings, func(a, b crossing) int { return cmp.Compare(a.fraction, b.fraction) })
	return crossings
}

// containsPoint applies the even-odd rule.
func containsPoint(rings [][]Vertex, p Point) bool {
	isInside := false
	for _, c := range appendCrossings(nil, rings, p, p.Add(Point{X: 1})) {
		isInside = isInside != (c.fraction < 0)
	}
	return isInside
}
