// Package pmtiles writes and reads small PMTiles version 3 archives: those whose root directory lists every tile.
package pmtiles

import (
	"bytes"
	"cmp"
	"encoding/binary"
	"errors"
	"fmt"
	"maps"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
)

// Format says how the tiles of an archive are encoded.
type Format string

// The tile formats. Every MVT tile is compressed with gzip.
const (
	FormatMVT    Format = "mvt"
	FormatPNG    Format = "png"
	FormatBinary Format = "binary"
)

const (
	magic           = "PMTiles\x03"
	headerLength    = 127
	maxRootEnd      = 16384
	compressionNone = 1
	compressionGzip = 2
)

var tileTypes = map[Format]byte{FormatBinary: 0, FormatMVT: 1, FormatPNG: 2}

type header struct {
	Magic                                [8]byte
	RootOffset, RootLength               uint64
	MetadataOffset, MetadataLength       uint64
	LeafOffset, LeafLength               uint64
	DataOffset, DataLength               uint64
	TileCount, EntryCount, ContentCount  uint64
	IsClustered                          bool
	InternalCompression, TileCompression byte
	TileType, MinZoom, MaxZoom           byte
	Bounds                               [4]int32
	CenterZoom                           byte
	Center                               [2]int32
}

type entry struct {
	tileID, runLength, length, offset uint64
}

// getTileID returns the position of tile on the Hilbert curves of zooms 0 to tile.Z.
func getTileID(tile maptile.Tile) uint64 {
	id := (uint64(1)<<(2*tile.Z) - 1) / 3
	x, y := uint64(tile.X), uint64(tile.Y)
	for side := uint64(1) << tile.Z / 2; side > 0; side /= 2 {
		xBit, yBit := x&side, y&side
		id += side * (3*xBit ^ yBit)
		if yBit == 0 {
			if xBit != 0 {
				x, y = side-1-x, side-1-y
			}
			x, y = y, x
		}
	}
	return id
}

// Encode returns an archive of tiles, which must not be empty. Equal tiles are stored once.
func Encode(tiles map[maptile.Tile][]byte, format Format, bounds orb.Bound) ([]byte, error) {
	order := slices.SortedFunc(maps.Keys(tiles), func(a, b maptile.Tile) int { return cmp.Compare(getTileID(a), getTileID(b)) })
	var data []byte
	var entries []entry
	offsets := map[string]uint64{}
	for _, tile := range order {
		content, tileID := tiles[tile], getTileID(tile)
		offset, isStored := offsets[string(content)]
		if !isStored {
			offset = uint64(len(data))
			offsets[string(content)] = offset
			data = append(data, content...)
		}
		if last := len(entries) - 1; last >= 0 && entries[last].offset == offset && entries[last].tileID+entries[last].runLength == tileID {
			entries[last].runLength++
		} else {
			entries = append(entries, entry{tileID: tileID, runLength: 1, length: uint64(len(content)), offset: offset})
		}
	}
	directory, metadata := encodeDirectory(entries), []byte("{}")
	rootEnd := uint64(headerLength + len(directory))
	if rootEnd > maxRootEnd {
		return nil, fmt.Errorf("the directory of %d tiles exceeds %d bytes", len(tiles), maxRootEnd)
	}
	dataOffset := rootEnd + uint64(len(metadata))
	toE7 := func(degrees float64) int32 { return int32(math.Round(degrees * 1e7)) }
	head := header{
		Magic: [8]byte([]byte(magic)), RootOffset: headerLength, RootLength: uint64(len(directory)),
		MetadataOffset: rootEnd, MetadataLength: uint64(len(metadata)), LeafOffset: dataOffset,
		DataOffset: dataOffset, DataLength: uint64(len(data)),
		TileCount: uint64(len(tiles)), EntryCount: uint64(len(entries)), ContentCount: uint64(len(offsets)),
		IsClustered: true, InternalCompression: compressionNone, TileCompression: compressionNone, TileType: tileTypes[format],
		MinZoom: byte(order[0].Z), MaxZoom: byte(order[len(order)-1].Z), CenterZoom: byte(order[0].Z),
		Bounds: [4]int32{toE7(bounds.Left()), toE7(bounds.Bottom()), toE7(bounds.Right()), toE7(bounds.Top())},
		Center: [2]int32{toE7(bounds.Center().Lon()), toE7(bounds.Center().Lat())},
	}
	if format == FormatMVT {
		head.TileCompression = compressionGzip
	}
	encodedHeader, err := binary.Append(nil, binary.LittleEndian, head)
	return slices.Concat(encodedHeader, directory, metadata, data), err
}

