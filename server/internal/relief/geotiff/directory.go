package geotiff

import (
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"math"
	"slices"
	"strings"
)

// TIFF and GeoTIFF tags.
const (
	tagImageWidth      = 256
	tagImageLength     = 257
	tagBitsPerSample   = 258
	tagCompression     = 259
	tagStripOffsets    = 273
	tagSamplesPerPixel = 277
	tagRowsPerStrip    = 278
	tagStripByteCounts = 279
	tagPlanarConfig    = 284
	tagPredictor       = 317
	tagTileWidth       = 322
	tagTileLength      = 323
	tagTileOffsets     = 324
	tagTileByteCounts  = 325
	tagSampleFormat    = 339
	tagPixelScale      = 33550
	tagTiepoint        = 33922
	tagGeoKeys         = 34735
	tagNoData          = 42113
)

// TIFF field types.
const (
	typeASCII  = 2
	typeShort  = 3
	typeLong   = 4
	typeDouble = 12
)

var fieldTypeSizes = map[uint16]int64{typeASCII: 1, typeShort: 2, typeLong: 4, typeDouble: 8}

// directory is the first image file directory of a TIFF file.
type directory struct {
	order   binary.ByteOrder
	numbers map[uint16][]float64
	texts   map[uint16]string
}

func readDirectory(file *io.SectionReader) (*directory, error) {
	header, err := readRange(file, 0, 8)
	if err != nil {
		return nil, err
	}
	d := &directory{numbers: map[uint16][]float64{}, texts: map[uint16]string{}}
	switch string(header[:4]) {
	case "II*\x00":
		d.order = binary.LittleEndian
	case "MM\x00*":
		d.order = binary.BigEndian
	default:
		return nil, errors.New("not a TIFF file, or a BigTIFF file, which is not supported")
	}
	offset := int64(d.order.Uint32(header[4:]))
	entryCount, err := readRange(file, offset, 2)
	if err != nil {
		return nil, err
	}
	const entrySize = 12
	entries, err := readRange(file, offset+2, entrySize*int64(d.order.Uint16(entryCount)))
	if err != nil {
		return nil, err
	}
	for entry := range slices.Chunk(entries, entrySize) {
		if err := d.readEntry(file, entry); err != nil {
			return nil, fmt.Errorf("read tag %d: %w", d.order.Uint16(entry), err)
		}
	}
	return d, nil
}

func (d *directory) readEntry(file *io.SectionReader, entry []byte) (err error) {
	tag, fieldType := d.order.Uint16(entry), d.order.Uint16(entry[2:])
	valueSize, isSupported := fieldTypeSizes[fieldType]
	if !isSupported {
		return nil
	}
	byteCount := valueSize * int64(d.order.Uint32(entry[4:]))
	content := entry[8 : 8+min(byteCount, 4)]
	if byteCount > 4 {
		if content, err = readRange(file, int64(d.order.Uint32(entry[8:])), byteCount); err != nil {
			return err
		}
	}
	if fieldType == typeASCII {
		d.texts[tag] = strings.TrimRight(string(content), "\x00")
		return nil
	}
	for value := range slices.Chunk(content, int(valueSize)) {
		switch fieldType {
		case typeShort:
			d.numbers[tag] = append(d.numbers[tag], float64(d.order.Uint16(value)))
		case typeLong:
			d.numbers[tag] = append(d.numbers[tag], float64(d.order.Uint32(value)))
		case typeDouble:
			d.numbers[tag] = append(d.numbers[tag], math.Float64frombits(d.order.Uint64(value)))
		}
	}
	return nil
}

func (d *directory) getInt(tag uint16, defaultValue int) int {
	if values := d.numbers[tag]; len(values) > 0 {
		return int(values[0])
	}
	return defaultValue
}

// getGeoKey returns the value of a GeoTIFF key that is stored inline, or 0.
func (d *directory) getGeoKey(key float64) int {
	for entry := range slices.Chunk(d.numbers[tagGeoKeys], 4) {
		if len(entry) == 4 && entry[0] == key && entry[1] == 0 {
			return int(entry[3])
		}
	}
	return 0
}

func readRange(file *io.SectionReader, offset, byteCount int64) ([]byte, error) {
	if offset < 0 || byteCount < 0 || byteCount > file.Size()-offset {
		return nil, fmt.Errorf("%d bytes at offset %d exceed the file size of %d bytes", byteCount, offset, file.Size())
	}
	content := make([]byte, byteCount)
	_, err := io.ReadFull(io.NewSectionReader(file, offset, byteCount), content)
	return content, err
}
