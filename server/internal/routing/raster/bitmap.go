package raster

import (
	"math"

	"leadline/server/internal/routing/vector"
)

const (
	// bitmapSize spans a tile, the first row or column of the next tile, and the margin on both sides.
	bitmapSize   = vector.TileSize + 1 + 2*vector.TileMargin
	rowWordCount = (bitmapSize + 63) / 64
	// edgeTolerance, in pixels, absorbs the rounding of stored vertices and of returned positions.
	edgeTolerance = 0.02
)

// bitmap holds one bit a pixel. Its origin is vector.TileMargin pixels north-west of the tile's.
type bitmap [bitmapSize][rowWordCount]uint64

func toBitmapPoint(v vector.Vertex) vector.Point {
	return v.Point().Add(vector.Point{X: vector.TileMargin, Y: vector.TileMargin})
}

// clampIndex converts value to an integer in 0..limit, rounding down.
func clampIndex(value float64, limit int) int { return max(0, min(int(value), limit)) }

// fillShape sets the pixels whose centre is inside shape. scratch must be clear, and is left clear.
func (b *bitmap) fillShape(shape *vector.Shape, scratch *bitmap) {
	for _, ring := range shape.Rings {
		previous := toBitmapPoint(ring[len(ring)-1])
		for _, vertex := range ring {
			current := toBitmapPoint(vertex)
			scratch.toggleCrossings(previous, current)
			previous = current
		}
	}
	low, high := toBitmapPoint(shape.Bound.Min), toBitmapPoint(shape.Bound.Max)
	firstWord, lastWord := clampIndex(low.X, bitmapSize)/64, clampIndex(high.X+1, bitmapSize)/64
	for y := clampIndex(low.Y, bitmapSize); y < clampIndex(high.Y+1, bitmapSize); y++ {
		// A prefix XOR turns the crossings into the runs between them.
		var carry uint64
		for index := firstWord; index <= lastWord; index++ {
			word := scratch[y][index]
			if word != 0 {
				scratch[y][index] = 0
				for shift := 1; shift < 64; shift *= 2 {
					word ^= word << shift
				}
			}
			word ^= carry
			b[y][index] |= word
			carry = -(word >> 63)
		}
	}
}

// toggleCrossings flips, in each row whose centre the edge crosses, the first pixel centre after the crossing.
func (b *bitmap) toggleCrossings(from, to vector.Point) {
	if from.Y > to.Y {
		from, to = to, from
	}
	slope := (to.X - from.X) / (to.Y - from.Y)
	for y, endY := clampIndex(from.Y+0.5, bitmapSize), clampIndex(to.Y+0.5, bitmapSize); y < endY; y++ {
		x := clampIndex(from.X+(float64(y)+0.5-from.Y)*slope+0.5, bitmapSize)
		b[y][x/64] ^= 1 << (x % 64)
	}
}

// drawOutline sets every pixel that an edge of shape touches.
func (b *bitmap) drawOutline(shape *vector.Shape) {
	for _, ring := range shape.Rings {
		previous := ring[len(ring)-1]
		for _, vertex := range ring {
			b.drawLine(previous, vertex)
			previous = vertex
		}
	}
}

// drawLine sets every pixel within edgeTolerance of the line.
func (b *bitmap) drawLine(fromVertex, toVertex vector.Vertex) {
	from, to := toBitmapPoint(fromVertex), toBitmapPoint(toVertex)
	if from.Y > to.Y {
		from, to = to, from
	}
	if from.X < -1 && to.X < -1 || from.X > bitmapSize && to.X > bitmapSize {
		return
	}
	slope := (to.X - from.X) / (to.Y - from.Y)
	endY := clampIndex(to.Y+edgeTolerance+1, bitmapSize)
	for y := clampIndex(from.Y-edgeTolerance, bitmapSize); y < endY; y++ {
		west, east := from.X, to.X
		if top := float64(y) - edgeTolerance; top > from.Y && to.Y > from.Y {
			west = from.X + (top-from.Y)*slope
		}
		if bottom := float64(y+1) + edgeTolerance; bottom < to.Y && to.Y > from.Y {
			east = from.X + (bottom-from.Y)*slope
		}
		if west > east {
			west, east = east, west
		}
		b.setRun(y, clampIndex(west-edgeTolerance, bitmapSize), clampIndex(east+edgeTolerance+1, bitmapSize))
	}
}

// setRun sets the pixels of row y from start up to but not including end.
func (b *bitmap) setRun(y, start, end int) {
	for start < end {
		count := min(end-start, 64-start%64)
		b[y][start/64] |= math.MaxUint64 >> (64 - count) << (start % 64)
		start += count
	}
}

// getBits returns the 64 pixels of row y from column x, which are tile coordinates.
func (b *bitmap) getBits(x, y int) uint64 {
	row, column := &b[y+vector.TileMargin], uint(x+vector.TileMargin)
	word := row[column/64] >> (column % 64)
	if column/64+1 < rowWordCount {
		word |= row[column/64+1] << (64 - column%64)
	}
	return word
}

// getNeighborhood returns word index of row y, with each pixel set whose 3 by 3 neighbourhood has a set pixel.
func (b *bitmap) getNeighborhood(y, index int) (word uint64) {
	for rowIndex := max(y-1, 0); rowIndex < min(y+2, bitmapSize); rowIndex++ {
		row := &b[rowIndex]
		word |= row[index] | row[index]<<1 | row[index]>>1
		if index > 0 {
			word |= row[index-1] >> 63
		}
		if index+1 < rowWordCount {
			word |= row[index+1] << 63
		}
	}
	return word
}
