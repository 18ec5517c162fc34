package routing

import (
	"math"
	"slices"

	"leadline/server/internal/routing/raster"
	"leadline/server/internal/routing/vector"
)

const (
	searchStateBytesPerPortal = 12
	noBlock                   = -1
)

// searchPlan says how widely the portal search looks.
type searchPlan struct {
	maxLengthM float64
	// heuristicWeight above 1 offsets the amount by which the graph overstates a straight line.
	heuristicWeight float32
	// corridorRadius limits the search to that many tiles around the chain. 0 means no limit.
	corridorRadius int
}

var searchPlans = []searchPlan{
	{maxLengthM: 40_000, heuristicWeight: 1.015},
	{maxLengthM: 250_000, heuristicWeight: 1.05, corridorRadius: 2},
	{maxLengthM: math.Inf(1), heuristicWeight: 1.1, corridorRadius: 1},
}

// node is a portal of the tile with that index in portalSearch.tiles.
type node struct{ tileIndex, portalIndex uint16 }

// terminal stands for the start as a parent, and for the goal in the queue.
var terminal = node{math.MaxUint16, math.MaxUint16}

type nodeState struct {
	// cost is 0 until the node is reached; costs start at 1.
	cost     float32
	parent   node
	isClosed bool
	// block is the one through which parent reaches the node. Its other portals are no nearer through the node.
	block int16
}

type searchTile struct {
	id    vector.TileID
	graph *raster.Graph
	// goalX and goalY are relative to the tile's origin.
	goalX, goalY float32
	states       []nodeState
}

// portalSearch is an A* search over the portal graphs of the tiles that it reaches.
type portalSearch struct {
	view        *view
	goal        vector.Point
	weight      float32
	corridor    map[vector.TileID]bool
	tiles       []*searchTile
	tileIndexes map[vector.TileID]uint16
	queue       nodeQueue
}

// findPath returns pixel centres that join two safe points through the water of connection, or nil.
// Consecutive points are joined by safe lines.
func (v *view) findPath(from, to vector.Point, connection *chain) []vector.Point {
	fromID, fromPixel := locatePixel(from)
	if toID, toPixel := locatePixel(to); fromID == toID {
		// This finds the water that no portal reaches, and avoids a detour to the border of the block.
		if path := v.getGraph(fromID).FindLocalPath(fromPixel, toPixel); path != nil {
			return appendPixels(nil, fromID, path)
		}
	}
	lengthM := connection.length * vector.GetPixelSizeM(from.Y)
	plan := searchPlans[slices.IndexFunc(searchPlans, func(plan searchPlan) bool { return lengthM <= plan.maxLengthM })]
	s := &portalSearch{view: v, goal: to, weight: plan.heuristicWeight, tileIndexes: map[vector.TileID]uint16{}}
	if plan.corridorRadius > 0 {
		s.corridor = connection.getCorridor(plan.corridorRadius)
	}
	startIndex := s.getTileIndex(fromID)
	s.relaxAll(startIndex, s.tiles[startIndex].graph.Connect(fromPixel), 1, terminal)
	if last, isFound := s.run(); isFound {
		return s.buildPath(from, last)
	}
	return nil
}

// run returns the last portal before the goal.
func (s *portalSearch) run() (last node, isFound bool) {
	goalID, goalPixel := locatePixel(s.goal)
	goalIndex := s.getTileIndex(goalID)
	goalLinks := s.tiles[goalIndex].graph.Connect(goalPixel)
	goalCost := float32(math.Inf(1))
	for s.queue.count > 0 && s.view.err == nil {
		current := s.queue.pop()
		if current == terminal {
			return last, true
		}
		tile := s.tiles[current.tileIndex]
		state := &tile.states[current.portalIndex]
		if state.isClosed {
			continue
		}
		state.isClosed = true
		if current.tileIndex == goalIndex {
			if index := slices.Index(goalLinks.Portals, current.portalIndex); index >= 0 && state.cost+goalLinks.Costs[index] < goalCost {
				last, goalCost = current, state.cost+goalLinks.Costs[index]
				s.queue.push(goalCost, terminal)
			}
		}
		portal := &tile.graph.Portals[current.portalIndex]
		for _, membership := range portal.Memberships[:portal.MembershipCount] {
			if int16(membership.Block) != state.block {
				s.relaxAll(current.tileIndex, tile.graph.GetLinks(membership), state.cost, current)
			}
		}
		if portal.Side != raster.NoSide {
			s.crossBorder(current, portal, state.cost)
		}
	}
	return last, false
}

