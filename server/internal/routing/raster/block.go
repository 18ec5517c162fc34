package raster

import (
	"math"
	"math/bits"

	"leadline/server/internal/routing/minheap"
	"leadline/server/internal/routing/vector"
)

const (
	// BlockSize is the side of a block in pixels.
	BlockSize = 32
	// blockStride includes the first row and column of the next blocks.
	blockStride  = BlockSize + 1
	blockRowMask = 1<<blockStride - 1
	// maxRingCount is what fits on both sides of a block's row in one word.
	maxRingCount = (64 - blockStride) / 2

	// standOffM is the distance from unsafe water within which a pixel costs more than its length.
	standOffM = 25
	// A pixel costs 1 + penalty/penaltyUnit per unit of length.
	penaltyUnit = 16
	edgePenalty = 2 * penaltyUnit
	// unsafePenalty marks an unsafe pixel. estimateLine uses it as the price of a detour.
	unsafePenalty = 10 * penaltyUnit
)

// Block holds the penalties of a square of pixels. Its methods take coordinates relative to the block.
type Block [blockStride * blockStride]uint8

var (
	openBlock    = new(Block)
	blockedBlock = newBlockedBlock()
)

func newBlockedBlock() *Block {
	block := new(Block)
	for index := range block {
		block[index] = unsafePenalty
	}
	return block
}

// getRingPenalties returns the penalty at 1, 2, ... pixels from unsafe water.
// It falls strictly, which keeps a route in the middle of a narrow channel.
func getRingPenalties(pixelSizeM float64) []uint8 {
	penalties := make([]uint8, int(min(math.Round(standOffM/pixelSizeM)-1, maxRingCount)))
	for index := range penalties {
		proximity := 1 - float64(index)/float64(len(penalties))
		penalties[index] = uint8(math.Ceil(edgePenalty * math.Pow(proximity, 1.5)))
	}
	return penalties
}

// newBlock returns the block whose north-west pixel is corner.
func newBlock(safe *bitmap, corner Pixel, ringPenalties []uint8) *Block {
	ringCount := len(ringPenalties)
	var buffer [blockStride + 2*maxRingCount]uint64
	unsafe := buffer[:blockStride+2*ringCount]
	var union, intersection uint64 = 0, math.MaxUint64
	for y := range unsafe {
		unsafe[y] = ^safe.getBits(int(corner.X)-ringCount, int(corner.Y)+y-ringCount) & (1<<len(unsafe) - 1)
		union |= unsafe[y]
	}
	inner := unsafe[ringCount : ringCount+blockStride]
	for _, row := range inner {
		intersection &= row >> ringCount
	}
	switch {
	case union == 0:
		return openBlock
	case intersection&blockRowMask == blockRowMask:
		return blockedBlock
	}

	block := new(Block)
	var painted [blockStride]uint64
	paintRing := func(penalty uint8) {
		for y, row := range inner {
			ring := row >> ringCount & blockRowMask &^ painted[y]
			painted[y] |= ring
			for ; ring != 0; ring &= ring - 1 {
				block[y*blockStride+bits.TrailingZeros64(ring)] = penalty
			}
		}
	}
	paintRing(unsafePenalty)
	for index, penalty := range ringPenalties {
		// Alternating the two neighbourhoods grows an octagon, which is close to a circle.
		dilateRows(unsafe, index%2 == 1)
		paintRing(penalty)
	}
	return block
}

func dilateRows(rows []uint64, includesDiagonals bool) {
	var above uint64
	for y, row := range rows {
		vertical := above | row
		if y+1 < len(rows) {
			vertical |= rows[y+1]
		}
		above = row
		if includesDiagonals {
			row = vertical
		}
		rows[y] = vertical | row<<1 | row>>1
	}
}

func (b *Block) getPenalty(p Pixel) uint8 { return b[getBlockIndex(p)] }

func getBlockIndex(p Pixel) int { return int(p.Y)*blockStride + int(p.X) }

// IsOpen reports whether every line in the block costs only its length.
func (b *Block) IsOpen() bool { return b == openBlock }

// MeasurePenalty returns what a line costs beyond its length, or +Inf when it enters an unsafe pixel.
func (b *Block) MeasurePenalty(from, to vector.Point) float64 {
	penalty := 0.0
	for step := range vector.TraverseGrid(from, to, 1) {
		// Rounding can put the end of a line just outside the block.
		pixelPenalty := b[max(step.Y, 0)*blockStride+max(step.X, 0)]
		if pixelPenalty == unsafePenalty {
			return math.Inf(1)
		}
		penalty += float64(pixelPenalty) * (step.End - step.Start)
	}
	return from.DistanceTo(to) * penalty / penaltyUnit
}