func encodeDirectory(entries []entry) []byte {
	var tileIDs, runLengths, lengths, offsets []byte
	var previous entry
	for index, current := range entries {
		tileIDs = binary.AppendUvarint(tileIDs, current.tileID-previous.tileID)
		runLengths = binary.AppendUvarint(runLengths, current.runLength)
		lengths = binary.AppendUvarint(lengths, current.length)
		if index > 0 && current.offset == previous.offset+previous.length {
			offsets = append(offsets, 0)
		} else {
			offsets = binary.AppendUvarint(offsets, current.offset+1)
		}
		previous = current
	}
	return slices.Concat(binary.AppendUvarint(nil, uint64(len(entries))), tileIDs, runLengths, lengths, offsets)
}

// Archive is a decoded archive. It shares the memory of the content passed to Decode.
type Archive struct {
	entries []entry
	data    []byte
}

// Decode parses an archive that Encode wrote.
func Decode(content []byte) (*Archive, error) {
	var head header
	if _, err := binary.Decode(content, binary.LittleEndian, &head); err != nil || string(head.Magic[:]) != magic {
		return nil, errors.New("not a PMTiles version 3 archive")
	}
	if head.DataOffset < headerLength || head.DataOffset > uint64(len(content)) {
		return nil, errors.New("truncated PMTiles archive")
	}
	archive := &Archive{data: content[head.DataOffset:]}
	var err error
	archive.entries, err = decodeDirectory(bytes.NewReader(content[headerLength:head.DataOffset]), uint64(len(archive.data)))
	return archive, err
}

func decodeDirectory(directory *bytes.Reader, dataLength uint64) ([]entry, error) {
	errInvalid := errors.New("invalid PMTiles directory")
	count, err := binary.ReadUvarint(directory)
	if err != nil || count > uint64(directory.Len()) {
		return nil, errInvalid
	}
	values := make([]uint64, 4*count)
	for index := range values {
		if values[index], err = binary.ReadUvarint(directory); err != nil {
			return nil, errInvalid
		}
	}
	entries := make([]entry, count)
	var previous entry
	for index := range count {
		current := entry{tileID: previous.tileID + values[index], runLength: values[count+index], length: values[2*count+index]}
		current.offset = previous.offset + previous.length
		if offset := values[3*count+index]; offset > 0 {
			current.offset = offset - 1
		}
		if current.offset > dataLength || current.length > dataLength-current.offset {
			return nil, errInvalid
		}
		entries[index], previous = current, current
	}
	return entries, nil
}

// FindTile returns the content of tile, or nil. The caller must not change it.
func (a *Archive) FindTile(tile maptile.Tile) []byte {
	tileID := getTileID(tile)
	index, isExact := slices.BinarySearchFunc(a.entries, tileID, func(e entry, id uint64) int { return cmp.Compare(e.tileID, id) })
	if !isExact {
		index--
	}
	if index < 0 || tileID >= a.entries[index].tileID+a.entries[index].runLength {
		return nil
	}
	found := a.entries[index]
	return a.data[found.offset : found.offset+found.length : found.offset+found.length]
}

// GetSizeBytes returns the length of the tile data.
func (a *Archive) GetSizeBytes() int { return len(a.data) }
