package routing

import (
	"cmp"
	"context"
	"math"

	"leadline/server/internal/routing/raster"
	"leadline/server/internal/routing/vector"
)

const (
	// maxTileLoadCount bounds the time of a request, and maxGraphBytes the memory that it keeps from eviction.
	maxTileLoadCount = 60_000
	maxGraphBytes    = 192 << 20
	// legPenaltyWeight makes the stand-off count for more in shaping a leg than in choosing a passage,
	// where it would send a boat on a long detour around a narrow channel.
	legPenaltyWeight = 2.5
	// minTraceLength, half a millimetre in pixels, gives a line between equal points a direction.
	minTraceLength = 1e-4
)

// view is the chart as one request sees it, for one boat. It is not safe for concurrent use.
//
// After a failed read, cancellation or an exceeded limit, err is set and every tile appears blocked,
// which ends each search. The caller must check err before it uses a result.
type view struct {
	ctx    context.Context
	store  *tileStore
	limits vector.Limits
	err    error

	graphs        map[vector.TileID]*raster.Graph
	graphBytes    int
	tileLoadCount int
	lastID        vector.TileID
	lastGraph     *raster.Graph
}

func newView(ctx context.Context, store *tileStore, limits vector.Limits) *view {
	return &view{ctx: ctx, store: store, limits: limits, graphs: map[vector.TileID]*raster.Graph{}}
}

func (v *view) getTile(id vector.TileID) *raster.Tile {
	if v.err == nil {
		v.err = v.ctx.Err()
	}
	if v.tileLoadCount++; v.err == nil && (v.tileLoadCount > maxTileLoadCount || v.graphBytes > maxGraphBytes) {
		v.err = &Refusal{Reason: ReasonTooLong}
	}
	if v.err != nil {
		return raster.Blocked
	}
	tile, err := v.store.loadRasterTile(id, v.limits)
	if v.err = err; err != nil {
		return raster.Blocked
	}
	return tile
}

func (v *view) getGraph(id vector.TileID) *raster.Graph {
	if v.lastGraph != nil && id == v.lastID {
		return v.lastGraph
	}
	graph, isLoaded := v.graphs[id]
	if !isLoaded {
		tile := v.getTile(id)
		graph = tile.GetGraph()
		v.graphs[id] = graph
		v.graphBytes += tile.GetSizeBytes() + searchStateBytesPerPortal*len(graph.Portals)
	}
	v.lastID, v.lastGraph = id, graph
	return graph
}

// locatePixel returns the tile and the pixel that contain p.
func locatePixel(p vector.Point) (vector.TileID, raster.Pixel) {
	id := vector.GetTileID(p)
	return id, raster.NewPixel(p.Sub(id.Origin()))
}

// component identifies a body of safe water within one tile.
type component struct {
	tileID vector.TileID
	label  int32
}

func (v *view) findComponent(p vector.Point) (found component, isSafe bool) {
	id, pixel := locatePixel(p)
	label, isSafe := v.getTile(id).GetComponent(pixel)
	return component{id, label}, isSafe
}

// measureLine returns the cost of a line in pixels: its length, plus penalties near unsafe water.
// It returns +Inf when the line enters an unsafe pixel or its cost exceeds maxCost.
func (v *view) measureLine(from, to vector.Point, maxCost float64) float64 {
	const blocksPerTile = vector.TileSize / raster.BlockSize
	length := from.DistanceTo(to)
	cost := length
	for step := range vector.TraverseGrid(from, to, raster.BlockSize) {
		if cost > maxCost || math.IsInf(cost, 1) {
			break
		}
		corner := vector.Point{X: float64(step.X * raster.BlockSize), Y: float64(step.Y * raster.BlockSize)}
		block := v.getGraph(vector.GetTileID(corner)).GetBlock(step.X&(blocksPerTile-1), step.Y&(blocksPerTile-1))
		if !block.IsOpen() {
			cost += legPenaltyWeight * block.MeasurePenalty(from.Interpolate(to, step.Start).Sub(corner), from.Interpolate(to, step.End).Sub(corner))
		}
	}
	if cost > maxCost {
		return math.Inf(1)
	}
	return cost
}

func (v *view) isLineSafe(from, to vector.Point) bool {
	return !math.IsInf(v.measureLine(from, to, math.Inf(1)), 1)
}

// traceLine returns what the chart's geometry has under a line. Start and End are fractions of the whole line.
func (v *view) traceLine(from, to vector.Point) []vector.Stretch {
	if from.DistanceTo(to) < minTraceLength {
		to.X = from.X + minTraceLength
	}
	var stretches []vector.Stretch
	for step := range vector.TraverseGrid(from, to, vector.TileSize) {
		id := vector.TileID{X: step.X, Y: step.Y}
		localFrom, localTo := from.Interpolate(to, step.Start).Sub(id.Origin()), from.Interpolate(to, step.End).Sub(id.Origin())
		if localFrom == localTo {
			continue
		}
		tile, err := v.store.loadVectorTile(id)
		if v.err = cmp.Or(v.err, err, v.ctx.Err()); v.err != nil {
			tile = &vector.Tile{}
		}
		for _, stretch := range tile.Trace(localFrom, localTo) {
			stretch.Start = step.Start + stretch.Start*(step.End-step.Start)
			stretch.End = step.Start + stretch.End*(step.End-step.Start)
			stretches = append(stretches, stretch)
		}
	}
	return stretches
}
