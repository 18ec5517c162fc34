// Package raster turns a vector tile into the safe pixels for one boat, their connected components,
// and a graph for the route search.
package raster

import (
	"math"
	"math/bits"
	"sync"

	"leadline/server/internal/routing/vector"
)

// Pixel is a column and row in 0..vector.TileSize. Adjacent tiles share their border pixels.
type Pixel struct{ X, Y int16 }

// NewPixel returns the pixel that contains p, which is relative to the tile's origin.
func NewPixel(p vector.Point) Pixel { return Pixel{int16(p.X), int16(p.Y)} }

// Center returns the centre of the pixel, relative to the tile's origin.
func (p Pixel) Center() vector.Point {
	return vector.Point{X: float64(p.X) + 0.5, Y: float64(p.Y) + 0.5}
}

// Side is a border of a tile.
type Side int8

// The sides of a tile.
const (
	West Side = iota
	North
	East
	South
	// NoSide marks a portal in the interior of a tile.
	NoSide
)

// Opposite returns the side that the neighbouring tile shares with s.
func (s Side) Opposite() Side { return (s + 2) % 4 }

// GetNeighbor returns the tile beyond side s of id.
func (s Side) GetNeighbor(id vector.TileID) vector.TileID {
	return vector.TileID{X: id.X + [...]int{-1, 0, 1, 0}[s], Y: id.Y + [...]int{0, -1, 0, 1}[s]}
}

// GetPixel returns the pixel at offset along side s.
func (s Side) GetPixel(offset int16) Pixel {
	return [...]Pixel{{0, offset}, {offset, 0}, {vector.TileSize, offset}, {offset, vector.TileSize}}[s]
}

// Run is a sequence of safe pixels from Start up to but not including End.
type Run struct {
	Start, End int16
	Component  int32
}

// Overlaps reports whether two runs have an offset in common.
func (r Run) Overlaps(other Run) bool { return r.Start < other.End && other.Start < r.End }

// Tile is the safe water of one tile. It is immutable and safe for concurrent use.
type Tile struct {
	// Borders holds the runs along each side.
	Borders [4][]Run
	// GetGraph returns the search graph, which is built on first use.
	GetGraph func() *Graph

	runs      []Run
	rowStarts [vector.TileSize + 2]int32
	sizeBytes int
}

var (
	// Blocked is the shared tile without safe water.
	Blocked = buildTile(new(bitmap), standOffM)
	// open is the shared tile with nothing unsafe in it or in its margin.
	open = buildTile(newFullBitmap(), standOffM)
)

// NewTile rasterizes source, the geometry of tile id.
func NewTile(id vector.TileID, source *vector.Tile, limits vector.Limits) *Tile {
	if source.IsEntirelySafe(limits) {
		return open
	}
	safe := rasterize(source, limits)
	const lastWordMask = 1<<(bitmapSize%64) - 1
	var union, intersection uint64 = 0, math.MaxUint64
	for y := range safe {
		for _, word := range safe[y][:rowWordCount-1] {
			union, intersection = union|word, intersection&word
		}
		union, intersection = union|safe[y][rowWordCount-1]&lastWordMask, intersection&(safe[y][rowWordCount-1]|^uint64(lastWordMask))
	}
	switch {
	case union == 0:
		return Blocked
	case intersection == math.MaxUint64:
		return open
	}
	tile := buildTile(safe, vector.GetPixelSizeM(id.Origin().Y))
	tile.sizeBytes = averageTileSizeBytes
	return tile
}

// averageTileSizeBytes is the memory of a coastal tile with its graph.
const averageTileSizeBytes = 160 << 10

// GetSizeBytes estimates the memory that the tile occupies. It is 0 for a shared tile.
func (t *Tile) GetSizeBytes() int { return t.sizeBytes }

func newFullBitmap() *bitmap {
	full := new(bitmap)
	for y := range full {
		full.setRun(y, 0, bitmapSize)
	}
	return full
}

func buildTile(safe *bitmap, pixelSizeM float64) *Tile {
	tile := &Tile{GetGraph: sync.OnceValue(func() *Graph { return buildGraph(safe, pixelSizeM) })}
	tile.runs = make([]Run, 0, 2*vector.TileSize)
	for y := range vector.TileSize + 1 {
		tile.appendRuns(safe, y)
		tile.rowStarts[y+1] = int32(len(tile.runs))
	}
	tile.labelComponents()
	tile.Borders[North], tile.Borders[South] = tile.getRow(0), tile.getRow(vector.TileSize)
	tile.Borders[West], tile.Borders[East] = tile.findColumnRuns(0), tile.findColumnRuns(vector.TileSize)
	return tile
}

func (t *Tile) getRow(y int16) []Run { return t.runs[t.rowStarts[y]:t.rowStarts[y+1]] }

func (t *Tile) appendRuns(safe *bitmap, y int) {
	var carry uint64
	for x := 0; x <= vector.TileSize; x += 64 {
		word := safe.getBits(x, y)
		if x == vector.TileSize {
			word &= 1
		}
		for changes := word ^ (word<<1 | carry); changes != 0; changes &= changes - 1 {
			bit := bits.TrailingZeros64(changes)
			if word>>bit&1 == 1 {
				t.runs = append(t.runs, Run{Start: int16(x + bit), Component: int32(len(t.runs))})
			} else {
				t.runs[len(t.runs)-1].End = int16(x + bit)
			}
		}
		carry = word >> 63
	}
}

// labelComponents joins 4-connected runs, using Component as the parent index of a union-find forest.
func (t *Tile) labelComponents() {
	findRoot := func(index int32) int32 {
		for t.runs[index].Component != index {
			t.runs[index].Component = t.runs[t.runs[index].Component].Component
			index = t.runs[index].Component
		}
		return index
	}
	for y := 1; y <= vector.TileSize; y++ {
		upper, lower := t.rowStarts[y-1], t.rowStarts[y]
		for upper < t.rowStarts[y] && lower < t.rowStarts[y+1] {
			if t.runs[upper].Overlaps(t.runs[lower]) {
				a, b := findRoot(upper), findRoot(lower)
				t.runs[max(a, b)].Component = min(a, b)
			}
			if t.runs[upper].End < t.runs[lower].End {
				upper++
			} else {
				lower++
			}
		}
	}
	for index := range t.runs {
		t.runs[index].Component = findRoot(int32(index))
	}
}

func (t *Tile) findColumnRuns(x int16) []Run {
	var runs []Run
	for y := range int16(vector.TileSize + 1) {
		component, isSafe := t.GetComponent(Pixel{x, y})
		switch {
		case isSafe && len(runs) > 0 && runs[len(runs)-1].End == y:
			runs[len(runs)-1].End++
		case isSafe:
			runs = append(runs, Run{y, y + 1, component})
		}
	}
	return runs
}

// GetComponent returns the label of the body of water, within this tile, that contains pixel.
func (t *Tile) GetComponent(pixel Pixel) (component int32, isSafe bool) {
	for _, run := range t.getRow(pixel.Y) {
		if pixel.X < run.End {
			return run.Component, pixel.X >= run.Start
		}
	}
	return 0, false
}
