package geotiff

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"math"
	"slices"

	"golang.org/x/image/tiff/lzw"
)

// TIFF field values.
const (
	compressionNone     = 1
	compressionLZW      = 5
	compressionDeflate  = 8
	predictorNone       = 1
	predictorHorizontal = 2
	predictorFloat      = 3
	sampleFormatFloat   = 3
	planarSeparate      = 2

	sampleSize   = 4
	maxBandCount = 8
)

// layout describes how the first band is split into blocks: tiles, or strips as wide as the image.
type layout struct {
	order                   binary.ByteOrder
	width, height           int
	blockWidth, blockHeight int
	// stride is the number of samples per pixel within a block.
	stride                 int
	compression, predictor int
	offsets, byteCounts    []float64
}

func readLayout(d *directory) (layout, error) {
	l := layout{
		order: d.order, width: d.getInt(tagImageWidth, 0), height: d.getInt(tagImageLength, 0),
		stride:      d.getInt(tagSamplesPerPixel, 1),
		compression: d.getInt(tagCompression, compressionNone), predictor: d.getInt(tagPredictor, predictorNone),
		offsets:    slices.Concat(d.numbers[tagTileOffsets], d.numbers[tagStripOffsets]),
		byteCounts: slices.Concat(d.numbers[tagTileByteCounts], d.numbers[tagStripByteCounts]),
	}
	l.blockWidth = d.getInt(tagTileWidth, l.width)
	l.blockHeight = min(d.getInt(tagTileLength, d.getInt(tagRowsPerStrip, l.height)), l.height)
	if d.getInt(tagPlanarConfig, 1) == planarSeparate {
		l.stride = 1
	}
	switch {
	case d.getInt(tagSampleFormat, 1) != sampleFormatFloat || d.getInt(tagBitsPerSample, 1) != 8*sampleSize:
		return l, errors.New("samples are not Float32; convert them with gdal_translate -ot Float32")
	case l.width < 1 || l.height < 1 || l.width > MaxPixelCount/l.height:
		return l, fmt.Errorf("size %d x %d is not between 1 and %d pixels", l.width, l.height, MaxPixelCount)
	case l.blockWidth < 1 || l.blockHeight < 1 || l.stride < 1 || l.stride > maxBandCount || l.blockWidth > MaxPixelCount/l.blockHeight:
		return l, fmt.Errorf("invalid blocks of %d x %d pixels with %d bands", l.blockWidth, l.blockHeight, l.stride)
	case !slices.Contains([]int{compressionNone, compressionLZW, compressionDeflate}, l.compression):
		return l, fmt.Errorf("compression %d is not supported; use none, LZW or DEFLATE", l.compression)
	case l.predictor < predictorNone || l.predictor > predictorFloat:
		return l, fmt.Errorf("predictor %d is not supported", l.predictor)
	}
	return l, nil
}

// readSamples returns the first band, row-major.
func (l layout) readSamples(file *io.SectionReader) ([]float32, error) {
	samples := make([]float32, l.width*l.height)
	row := make([]byte, l.blockWidth*l.stride*sampleSize)
	blockIndex := 0
	for top := 0; top < l.height; top += l.blockHeight {
		for left := 0; left < l.width; left += l.blockWidth {
			block, err := l.openBlock(file, blockIndex)
			if err != nil {
				return nil, fmt.Errorf("open block %d: %w", blockIndex, err)
			}
			for y := top; y < min(top+l.blockHeight, l.height); y++ {
				if _, err := io.ReadFull(block, row); err != nil {
					return nil, fmt.Errorf("read block %d: %w", blockIndex, err)
				}
				l.decodeRow(row, samples[y*l.width+left:y*l.width+min(left+l.blockWidth, l.width)])
			}
			blockIndex++
		}
	}
	return samples, nil
}

func (l layout) openBlock(file *io.SectionReader, blockIndex int) (io.Reader, error) {
	if blockIndex >= min(len(l.offsets), len(l.byteCounts)) {
		return nil, errors.New("the directory does not list it")
	}
	content, err := readRange(file, int64(l.offsets[blockIndex]), int64(l.byteCounts[blockIndex]))
	if err != nil {
		return nil, err
	}
	switch l.compression {
	case compressionDeflate:
		return zlib.NewReader(bytes.NewReader(content))
	case compressionLZW:
		return lzw.NewReader(bytes.NewReader(content), lzw.MSB, 8), nil
	default:
		return bytes.NewReader(content), nil
	}
}

// decodeRow reverses the predictor, which modifies row, and fills samples.
func (l layout) decodeRow(row []byte, samples []float32) {
	if l.predictor == predictorFloat {
		// The row holds differences of bytes, grouped into planes from the most significant byte down.
		for index := l.stride; index < len(row); index++ {
			row[index] += row[index-l.stride]
		}
		planeSize := len(row) / sampleSize
		for column := range samples {
			var bits uint32
			for plane := range sampleSize {
				bits = bits<<8 | uint32(row[plane*planeSize+column*l.stride])
			}
			samples[column] = math.Float32frombits(bits)
		}
		return
	}
	var bits uint32
	for column := range samples {
		if l.predictor == predictorNone {
			bits = 0
		}
		bits += l.order.Uint32(row[column*l.stride*sampleSize:])
		samples[column] = math.Float32frombits(bits)
	}
}
