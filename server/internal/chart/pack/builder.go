package pack

import (
	"bufio"
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"sync"

	"github.com/paulmach/orb/maptile"

	"leadline/server/internal/chart/pmtiles"
	"leadline/server/internal/chart/spool"
)

const stagingPrefix = "staging-"

// Builder collects the output of one import. It is safe for concurrent use. Nothing is served before Commit.
type Builder struct {
	directory        packDirectory
	stagingDirectory string

	mutex    sync.Mutex
	files    map[string]Object
	tileSets map[string]*TileSetWriter
}

// NewBuilder starts a pack below dataDirectory. The caller must call Close.
func NewBuilder(dataDirectory string) (*Builder, error) {
	directory := newPackDirectory(dataDirectory)
	if err := os.MkdirAll(directory.getObjectPath(""), 0o755); err != nil {
		return nil, err
	}
	stagingDirectory, err := os.MkdirTemp(string(directory), stagingPrefix)
	if err != nil {
		return nil, err
	}
	return &Builder{
		directory: directory, stagingDirectory: stagingDirectory,
		files: map[string]Object{}, tileSets: map[string]*TileSetWriter{},
	}, nil
}

// GetTemporaryDirectory returns a directory for intermediate files, which Close deletes.
func (b *Builder) GetTemporaryDirectory() string { return b.stagingDirectory }

// Close deletes everything that was not committed.
func (b *Builder) Close() error {
	var err error
	for _, writer := range b.tileSets {
		err = errors.Join(err, writer.tiles.Close())
	}
	return errors.Join(err, os.RemoveAll(b.stagingDirectory))
}

// AddFile stores content as the file called name.
func (b *Builder) AddFile(name string, content []byte) error {
	return b.StreamFile(name, writeBytes(content))
}

// StreamFile stores what write produces as the file called name.
func (b *Builder) StreamFile(name string, write func(io.Writer) error) error {
	object, err := b.stageObject(write)
	if err != nil {
		return fmt.Errorf("write pack file %q: %w", name, err)
	}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.files[name] = object
	return nil
}

func writeBytes(content []byte) func(io.Writer) error {
	return func(writer io.Writer) error {
		_, err := writer.Write(content)
		return err
	}
}

func (b *Builder) stageObject(write func(io.Writer) error) (Object, error) {
	file, err := os.CreateTemp(b.stagingDirectory, "object-")
	if err != nil {
		return Object{}, err
	}
	hash := sha256.New()
	buffer := bufio.NewWriter(io.MultiWriter(file, hash))
	err = errors.Join(write(buffer), buffer.Flush(), file.Chmod(0o644), file.Sync())
	sizeBytes, seekErr := file.Seek(0, io.SeekCurrent)
	if err := errors.Join(err, seekErr, file.Close()); err != nil {
		return Object{}, err
	}
	object := Object{SHA256: hex.EncodeToString(hash.Sum(nil)), SizeBytes: sizeBytes}
	return object, os.Rename(file.Name(), filepath.Join(b.stagingDirectory, object.SHA256))
}

// TileSetWriter receives the tiles of one tile set, in any order. It is safe for concurrent use.
type TileSetWriter struct {
	layout Layout
	tiles  *spool.Spool
}

// AddTileSet starts the tile set called name.
func (b *Builder) AddTileSet(name string, layout Layout) (*TileSetWriter, error) {
	tiles, err := spool.New(b.stagingDirectory)
	if err != nil {
		return nil, err
	}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.tileSets[name] = &TileSetWriter{layout: layout, tiles: tiles}
	return b.tileSets[name], nil
}

// AddTile stores content exactly as it will be served.
func (w *TileSetWriter) AddTile(tile maptile.Tile, content []byte) error {
	if _, isInRange := w.layout.findRoot(tile); !isInRange || !tile.Valid() || len(content) == 0 {
		return fmt.Errorf("tile %d/%d/%d is empty or outside the layout %+v", tile.Z, tile.X, tile.Y, w.layout)
	}
	return w.tiles.Append(tile, content)
}

func (b *Builder) stageTileSet(writer *TileSetWriter) (TileSet, error) {
	tilesByRoot := map[maptile.Tile][]maptile.Tile{}
	for _, tile := range writer.tiles.ListTiles() {
		root, _ := writer.layout.findRoot(tile)
		tilesByRoot[root] = append(tilesByRoot[root], tile)
	}
	roots := slices.SortedFunc(maps.Keys(tilesByRoot), func(a, b maptile.Tile) int {
		return cmp.Or(cmp.Compare(a.Z, b.Z), cmp.Compare(a.X, b.X), cmp.Compare(a.Y, b.Y))
	})
	tileSet := TileSet{Layout: writer.layout, Blocks: make([]Block, len(roots))}
	for index, root := range roots {
		var err error
		if tileSet.Blocks[index], err = b.stageBlock(writer, root, tilesByRoot[root]); err != nil {
			return TileSet{}, err
		}
	}
	return tileSet, nil
}

func (b *Builder) stageBlock(writer *TileSetWriter, root maptile.Tile, tiles []maptile.Tile) (Block, error) {
	block := Block{Z: int(root.Z), X: int(root.X), Y: int(root.Y), Bounds: NewBounds(root.Bound())}
	contents := make(map[maptile.Tile][]byte, len(tiles))
	for _, tile := range tiles {
		chunks, err := writer.tiles.ReadChunks(tile)
		if err != nil {
			return Block{}, err
		}
		contents[tile] = chunks[len(chunks)-1]
		block.MaxZoom = max(block.MaxZoom, int(tile.Z))
	}
	archive, err := pmtiles.Encode(contents, writer.layout.Format, root.Bound())
	if err != nil {
		return Block{}, err
	}
	block.Object, err = b.stageObject(writeBytes(archive))
	return block, err
}
