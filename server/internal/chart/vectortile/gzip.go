package vectortile

import (
	"bytes"
	"errors"
	"io"
	"sync"

	"github.com/klauspost/compress/gzip"
	"github.com/paulmach/orb/maptile"
)

var gzipWriters = sync.Pool{New: func() any { return gzip.NewWriter(nil) }}

// Compress returns content in gzip format.
func Compress(content []byte) ([]byte, error) {
	var compressed bytes.Buffer
	writer := gzipWriters.Get().(*gzip.Writer)
	defer gzipWriters.Put(writer)
	writer.Reset(&compressed)
	_, err := writer.Write(content)
	err = errors.Join(err, writer.Close())
	return compressed.Bytes(), err
}

// DecodeCompressed is Decode for a tile in gzip format.
func DecodeCompressed(tile maptile.Tile, compressed []byte) ([]Feature, error) {
	reader, err := gzip.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return nil, err
	}
	content, err := io.ReadAll(reader)
	if err != nil {
		return nil, err
	}
	return Decode(tile, content)
}
