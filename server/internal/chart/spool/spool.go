// Package spool holds per-tile data in a temporary file, so that an import's memory does not grow with its output.
package spool

import (
	"errors"
	"maps"
	"os"
	"slices"
	"sync"

	"github.com/paulmach/orb/maptile"
)

// Spool is safe for concurrent use.
type Spool struct {
	file *os.File

	mutex     sync.Mutex
	sizeBytes int64
	extents   map[maptile.Tile][]extent
}

type extent struct {
	offset int64
	length int
}

// New creates a spool file in directory. The caller must call Close.
func New(directory string) (*Spool, error) {
	file, err := os.CreateTemp(directory, "spool-")
	if err != nil {
		return nil, err
	}
	return &Spool{file: file, extents: map[maptile.Tile][]extent{}}, nil
}

// Append adds one chunk to tile.
func (s *Spool) Append(tile maptile.Tile, chunk []byte) error {
	s.mutex.Lock()
	offset := s.sizeBytes
	s.sizeBytes += int64(len(chunk))
	s.extents[tile] = append(s.extents[tile], extent{offset: offset, length: len(chunk)})
	s.mutex.Unlock()
	_, err := s.file.WriteAt(chunk, offset)
	return err
}

// ListTiles returns the tiles that have chunks, in no particular order.
func (s *Spool) ListTiles() []maptile.Tile {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Collect(maps.Keys(s.extents))
}

// ReadChunks returns the chunks of tile in the order in which they were appended.
func (s *Spool) ReadChunks(tile maptile.Tile) ([][]byte, error) {
	s.mutex.Lock()
	extents := s.extents[tile]
	s.mutex.Unlock()
	chunks := make([][]byte, len(extents))
	for index, location := range extents {
		chunks[index] = make([]byte, location.length)
		if _, err := s.file.ReadAt(chunks[index], location.offset); err != nil {
			return nil, err
		}
	}
	return chunks, nil
}

// Close deletes the spool file.
func (s *Spool) Close() error {
	return errors.Join(s.file.Close(), os.Remove(s.file.Name()))
}