// estimateLine approximates the cost of a line by one sample a row or column. It is always finite.
func (b *Block) estimateLine(from, to Pixel) float32 {
	dx, dy := int(to.X-from.X), int(to.Y-from.Y)
	length := float32(math.Sqrt(float64(dx*dx + dy*dy)))
	stepCount := max(dx, -dx, dy, -dy)
	if b.IsOpen() || stepCount == 0 {
		return length
	}
	const one = 1 << 16
	x, y, stepX, stepY := int(from.X)*one+one/2, int(from.Y)*one+one/2, dx*one/stepCount, dy*one/stepCount
	penalty := 0
	for range stepCount + 1 {
		penalty += int(b[y>>16*blockStride+x>>16])
		x, y = x+stepX, y+stepY
	}
	return length * (1 + float32(penalty)/float32((stepCount+1)*penaltyUnit))
}

// pathTree holds the cheapest paths from one pixel of a block. An unreached pixel has cost +Inf.
type pathTree struct {
	costs   [blockStride * blockStride]float32
	parents [blockStride * blockStride]Pixel
}

var neighborOffsets = [...]Pixel{{1, 0}, {0, 1}, {-1, 0}, {0, -1}, {1, 1}, {-1, 1}, {-1, -1}, {1, -1}}

// findPaths searches from source: with A* until it reaches target, or everywhere when target is nil.
func (b *Block) findPaths(source Pixel, target *Pixel) *pathTree {
	tree := new(pathTree)
	for index := range tree.costs {
		tree.costs[index] = float32(math.Inf(1))
	}
	tree.costs[getBlockIndex(source)] = 0
	var isClosed [blockStride * blockStride]bool
	var queue minheap.Heap[Pixel]
	for queue.Push(0, source); queue.Len() > 0; {
		_, pixel := queue.Pop()
		index := getBlockIndex(pixel)
		if target != nil && pixel == *target {
			break
		}
		if isClosed[index] {
			continue
		}
		isClosed[index] = true
		for _, offset := range neighborOffsets {
			next := pixel.add(offset)
			if !next.isInBlock() || isClosed[getBlockIndex(next)] || b.getPenalty(next) == unsafePenalty {
				continue
			}
			cost := 1 + float32(int(b[index])+int(b.getPenalty(next)))/(2*penaltyUnit)
			if offset.X != 0 && offset.Y != 0 {
				if b.getPenalty(Pixel{pixel.X, next.Y}) == unsafePenalty || b.getPenalty(Pixel{next.X, pixel.Y}) == unsafePenalty {
					continue
				}
				cost *= math.Sqrt2
			}
			if cost += tree.costs[index]; cost < tree.costs[getBlockIndex(next)] {
				tree.costs[getBlockIndex(next)], tree.parents[getBlockIndex(next)] = cost, pixel
				if target != nil {
					cost += next.measureOctileDistance(*target)
				}
				queue.Push(cost, next)
			}
		}
	}
	return tree
}

func (p Pixel) add(q Pixel) Pixel { return Pixel{p.X + q.X, p.Y + q.Y} }
func (p Pixel) sub(q Pixel) Pixel { return Pixel{p.X - q.X, p.Y - q.Y} }
func (p Pixel) isInBlock() bool   { return uint16(p.X) <= BlockSize && uint16(p.Y) <= BlockSize }

// measureOctileDistance returns the length of the shortest path to q in steps to the eight neighbours.
func (p Pixel) measureOctileDistance(q Pixel) float32 {
	dx, dy := max(p.X-q.X, q.X-p.X), max(p.Y-q.Y, q.Y-p.Y)
	return float32(max(dx, dy)) + (math.Sqrt2-1)*float32(min(dx, dy))
}

// blockMask holds one bit for each pixel of a block.
type blockMask [blockStride]uint64

func (m *blockMask) contains(p Pixel) bool { return m[p.Y]>>p.X&1 == 1 }

// findComponent returns the pixels of m that are 4-connected to seed.
func (m *blockMask) findComponent(seed Pixel) (component blockMask) {
	component[seed.Y] = spreadInRow(1<<seed.X, m[seed.Y])
	for hasGrown := true; hasGrown; {
		hasGrown = false
		spread := func(y, fromY int) {
			if added := component[fromY] & m[y] &^ component[y]; added != 0 {
				component[y], hasGrown = component[y]|spreadInRow(added, m[y]), true
			}
		}
		for y := 1; y < blockStride; y++ {
			spread(y, y-1)
		}
		for y := blockStride - 2; y >= 0; y-- {
			spread(y, y+1)
		}
	}
	return component
}

// spreadInRow returns the runs of row that contain a bit of seeds. The carry of an addition travels along a run.
func spreadInRow(seeds, row uint64) uint64 {
	upward := (row + seeds) ^ row
	downward := bits.Reverse64((bits.Reverse64(row) + bits.Reverse64(seeds)) ^ bits.Reverse64(row))
	return (upward | downward | seeds) & row
}