func (s *portalSearch) crossBorder(current node, portal *raster.Portal, cost float32) {
	neighborID := portal.Side.GetNeighbor(s.tiles[current.tileIndex].id)
	if s.corridor != nil && !s.corridor[neighborID] {
		return
	}
	tileIndex := s.getTileIndex(neighborID)
	if portalIndex, isFound := s.tiles[tileIndex].graph.FindBorderPortal(portal.Side.Opposite(), portal.Pixel); isFound {
		s.relaxAll(tileIndex, raster.Links{Block: noBlock, Portals: []uint16{portalIndex}, Costs: []float32{0}}, cost, current)
	}
}

func (s *portalSearch) relaxAll(tileIndex uint16, links raster.Links, baseCost float32, parent node) {
	tile := s.tiles[tileIndex]
	for index, portalIndex := range links.Portals {
		cost, state := baseCost+links.Costs[index], &tile.states[portalIndex]
		if state.cost != 0 && (cost >= state.cost || state.isClosed) || cost > math.MaxFloat32 {
			continue
		}
		state.cost, state.parent, state.block = cost, parent, links.Block
		pixel := tile.graph.Portals[portalIndex].Pixel
		dx, dy := tile.goalX-float32(pixel.X), tile.goalY-float32(pixel.Y)
		s.queue.push(cost+s.weight*float32(math.Sqrt(float64(dx*dx+dy*dy))), node{tileIndex, portalIndex})
	}
}

func (s *portalSearch) getTileIndex(id vector.TileID) uint16 {
	index, isAdded := s.tileIndexes[id]
	if !isAdded {
		graph, goal := s.view.getGraph(id), s.goal.Sub(id.Origin())
		index = uint16(len(s.tiles))
		s.tileIndexes[id] = index
		s.tiles = append(s.tiles, &searchTile{id, graph, float32(goal.X), float32(goal.Y), make([]nodeState, len(graph.Portals))})
	}
	return index
}

// buildPath expands the portals from the start to last into pixel paths.
func (s *portalSearch) buildPath(start vector.Point, last node) []vector.Point {
	var path []vector.Point
	position := s.goal
	extendPath := func(tile *searchTile, to raster.Pixel) {
		path = appendPixels(path, tile.id, tile.graph.FindLocalPath(raster.NewPixel(position.Sub(tile.id.Origin())), to))
		position = tile.id.Origin().Add(to.Center())
	}
	var tile *searchTile
	for current := last; current != terminal; current = tile.states[current.portalIndex].parent {
		previousTile := tile
		tile = s.tiles[current.tileIndex]
		pixel := tile.graph.Portals[current.portalIndex].Pixel
		if previousTile != nil && previousTile != tile {
			// Both portals of a border crossing are safe pixels of the tile that the search entered.
			extendPath(previousTile, raster.NewPixel(tile.id.Origin().Add(pixel.Center()).Sub(previousTile.id.Origin())))
		} else {
			extendPath(tile, pixel)
		}
	}
	extendPath(tile, raster.NewPixel(start.Sub(tile.id.Origin())))
	slices.Reverse(path)
	return slices.Compact(path)
}

func appendPixels(path []vector.Point, id vector.TileID, pixels []raster.Pixel) []vector.Point {
	for _, pixel := range pixels {
		path = append(path, id.Origin().Add(pixel.Center()))
	}
	return path
}
