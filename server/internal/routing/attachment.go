package routing

import (
	"iter"
	"math"
	"slices"

	"leadline/server/internal/routing/minheap"
	"leadline/server/internal/routing/raster"
	"leadline/server/internal/routing/vector"
)

const (
	maxStopMoveM = 250
	// maxAttachmentCount bounds the separate bodies of water that are tried for one stop.
	maxAttachmentCount = 3
)

// attachment joins a requested stop to the raster.
type attachment struct {
	// position is where the route passes: the stop itself, unless isMoved.
	position vector.Point
	// entry lies in a safe pixel. Where it differs from position, the line between them is safe.
	entry   vector.Point
	isMoved bool
}

// findAttachments returns the ways to join stop to safe water, the nearest first.
// A stop in safe water has at most one. Any other has one for each nearby body of water.
func (v *view) findAttachments(stop vector.Point) []attachment {
	if _, isSafe := v.findComponent(stop); isSafe {
		return []attachment{{position: stop, entry: stop}}
	}
	isStopSafe := v.isTraceSafe(stop, stop)
	// Most stops that are safe, but in a pixel that is not, have a safe pixel beside them.
	for _, radius := range []float64{4, maxStopMoveM / vector.GetPixelSizeM(stop.Y)} {
		if !isStopSafe {
			break
		}
		for entry := range v.iterateEdgePixels(stop, radius) {
			if v.isTraceSafe(stop, entry) {
				return []attachment{{position: stop, entry: entry}}
			}
		}
	}
	var attachments []attachment
	var components []component
	for entry, body := range v.iterateEdgePixels(stop, maxStopMoveM/vector.GetPixelSizeM(stop.Y)) {
		if slices.Contains(components, body) || v.crossesBarrier(stop, entry) {
			continue
		}
		attachments, components = append(attachments, attachment{entry, entry, true}), append(components, body)
		if len(attachments) == maxAttachmentCount {
			break
		}
	}
	return attachments
}

// iterateEdgePixels yields the centre of each safe pixel within radius that has an unsafe neighbour, the nearest first.
func (v *view) iterateEdgePixels(center vector.Point, radius float64) iter.Seq2[vector.Point, component] {
	// The square has a border of one pixel for the neighbours.
	reach := int(radius) + 2
	size := 2*reach + 1
	corner := vector.Point{X: math.Floor(center.X) - float64(reach) + 0.5, Y: math.Floor(center.Y) - float64(reach) + 0.5}
	getCenter := func(index int) vector.Point {
		return corner.Add(vector.Point{X: float64(index % size), Y: float64(index / size)})
	}

	tiles := map[vector.TileID]*raster.Tile{}
	components, isSafe := make([]component, size*size), make([]bool, size*size)
	for index := range components {
		id, pixel := locatePixel(getCenter(index))
		if tiles[id] == nil {
			tiles[id] = v.getTile(id)
		}
		components[index].tileID = id
		components[index].label, isSafe[index] = tiles[id].GetComponent(pixel)
	}
	var queue minheap.Heap[int]
	for index := range components {
		distance := getCenter(index).DistanceTo(center)
		if isSafe[index] && distance <= radius && !(isSafe[index-1] && isSafe[index+1] && isSafe[index-size] && isSafe[index+size]) {
			queue.Push(float32(distance), index)
		}
	}
	return func(yield func(vector.Point, component) bool) {
		for queue.Len() > 0 && v.err == nil {
			if _, index := queue.Pop(); !yield(getCenter(index), components[index]) {
				return
			}
		}
	}
}

// isTraceSafe checks a line against the chart's geometry.
func (v *view) isTraceSafe(from, to vector.Point) bool {
	return !slices.ContainsFunc(v.traceLine(from, to), func(stretch vector.Stretch) bool {
		return classifyStretch(stretch, v.limits) != ""
	})
}

// crossesBarrier reports whether the line meets land or a low span other than the one that it starts in.
func (v *view) crossesBarrier(from, to vector.Point) bool {
	hasLeftBarrier := false
	for _, stretch := range v.traceLine(from, to) {
		isBarrier := stretch.IsLand || slices.ContainsFunc(stretch.Spans, v.limits.IsTooLow)
		if isBarrier && hasLeftBarrier {
			return true
		}
		hasLeftBarrier = hasLeftBarrier || !isBarrier
	}
	return false
}

// attachStart puts the attachment's position before path, which begins at its entry.
// The entry is dropped when that saves a turn without bringing the first leg closer to unsafe water.
func (v *view) attachStart(path []vector.Point, a attachment, turnCost float64) []vector.Point {
	if a.position == a.entry {
		return path
	}
	next := path[1]
	skippedLength := min(a.position.DistanceTo(a.entry)+2, a.position.DistanceTo(next))
	beyondEntry := a.position.Add(next.Sub(a.position).Normalize().Scale(skippedLength))
	maxCost := v.measureLine(a.entry, next, math.Inf(1)) + turnCost
	if v.measureLine(beyondEntry, next, maxCost) <= maxCost && v.isTraceSafe(a.position, next) {
		return slices.Concat([]vector.Point{a.position}, path[1:])
	}
	return slices.Concat([]vector.Point{a.position}, path)
}
