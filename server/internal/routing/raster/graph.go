package raster

import (
	"math"
	"slices"

	"leadline/server/internal/routing/vector"
)

const (
	blocksPerSide = vector.TileSize / BlockSize
	// maxPortalWidth gives an open side of a block two portals, which overstates a straight line by at most 1.3%.
	maxPortalWidth = 17
	// maxDirectPenalty is the penalty, in pixels, up to which a line is used without searching for a better path.
	maxDirectPenalty = 4
)

// detourPixels are the points through which the cost between two portals is estimated when the direct line is not open.
var detourPixels = [...]Pixel{{16, 16}, {8, 8}, {24, 8}, {8, 24}, {24, 24}}

// Portal is a node of the graph: a safe pixel on the border between two blocks.
type Portal struct {
	Pixel Pixel
	// Side is the border of the tile that the portal lies on, or NoSide.
	Side Side
	// Memberships[:MembershipCount] locates the portal in the one or two blocks of this tile that it joins.
	MembershipCount uint8
	Memberships     [2]Membership
}

// Membership is a portal's index among those of one block.
type Membership struct{ Block, Index uint8 }

// Links holds the costs from one point to the portals of a block. A cost is +Inf where the block does not connect them.
type Links struct {
	Block   int16
	Portals []uint16
	Costs   []float32
}

// blockGraph is a block with its portals and the square matrix of estimated costs between them.
type blockGraph struct {
	block   *Block
	portals []uint16
	costs   []float32
}

// Graph joins the portals of one tile.
type Graph struct {
	Portals []Portal

	blocks [blocksPerSide][blocksPerSide]blockGraph
	// borderPortals holds, for each pixel of each side, 1 + the index of the portal that represents it, or 0.
	borderPortals [4][vector.TileSize + 1]uint16
}

func buildGraph(safe *bitmap, pixelSizeM float64) *Graph {
	g := &Graph{Portals: make([]Portal, 0, 4*blocksPerSide*(blocksPerSide+1))}
	ringPenalties := getRingPenalties(pixelSizeM)
	for row := range blocksPerSide {
		for column := range blocksPerSide {
			g.blocks[row][column].block = newBlock(safe, getBlockCorner(row, column), ringPenalties)
		}
	}
	for line := range blocksPerSide + 1 {
		for index := range blocksPerSide {
			g.addPortals(West, line, index)
			g.addPortals(North, line, index)
		}
	}
	for row := range blocksPerSide {
		for column := range blocksPerSide {
			g.connectPortals(safe, row, column)
		}
	}
	return g
}

func getBlockCorner(row, column int) Pixel {
	return Pixel{int16(column * BlockSize), int16(row * BlockSize)}
}

// addPortals adds the portals of the index-th block side on a vertical (West) or horizontal (North) grid line.
func (g *Graph) addPortals(orientation Side, line, index int) {
	getIndexes := func(line int) (row, column int) {
		if orientation == West {
			return index, line
		}
		return line, index
	}
	row, column := getIndexes(min(line, blocksPerSide-1))
	block, blockCorner := g.blocks[row][column].block, getBlockCorner(row, column)
	if block == blockedBlock {
		return
	}
	lineStart := getBlockCorner(getIndexes(line))
	var penalties [blockStride]uint8
	for offset := range int16(blockStride) {
		penalties[offset] = block.getPenalty(lineStart.sub(blockCorner).add(orientation.GetPixel(offset)))
	}
	side := NoSide
	switch line {
	case 0:
		side = orientation
	case blocksPerSide:
		side = orientation.Opposite()
	}

	forEachPortalSpan(&penalties, func(start, end, best int) {
		portalIndex := uint16(len(g.Portals))
		portal := Portal{Pixel: lineStart.add(orientation.GetPixel(int16(best))), Side: side}
		for adjacent := max(line-1, 0); adjacent <= min(line, blocksPerSide-1); adjacent++ {
			row, column := getIndexes(adjacent)
			portals := &g.blocks[row][column].portals
			portal.Memberships[portal.MembershipCount] = Membership{uint8(row*blocksPerSide + column), uint8(len(*portals))}
			portal.MembershipCount++
			*portals = append(*portals, portalIndex)
		}
		g.Portals = append(g.Portals, portal)
		for offset := start; offset < end && side != NoSide; offset++ {
			g.borderPortals[side][index*BlockSize+offset] = portalIndex + 1
		}
	})
}

// forEachPortalSpan divides each run of safe pixels into spans, and picks the cheapest pixel nearest the middle of each.
func forEachPortalSpan(penalties *[blockStride]uint8, visit func(start, end, best int)) {
	for runStart := 0; runStart < blockStride; runStart++ {
		width := slices.Index(penalties[runStart:], unsafePenalty)
		if width < 0 {
			width = blockStride - runStart
		}
		spanCount := (width + maxPortalWidth - 1) / maxPortalWidth
		for span := range spanCount {
			start, end := runStart+width*span/spanCount, runStart+width*(span+1)/spanCount
			best, bestRank, middle := start, math.MaxInt, (start+end)/2
			for offset := start; offset < end; offset++ {
				if rank := int(penalties[offset])*blockStride + max(offset-middle, middle-offset); rank < bestRank {
					best, bestRank = offset, rank
				}
			}
			visit(start, end, best)
		}
		runStart += width
	}
}

