package routing

import (
	"math"
	"slices"

	"leadline/server/internal/routing/vector"
)

const (
	// turnCostM is the distance that a turn must save.
	turnCostM = 15
	// maxSkipCount is the number of consecutive vertices that one pass can replace by a line.
	maxSkipCount      = 4
	maxSmoothingCount = 3
	// minGain is the saving, in pixels, below which a vertex is not moved.
	minGain = 0.25
	// minSplitDeviation is the deviation, in pixels, that no leg is split for: a few centimetres.
	minSplitDeviation = 0.02
	maxSplitDeviation = 1
)

// polyline is a path of safe lines that the smoother shortens in place. Its ends do not move.
type polyline struct {
	view   *view
	points []vector.Point
	// costs[i] is the cost of the line from points[i] to points[i+1].
	costs []float64
	// turnCost is turnCostM in pixels.
	turnCost float64
}

// smoothPath replaces a pixel path by a few legs at any angle, minimizing their cost plus turnCost for each turn.
func (v *view) smoothPath(path []vector.Point, turnCost float64) []vector.Point {
	p := &polyline{view: v, points: path, turnCost: turnCost}
	for index := range len(path) - 1 {
		p.costs = append(p.costs, v.measureLine(path[index], path[index+1], math.Inf(1)))
	}
	// A cheap turn keeps the vertices that moveVertex needs to pull the path tight.
	p.removeVertices(turnCost / 4)
	for range maxSmoothingCount {
		previousPoints := slices.Clone(p.points)
		for index := 1; index < len(p.points)-1 && v.err == nil; index++ {
			p.moveVertex(index)
			if p.cutCorner(index) {
				p.moveVertex(index)
			}
		}
		p.removeVertices(turnCost)
		p.mergeTurns()
		if slices.Equal(p.points, previousPoints) {
			break
		}
	}
	return p.points
}

// removeVertices keeps the cheapest subsequence of the points, repeatedly.
func (p *polyline) removeVertices(turnCost float64) {
	type choice struct {
		previous           int
		legCost, totalCost float64
	}
	choices := make([]choice, len(p.points))
	for previousCount := 0; len(p.points) != previousCount && p.view.err == nil; {
		previousCount = len(p.points)
		for end := 1; end < len(p.points); end++ {
			best := choice{end - 1, p.costs[end-1], choices[end-1].totalCost + p.costs[end-1] + turnCost}
			for start := max(end-1-maxSkipCount, 0); start < end-1; start++ {
				baseCost := choices[start].totalCost + turnCost
				if cost := p.view.measureLine(p.points[start], p.points[end], best.totalCost-baseCost); baseCost+cost < best.totalCost {
					best = choice{start, cost, baseCost + cost}
				}
			}
			choices[end] = best
		}
		var points []vector.Point
		var costs []float64
		for index := len(p.points) - 1; index > 0; index = choices[index].previous {
			points, costs = append(points, p.points[index]), append(costs, choices[index].legCost)
		}
		p.points, p.costs = append(points, p.points[0]), costs
		slices.Reverse(p.points)
		slices.Reverse(p.costs)
	}
}

// moveVertex slides a vertex along and across its legs, in ever smaller steps, while that lowers their cost.
func (p *polyline) moveVertex(index int) {
	before, after := p.points[index-1], p.points[index+1]
	for step := min(before.DistanceTo(p.points[index]), after.DistanceTo(p.points[index])) / 2; step >= 0.5; step /= 2 {
		vertex := p.points[index]
		back, forward := before.Sub(vertex).Normalize(), after.Sub(vertex).Normalize()
		across := forward.Sub(back).Normalize().Perpendicular()
		for _, direction := range [...]vector.Point{back, forward, across, across.Scale(-1)} {
			if p.tryReplacing(index, 1, minGain, vertex.Add(direction.Scale(step))) {
				break
			}
		}
	}
}

// cutCorner replaces a vertex by two on its legs when that saves more than a turn.
func (p *polyline) cutCorner(index int) bool {
	before, vertex, after := p.points[index-1], p.points[index], p.points[index+1]
	for fraction := 0.5; fraction > 0.01; fraction /= 2 {
		if p.tryReplacing(index, 1, p.turnCost, vertex.Interpolate(before, fraction), vertex.Interpolate(after, fraction)) {
			return true
		}
	}
	return false
}

