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
	maxAttachmentCount = 6
)

// attachment joins a requested stop to the raster.
type attachment struct {
	// position is where the route passes: the stop itself, unless isMoved.
	position vector.Point
	// entry lies in a safe pixel. Where it differs from position, the line between them is safe.
	entry   vector.Point
	isMoved bool
}

// findAttachments returns up to maxCount ways to join stop to safe pixels, the nearest first, each to another body of water.
// A stop in safe water is moved only when no safe line reaches a safe pixel, as in a very narrow creek.
func (v *view) findAttachments(stop vector.Point, maxCount int) []attachment {
	// Most safe stops are in or beside a safe pixel, and need no wider search.
	const nearRadius = 4
	if _, isSafe := v.findComponent(stop); isSafe && maxCount == 1 {
		return []attachment{{position: stop, entry: stop}}
	}
	radius := maxStopMoveM / vector.GetPixelSizeM(stop.Y)
	var attachments []attachment
	if v.isTraceSafe(stop, stop) {
		entries := v.findEntries(stop, nearRadius, maxCount, v.isTraceSafe)
		if len(entries) < maxCount {
			entries = v.findEntries(stop, radius, maxCount, v.isTraceSafe)
		}
		for _, entry := range entries {
			attachments = append(attachments, attachment{position: stop, entry: entry})
		}
	}
	if len(attachments) == 0 {
		for _, entry := range v.findEntries(stop, radius, maxCount, v.isClearOfBarriers) {
			attachments = append(attachments, attachment{position: entry, entry: entry, isMoved: true})
		}
	}
	return attachments
}

// findEntries returns the nearest reachable safe pixel of up to maxCount bodies of water within radius of stop.
func (v *view) findEntries(stop vector.Point, radius float64, maxCount int, isReachable func(from, to vector.Point) bool) []vector.Point {
	var entries []vector.Point
	var bodies []component
	if body, isSafe := v.findComponent(stop); isSafe {
		entries, bodies = append(entries, stop), append(bodies, body)
	}
	for entry, body := range v.iterateEdgePixels(stop, radius) {
		if len(entries) == maxCount {
			break
		}
		if !slices.Contains(bodies, body) && isReachable(stop, entry) {
			entries, bodies = append(entries, entry), append(bodies, body)
		}
	}
	return entries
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

	var tile *raster.Tile
	var tileID vector.TileID
	components, isSafe := make([]component, size*size), make([]bool, size*size)
	for index := range components {
		id, pixel := locatePixel(getCenter(index))
		if tile == nil || id != tileID {
			tile, tileID = v.getTile(id), id
		}
		components[index].tileID = id
		components[index].label, isSafe[index] = tile.GetComponent(pixel)
	}
	var queue minheap.Heap[int]
	for index := range components {
		distance := getCenter(index).DistanceTo(center)
		if !isSafe[index] || distance > radius {
			continue
		}
		if isInterior := isSafe[index-1] && isSafe[index+1] && isSafe[index-size] && isSafe[index+size]; !isInterior {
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

// isClearOfBarriers reports whether the line meets no land or low span other than the one that it starts in.
func (v *view) isClearOfBarriers(from, to vector.Point) bool {
	hasLeftBarrier := false
	for _, stretch := range v.traceLine(from, to) {
		isBarrier := stretch.IsLand || slices.ContainsFunc(stretch.Spans, v.limits.IsTooLow)
		if isBarrier && hasLeftBarrier {
			return false
		}
		hasLeftBarrier = hasLeftBarrier || !isBarrier
	}
	return true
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
