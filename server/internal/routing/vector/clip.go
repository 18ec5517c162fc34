package vector

import "slices"

func (b Bound) grow(units int32) Bound {
	return Bound{Vertex{b.Min.X - units, b.Min.Y - units}, Vertex{b.Max.X + units, b.Max.Y + units}}
}

func (b Bound) getCorners() []Vertex {
	return []Vertex{b.Min, {b.Max.X, b.Min.Y}, b.Max, {b.Min.X, b.Max.Y}}
}

// getOutcode returns one bit for each side of b that v lies beyond.
func (b Bound) getOutcode(v Vertex) (outcode uint8) {
	if v.X < b.Min.X {
		outcode = 1
	} else if v.X > b.Max.X {
		outcode = 2
	}
	if v.Y < b.Min.Y {
		outcode |= 4
	} else if v.Y > b.Max.Y {
		outcode |= 8
	}
	return outcode
}

// clipLayers returns the parts of layers that can be visible inside box.
func clipLayers(layers []Layer, box Bound) []Layer {
	var clipped []Layer
	for _, layer := range layers {
		// Coverage shapes come first, so a cell outside box is rejected without reading its features.
		coverageCount := 0
		for coverageCount < len(layer.Shapes) && layer.Shapes[coverageCount].Kind == KindCoverage {
			coverageCount++
		}
		coverage := appendClippedShapes(nil, layer.Shapes[:coverageCount], box)
		if len(coverage) == 0 {
			continue
		}
		part := Layer{Scale: layer.Scale, Shapes: appendClippedShapes(coverage, layer.Shapes[coverageCount:], box)}
		for _, e := range layer.openEdges {
			if box.getOutcode(e[0])&box.getOutcode(e[1]) == 0 {
				part.openEdges = append(part.openEdges, e)
			}
		}
		clipped = append(clipped, part)
		if slices.ContainsFunc(coverage, func(shape Shape) bool { return shape.isFull }) {
			break
		}
	}
	return clipped
}

func appendClippedShapes(clipped, shapes []Shape, box Bound) []Shape {
	for _, shape := range shapes {
		if !shape.Bound.intersects(box) {
			continue
		}
		if !shape.isFull && box.getOutcode(shape.Bound.Min)|box.getOutcode(shape.Bound.Max) != 0 {
			shape.Rings, shape.isFull = clipRings(shape.Rings, box)
			shape.Bound = getBound(shape.Rings...)
		}
		if shape.isFull || len(shape.Rings) > 0 {
			clipped = append(clipped, shape.withBoundIfFull(box))
		}
	}
	return clipped
}

func (s Shape) withBoundIfFull(box Bound) Shape {
	if s.isFull {
		s.Bound = box.grow(1)
	}
	return s
}

// clipRings returns rings that enclose the same part of box, or isFull when that part is all of it.
// It only removes vertices, so neighbouring tiles hold identical edges where they overlap.
func clipRings(rings [][]Vertex, box Bound) (clipped [][]Vertex, isFull bool) {
	center := box.Min.Point().Interpolate(box.Max.Point(), 0.5)
	for _, ring := range rings {
		reduced, isNearBox := reduceRing(ring, box)
		if isNearBox {
			clipped = append(clipped, reduced)
		} else if containsPoint([][]Vertex{reduced}, center) {
			isFull = !isFull
		}
	}
	if isFull && len(clipped) > 0 {
		return append(clipped, box.grow(1).getCorners()), false
	}
	return clipped, isFull
}

// reduceRing removes each vertex that lies beyond the same side of box as both of its neighbours.
// isNearBox is false when no edge can touch box.
func reduceRing(ring []Vertex, box Bound) (reduced []Vertex, isNearBox bool) {
	keptOutcode := box.getOutcode(ring[len(ring)-1])
	outcode := box.getOutcode(ring[0])
	for index, vertex := range ring[:len(ring)-1] {
		nextOutcode := box.getOutcode(ring[index+1])
		isNearBox = isNearBox || keptOutcode&outcode == 0 || outcode&nextOutcode == 0
		if keptOutcode&outcode&nextOutcode == 0 {
			reduced, keptOutcode = append(reduced, vertex), outcode
		}
		outcode = nextOutcode
	}
	return append(reduced, ring[len(ring)-1]), isNearBox
}

// clipLine returns the part of a line inside box, if it has any.
func clipLine(from, to Point, box Bound) (clippedFrom, clippedTo Point, isInside bool) {
	start, end := 0.0, 1.0
	low, high := box.Min.Point(), box.Max.Point()
	for _, axis := range [][4]float64{{from.X, to.X, low.X, high.X}, {from.Y, to.Y, low.Y, high.Y}} {
		origin, delta := axis[0], axis[1]-axis[0]
		if delta == 0 && (origin < axis[2] || origin > axis[3]) {
			return from, to, false
		}
		if delta != 0 {
			a, b := (axis[2]-origin)/delta, (axis[3]-origin)/delta
			start, end = max(start, min(a, b)), min(end, max(a, b))
		}
	}
	return from.Interpolate(to, start), from.Interpolate(to, end), start < end
}
