package vector

import (
	"context"
	"runtime"
	"slices"

	"github.com/paulmach/orb"
	"golang.org/x/sync/errgroup"
)

const (
	// rootTileCount is the side of the quadtree's root: the first power of two above WorldTileCount.
	rootTileCount = 16384
	worldUnits    = WorldSize * unitsPerPixel
	// seamOffsetM is the distance from an open edge at which its seams take their depth. It is below gapToleranceM,
	// so that the raster never bridges a gap that Trace reports.
	seamOffsetM = 0.42
)

// Source is one cell. Load may be called once for each sheet that Bounds reaches.
type Source struct {
	Bounds orb.Bound
	Load   func() (Layer, error)
}

// placement is a source moved by a multiple of the world's width, for the tiles on the other side of longitude 180.
type placement struct {
	load    func() (Layer, error)
	bound   Bound
	offsetX int32
}

// Compile cuts sources, ordered from the most detailed, into tiles. It calls write, concurrently,
// with each encoded sheet that has coverage.
func Compile(ctx context.Context, sources []Source, write func(SheetID, []byte) error) error {
	var placements []placement
	for _, source := range sources {
		for _, offsetX := range []int32{0, worldUnits, -worldUnits} {
			bound := getBound([]Vertex{newVertex(Project(source.Bounds.Min)), newVertex(Project(source.Bounds.Max))})
			bound.Min.X, bound.Max.X = bound.Min.X+offsetX, bound.Max.X+offsetX
			placements = append(placements, placement{source.Load, bound, offsetX})
		}
	}
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	subdivide(placements, TileID{}, rootTileCount, SheetSize, filterPlacements, func(corner TileID, placements []placement) {
		group.Go(func() error {
			if err := ctx.Err(); err != nil {
				return err
			}
			layers, err := loadLayers(placements, getClipBox(corner, SheetSize))
			if err != nil || len(layers) == 0 {
				return err
			}
			var encodedTiles [sheetTileCount][]byte
			subdivide(layers, corner, SheetSize, 1, clipLayers, func(id TileID, layers []Layer) {
				encodedTiles[getSheetIndex(id)] = encodeTile(buildTile(id, layers))
			})
			return write(GetSheetID(corner), encodeSheet(&encodedTiles))
		})
	})
	return group.Wait()
}

// subdivide visits each square of leafSize tiles, within the square of size tiles at corner, in which clip keeps an item.
func subdivide[T any](items []T, corner TileID, size, leafSize int, clip func([]T, Bound) []T, visit func(TileID, []T)) {
	if len(items) == 0 || corner.X >= WorldTileCount || corner.Y >= WorldTileCount {
		return
	}
	if size == leafSize {
		visit(corner, items)
		return
	}
	half := size / 2
	for quadrant := range 4 {
		child := TileID{corner.X + quadrant%2*half, corner.Y + quadrant/2*half}
		subdivide(clip(items, getClipBox(child, half)), child, half, leafSize, clip, visit)
	}
}

func filterPlacements(placements []placement, box Bound) []placement {
	return slices.DeleteFunc(slices.Clone(placements), func(p placement) bool { return !p.bound.intersects(box) })
}

func loadLayers(placements []placement, box Bound) ([]Layer, error) {
	layers := make([]Layer, len(placements))
	for index, p := range placements {
		layer, err := p.load()
		if err != nil {
			return nil, err
		}
		if p.offsetX != 0 {
			layer = layer.translate(Vertex{X: p.offsetX})
		}
		layers[index] = layer
	}
	return clipLayers(layers, box), nil
}

func getClipBox(corner TileID, size int) Bound {
	opposite := TileID{corner.X + size, corner.Y + size}
	// The raster includes the first row and column of the next tile, and draws edges with a tolerance.
	return Bound{newVertex(corner.Origin()), newVertex(opposite.Origin())}.grow((TileMargin + 2) * unitsPerPixel)
}

// translate returns a copy of the layer moved by offset, in which a full shape is a rectangle.
func (l Layer) translate(offset Vertex) Layer {
	move := func(v Vertex) Vertex { return Vertex{v.X + offset.X, v.Y + offset.Y} }
	moved := Layer{Scale: l.Scale, Shapes: slices.Clone(l.Shapes)}
	for index, shape := range l.Shapes {
		if shape.isFull {
			shape.Rings = [][]Vertex{shape.Bound.getCorners()}
		}
		rings := make([][]Vertex, len(shape.Rings))
		for ringIndex, ring := range shape.Rings {
			rings[ringIndex] = make([]Vertex, len(ring))
			for vertexIndex, vertex := range ring {
				rings[ringIndex][vertexIndex] = move(vertex)
			}
		}
		moved.Shapes[index].Rings, moved.Shapes[index].Bound = rings, getBound(rings...)
	}
	for _, e := range l.openEdges {
		moved.openEdges = append(moved.openEdges, edge{move(e[0]), move(e[1])})
	}
	return moved
}

func buildTile(id TileID, layers []Layer) *Tile {
	tile := &Tile{pixelSizeM: GetPixelSizeM(id.Origin().Y)}
	for _, layer := range layers {
		tile.Layers = append(tile.Layers, layer.translate(newVertex(id.Origin().Scale(-1))))
	}
	tile.sharePointHazards()
	for _, layer := range tile.Layers {
		for _, e := range layer.openEdges {
			tile.addSeams(e)
		}
	}
	return tile
}

// sharePointHazards copies each visible point hazard to the layers that its clearance circle reaches.
func (t *Tile) sharePointHazards() {
	if len(t.Layers) == 1 {
		return
	}
	for layerIndex, layer := range t.Layers {
		for _, shape := range layer.Shapes {
			center := shape.Bound.Min.Point().Interpolate(shape.Bound.Max.Point(), 0.5)
			if !shape.isPoint || shape.Kind != KindHazard || t.findOwner(center) != layerIndex {
				continue
			}
			shape.isPoint = false
			visitedIndexes := []int{-1, layerIndex}
			for _, vertex := range shape.Rings[0] {
				if ownerIndex := t.findOwner(vertex.Point()); !slices.Contains(visitedIndexes, ownerIndex) {
					t.Layers[ownerIndex].Shapes = append(t.Layers[ownerIndex].Shapes, shape)
					visitedIndexes = append(visitedIndexes, ownerIndex)
				}
			}
		}
	}
}

// findOwner returns the index of the first layer that covers p, or -1.
func (t *Tile) findOwner(p Point) int {
	return slices.IndexFunc(t.Layers, func(layer Layer) bool {
		for _, shape := range layer.Shapes {
			if shape.Kind != KindCoverage {
				break
			}
			if containsPoint(shape.Rings, p) {
				return true
			}
		}
		return false
	})
}

// addSeams records the depths on both sides of an open edge.
func (t *Tile) addSeams(e edge) {
	from, to, isInside := clipLine(e[0].Point(), e[1].Point(), getClipBox(TileID{}, 1).grow(-unitsPerPixel))
	if !isInside {
		return
	}
	normal := to.Sub(from).Normalize().Perpendicular().Scale(seamOffsetM / t.pixelSizeM)
	for _, offset := range []Point{normal, normal.Scale(-1)} {
		for _, stretch := range t.trace(from.Add(offset), to.Add(offset), false) {
			// A shorter stretch is a numeric gap at a corner between cells.
			if start, end := from.Interpolate(to, stretch.Start), from.Interpolate(to, stretch.End); start.DistanceTo(end) > normal.Length() {
				t.Seams = append(t.Seams, Seam{newVertex(start), newVertex(end), stretch.GetDepthM()})
			}
		}
	}
}
