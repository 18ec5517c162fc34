package vector

import (
	"encoding/binary"
	"errors"
	"fmt"
	"math"
)

// A sheet is the stored unit: a format version, the offset and length (uint32) of each of its tiles, and the tiles.
// Identical tiles are stored once. A tile is a sequence of signed varints, with vertices as differences.
const (
	// SheetSize is the side of a sheet in tiles.
	SheetSize = 16

	sheetTileCount     = SheetSize * SheetSize
	sheetFormatVersion = 1
	sheetHeaderSize    = 1 + 8*sheetTileCount
)

var errCorruptSheet = errors.New("routing sheet is truncated or corrupt")

// SheetID is the column and row of a sheet.
type SheetID struct{ X, Y int }

// GetSheetID returns the sheet that holds the wrapped tile id.
func GetSheetID(id TileID) SheetID { return SheetID{id.X / SheetSize, id.Y / SheetSize} }

func getSheetIndex(id TileID) int { return id.Y&(SheetSize-1)*SheetSize + id.X&(SheetSize-1) }

func encodeSheet(encodedTiles *[sheetTileCount][]byte) []byte {
	sheet := make([]byte, sheetHeaderSize)
	sheet[0] = sheetFormatVersion
	offsets := map[string]int{}
	for index, encoded := range encodedTiles {
		offset, isStored := offsets[string(encoded)]
		if !isStored {
			offset, offsets[string(encoded)] = len(sheet), len(sheet)
			sheet = append(sheet, encoded...)
		}
		binary.LittleEndian.PutUint32(sheet[1+8*index:], uint32(offset))
		binary.LittleEndian.PutUint32(sheet[5+8*index:], uint32(len(encoded)))
	}
	return sheet
}

// DecodeTile reads the tile id from its sheet.
func DecodeTile(sheet []byte, id TileID) (*Tile, error) {
	if len(sheet) < sheetHeaderSize {
		return nil, errCorruptSheet
	}
	if sheet[0] != sheetFormatVersion {
		return nil, fmt.Errorf("routing sheet has format version %d, expected %d: import the charts again", sheet[0], sheetFormatVersion)
	}
	entry := sheet[1+8*getSheetIndex(id):]
	offset, length := int(binary.LittleEndian.Uint32(entry)), int(binary.LittleEndian.Uint32(entry[4:]))
	if offset+length > len(sheet) {
		return nil, errCorruptSheet
	}
	d := decoder{data: sheet[offset : offset+length]}
	tile := &Tile{}
	if length > 0 {
		tile = d.readTile()
	}
	if d.isCorrupt {
		return nil, errCorruptSheet
	}
	tile.pixelSizeM = GetPixelSizeM(id.Origin().Y)
	tile.buildIndex()
	return tile, nil
}

type encoder struct {
	data     []byte
	previous Vertex
}

func encodeTile(tile *Tile) []byte {
	var e encoder
	e.writeInt(len(tile.Layers))
	for _, layer := range tile.Layers {
		e.writeInt(layer.Scale)
		e.writeInt(len(layer.Shapes))
		for _, shape := range layer.Shapes {
			e.writeShape(shape)
		}
	}
	e.writeInt(len(tile.Seams))
	for _, seam := range tile.Seams {
		e.writeVertex(seam.From)
		e.writeVertex(seam.To)
		e.writeMeters(seam.DepthM)
	}
	return e.data
}

func (e *encoder) writeShape(shape Shape) {
	e.writeInt(int(shape.Kind))
	e.writeMeters(shape.DepthM)
	if span := shape.Span; span != nil {
		e.writeInt(len(span.Name))
		e.data = append(e.data, span.Name...)
		e.writeBool(span.IsCable)
		e.writeBool(span.IsOpening)
		e.writeMeters(span.ClearanceM)
		e.writeMeters(span.OpenClearanceM)
	}
	e.writeInt(len(shape.Rings))
	for _, ring := range shape.Rings {
		e.writeInt(len(ring))
		for _, vertex := range ring {
			e.writeVertex(vertex)
		}
	}
}

func (e *encoder) writeInt(value int) { e.data = binary.AppendVarint(e.data, int64(value)) }

func (e *encoder) writeMeters(value float64) { e.writeInt(int(math.Round(value * 1000))) }

func (e *encoder) writeBool(value bool) {
	if value {
		e.writeInt(1)
	} else {
		e.writeInt(0)
	}
}

func (e *encoder) writeVertex(v Vertex) {
	e.writeInt(int(v.X - e.previous.X))
	e.writeInt(int(v.Y - e.previous.Y))
	e.previous = v
}

// decoder reads zeros once isCorrupt is set.
type decoder struct {
	data      []byte
	previous  Vertex
	isCorrupt bool
}

func (d *decoder) readTile() *Tile {
	tile := &Tile{Layers: make([]Layer, d.readCount())}
	for layerIndex := range tile.Layers {
		layer := Layer{Scale: d.readInt(), Shapes: make([]Shape, d.readCount())}
		for index := range layer.Shapes {
			layer.Shapes[index] = d.readShape()
		}
		tile.Layers[layerIndex] = layer
	}
	tile.Seams = make([]Seam, d.readCount())
	for index := range tile.Seams {
		tile.Seams[index] = Seam{d.readVertex(), d.readVertex(), d.readMeters()}
	}
	return tile
}

func (d *decoder) readShape() Shape {
	shape := Shape{Kind: Kind(d.readInt()), DepthM: d.readMeters()}
	d.require(shape.Kind < kindCount)
	if shape.Kind == KindSpan {
		nameLength := d.readCount()
		shape.Span = &Span{Name: string(d.data[:nameLength])}
		d.data = d.data[nameLength:]
		shape.Span.IsCable, shape.Span.IsOpening = d.readInt() == 1, d.readInt() == 1
		shape.Span.ClearanceM, shape.Span.OpenClearanceM = d.readMeters(), d.readMeters()
	}
	shape.Rings = make([][]Vertex, d.readCount())
	for ringIndex := range shape.Rings {
		ring := make([]Vertex, d.readCount())
		d.require(len(ring) > 0)
		for index := range ring {
			ring[index] = d.readVertex()
		}
		shape.Rings[ringIndex] = ring
	}
	shape.Bound = getBound(shape.Rings...)
	return shape
}

func (d *decoder) require(isValid bool) bool {
	if !isValid {
		d.isCorrupt, d.data = true, nil
	}
	return isValid
}

func (d *decoder) readInt() int {
	value, size := binary.Varint(d.data)
	if d.require(size > 0) {
		d.data = d.data[size:]
	}
	return int(value)
}

// readCount reads a length, which cannot exceed the number of remaining bytes.
func (d *decoder) readCount() int {
	if count := d.readInt(); d.require(count >= 0 && count <= len(d.data)) {
		return count
	}
	return 0
}

func (d *decoder) readMeters() float64 { return float64(d.readInt()) / 1000 }

func (d *decoder) readVertex() Vertex {
	d.previous = Vertex{d.previous.X + int32(d.readInt()), d.previous.Y + int32(d.readInt())}
	return d.previous
}