// mergeTurns replaces two consecutive vertices by the intersection of their outer legs when that costs less than a turn.
func (p *polyline) mergeTurns() {
	for index := 1; index < len(p.points)-2; index++ {
		first, second := p.points[index], p.points[index+1]
		incoming, outgoing := first.Sub(p.points[index-1]), p.points[index+2].Sub(second)
		intersection := first.Add(incoming.Scale(second.Sub(first).Cross(outgoing) / incoming.Cross(outgoing)))
		// The comparison is false for parallel legs, whose intersection is not finite.
		if intersection.DistanceTo(first) < 2*first.DistanceTo(second) && p.tryReplacing(index, 2, -p.turnCost, intersection) {
			index--
		}
	}
}

// tryReplacing replaces count vertices from index by replacements if that saves more than requiredGain.
func (p *polyline) tryReplacing(index, count int, requiredGain float64, replacements ...vector.Point) bool {
	points := append(append(append(make([]vector.Point, 0, 4), p.points[index-1]), replacements...), p.points[index+count])
	// slack is what the penalties may add to the length of the new legs.
	slack := -requiredGain
	for _, cost := range p.costs[index-1 : index+count] {
		slack += cost
	}
	for leg := range len(points) - 1 {
		slack -= points[leg].DistanceTo(points[leg+1])
	}
	costs := make([]float64, 0, 3)
	for leg := range len(points) - 1 {
		length := points[leg].DistanceTo(points[leg+1])
		costs = append(costs, p.view.measureLine(points[leg], points[leg+1], length+slack))
		if slack -= costs[leg] - length; !(slack > 0) {
			return false
		}
	}
	p.points = slices.Replace(p.points, index, index+count, replacements...)
	p.costs = slices.Replace(p.costs, index-1, index+count, costs...)
	return true
}

// splitLegs adds points until each leg is safe whether it is followed as a rhumb line, a great circle,
// or a line that is straight in latitude and longitude.
func (v *view) splitLegs(points []vector.Point) []vector.Point {
	split := points[:1:1]
	for index := 1; index < len(points); index++ {
		from, to := points[index-1], points[index]
		partCount := 1
		for !v.areLegVariantsSafe(from, to, partCount) {
			partCount += (partCount + 1) / 2
		}
		for part := 1; part < partCount; part++ {
			split = append(split, from.Interpolate(to, float64(part)/float64(partCount)))
		}
		split = append(split, to)
	}
	return split
}

// areLegVariantsSafe bounds the variants of each of partCount equal parts by two parallels to the rhumb line.
func (v *view) areLegVariantsSafe(from, to vector.Point, partCount int) bool {
	const worldRadius = vector.WorldSize / (2 * math.Pi)
	partLength := from.DistanceTo(to) / float64(partCount)
	sine := math.Tanh(max(math.Abs(from.Y-vector.WorldSize/2), math.Abs(to.Y-vector.WorldSize/2)) / worldRadius)
	// In Mercator, a great circle's curvature is sin(latitude) × sin(course) / radius, and the other variant's is less.
	deviation := partLength * partLength / 8 * sine * math.Abs(to.Sub(from).Normalize().X) / worldRadius
	if deviation <= minSplitDeviation {
		return true
	}
	if deviation > maxSplitDeviation {
		return false
	}
	// The variants deviate by a parabola, so two chords through twice its height enclose them.
	offset := to.Sub(from).Normalize().Perpendicular().Scale(2 * deviation)
	for part := range partCount {
		start, end := from.Interpolate(to, float64(part)/float64(partCount)), from.Interpolate(to, float64(part+1)/float64(partCount))
		for _, side := range []float64{-1, -0.5, 0.5, 1} {
			apex := start.Interpolate(end, 0.5).Add(offset.Scale(side))
			if !v.isLineSafe(start, apex) || !v.isLineSafe(apex, end) {
				return false
			}
		}
	}
	return true
}