// connectPortals fills the cost matrix of one block. Connectivity is exact; costs are estimates.
func (g *Graph) connectPortals(safe *bitmap, row, column int) {
	portals, corner := g.blocks[row][column].portals, getBlockCorner(row, column)
	pixels := make([]Pixel, 0, 16)
	for _, portalIndex := range portals {
		pixels = append(pixels, g.Portals[portalIndex].Pixel.sub(corner))
	}
	g.blocks[row][column].costs = estimateCosts(g.blocks[row][column].block, pixels, labelPortals(safe, corner, pixels))
}

// labelPortals returns a label for each of pixels that is equal where the block at corner connects them.
func labelPortals(safe *bitmap, corner Pixel, pixels []Pixel) []int {
	var mask blockMask
	for y := range mask {
		mask[y] = safe.getBits(int(corner.X), int(corner.Y)+y) & blockRowMask
	}
	labels := make([]int, len(pixels))
	for seedIndex, seed := range pixels {
		if labels[seedIndex] != 0 {
			continue
		}
		component := mask.findComponent(seed)
		for index, pixel := range pixels {
			if component.contains(pixel) {
				labels[index] = seedIndex + 1
			}
		}
	}
	return labels
}

func estimateCosts(block *Block, pixels []Pixel, labels []int) []float32 {
	count := len(pixels)
	costs := make([]float32, count*count)
	detourCosts := make([][len(detourPixels)]float32, count)
	for i, from := range pixels {
		for detour, pixel := range detourPixels {
			detourCosts[i][detour] = block.estimateLine(from, pixel)
		}
		for j, to := range pixels[:i] {
			cost := float32(math.Inf(1))
			if labels[i] == labels[j] {
				cost = block.estimateLine(from, to)
				for detour := range detourPixels {
					cost = min(cost, detourCosts[i][detour]+detourCosts[j][detour])
				}
			}
			costs[i*count+j], costs[j*count+i] = cost, cost
		}
	}
	return costs
}

// GetLinks returns the row of a portal in the cost matrix of one of its blocks.
func (g *Graph) GetLinks(membership Membership) Links {
	b := &g.blocks[membership.Block/blocksPerSide][membership.Block%blocksPerSide]
	return Links{int16(membership.Block), b.portals, b.costs[int(membership.Index)*len(b.portals):]}
}

// GetBlock returns the block in the given column and row of the tile.
func (g *Graph) GetBlock(column, row int) *Block { return g.blocks[row][column].block }

// FindBorderPortal returns the portal that represents the pixel at which a neighbour's portal enters through side.
func (g *Graph) FindBorderPortal(side Side, neighborPixel Pixel) (portalIndex uint16, isFound bool) {
	offset := neighborPixel.X
	if side == West || side == East {
		offset = neighborPixel.Y
	}
	return g.borderPortals[side][offset] - 1, g.borderPortals[side][offset] != 0
}

// Connect returns the portals of the block around a safe pixel, with the cost to each.
func (g *Graph) Connect(pixel Pixel) Links {
	row, column := int(pixel.Y)/BlockSize, int(pixel.X)/BlockSize
	block, corner := g.blocks[row][column].block, getBlockCorner(row, column)
	links := Links{Block: int16(row*blocksPerSide + column), Portals: g.blocks[row][column].portals}
	getCost := func(to Pixel) float32 { return block.estimateLine(pixel.sub(corner), to) }
	if !block.IsOpen() {
		tree := block.findPaths(pixel.sub(corner), nil)
		getCost = func(to Pixel) float32 { return tree.costs[getBlockIndex(to)] }
	}
	for _, portalIndex := range links.Portals {
		links.Costs = append(links.Costs, getCost(g.Portals[portalIndex].Pixel.sub(corner)))
	}
	return links
}

// FindLocalPath returns the turning points, from and to included, of a path between two safe pixels
// within one block. It returns nil when no block connects them.
func (g *Graph) FindLocalPath(from, to Pixel) []Pixel {
	var bestPath []Pixel
	bestCost := float32(math.Inf(1))
	for row := max(int(from.Y)-1, 0) / BlockSize; row <= min(int(from.Y)/BlockSize, blocksPerSide-1); row++ {
		for column := max(int(from.X)-1, 0) / BlockSize; column <= min(int(from.X)/BlockSize, blocksPerSide-1); column++ {
			block, corner := g.blocks[row][column].block, getBlockCorner(row, column)
			start, end := from.sub(corner), to.sub(corner)
			if !end.isInBlock() {
				continue
			}
			if block.IsOpen() || block.MeasurePenalty(start.Center(), end.Center()) <= maxDirectPenalty {
				return []Pixel{from, to}
			}
			if tree := block.findPaths(end, &start); tree.costs[getBlockIndex(start)] < bestCost {
				bestPath, bestCost = tree.getTurns(start, end, corner), tree.costs[getBlockIndex(start)]
			}
		}
	}
	return bestPath
}

// getTurns returns the turning points from start to the tree's root, each moved by offset.
func (t *pathTree) getTurns(start, root, offset Pixel) []Pixel {
	var turns []Pixel
	var direction Pixel
	for pixel := start; pixel != root; pixel = t.parents[getBlockIndex(pixel)] {
		if step := t.parents[getBlockIndex(pixel)].sub(pixel); step != direction {
			turns, direction = append(turns, pixel.add(offset)), step
		}
	}
	return append(turns, root.add(offset))
}
