package routing

import (
	"math"

	"leadline/server/internal/routing/minheap"
	"leadline/server/internal/routing/raster"
	"leadline/server/internal/routing/vector"
)

// componentHeuristicWeight trades a slightly longer chain of tiles for a much narrower search.
const componentHeuristicWeight = 1.05

// chain is a sequence of tiles, linked from its end, whose safe water connects two points.
type chain struct {
	previous *chain
	tileID   vector.TileID
	// entry is where the chain enters the tile, through run on side. length is the distance to there in pixels.
	entry  vector.Point
	side   raster.Side
	run    raster.Run
	length float64
}

// componentSearch is an A* search over the bodies of safe water of each tile.
type componentSearch struct {
	view      *view
	goal      vector.Point
	target    component
	queue     minheap.Heap[*chain]
	isVisited map[component]bool
	result    *chain
}

// findChain returns the tiles that connect two safe pixels, or nil. It searches from both ends in turn,
// so that a refusal costs no more than exploring the smaller of the two bodies of water.
func (v *view) findChain(from, to vector.Point) *chain {
	searches := [2]*componentSearch{v.startComponentSearch(from, to), v.startComponentSearch(to, from)}
	for {
		for _, search := range searches {
			if search.result != nil || search.queue.Len() == 0 {
				return search.result
			}
			search.advance()
		}
	}
}

func (v *view) startComponentSearch(start, goal vector.Point) *componentSearch {
	search := &componentSearch{view: v, goal: goal, isVisited: map[component]bool{}}
	search.target, _ = v.findComponent(goal)
	source, _ := v.findComponent(start)
	search.visit(&chain{tileID: source.tileID, entry: start}, v.getTile(source.tileID), source.label)
	return search
}

func (s *componentSearch) advance() {
	_, current := s.queue.Pop()
	tile := s.view.getTile(current.tileID)
	for _, run := range tile.Borders[current.side] {
		if run.Overlaps(current.run) {
			s.visit(current, tile, run.Component)
		}
	}
}

func (s *componentSearch) visit(current *chain, tile *raster.Tile, label int32) {
	visited := component{current.tileID, label}
	if s.isVisited[visited] {
		return
	}
	s.isVisited[visited] = true
	if visited == s.target {
		s.result = &chain{previous: current, tileID: current.tileID, length: current.length + current.entry.DistanceTo(s.goal)}
		return
	}
	for side := range raster.NoSide {
		for _, run := range tile.Borders[side] {
			if run.Component != label {
				continue
			}
			origin := current.tileID.Origin()
			exit := findShortestExit(current.entry, s.goal, origin.Add(side.GetPixel(run.Start).Center()), origin.Add(side.GetPixel(run.End-1).Center()))
			next := &chain{current, side.GetNeighbor(current.tileID), exit, side.Opposite(), run, current.length + current.entry.DistanceTo(exit)}
			s.queue.Push(float32(next.length+componentHeuristicWeight*exit.DistanceTo(s.goal)), next)
		}
	}
}

// findShortestExit returns the point between first and last with the least sum of distances to from and goal.
func findShortestExit(from, goal, first, last vector.Point) vector.Point {
	along := last.Sub(first).Normalize()
	across := along.Perpendicular()
	fromDistance, goalDistance := math.Abs(along.Cross(from.Sub(first))), math.Abs(along.Cross(goal.Sub(first)))
	ideal := from.Interpolate(goal, fromDistance/max(fromDistance+goalDistance, 1e-9))
	return first.Add(along.Scale(max(0, min(ideal.Sub(first).Cross(across), first.DistanceTo(last)))))
}

// getCorridor returns the tiles within radius tiles of the chain.
func (c *chain) getCorridor(radius int) map[vector.TileID]bool {
	corridor := map[vector.TileID]bool{}
	for link := c; link != nil; link = link.previous {
		for y := -radius; y <= radius; y++ {
			for x := -radius; x <= radius; x++ {
				corridor[vector.TileID{X: link.tileID.X + x, Y: link.tileID.Y + y}] = true
			}
		}
	}
	return corridor
}
