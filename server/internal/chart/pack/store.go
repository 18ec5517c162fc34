package pack

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"sync"
	"sync/atomic"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"leadline/server/internal/chart/cache"
	"leadline/server/internal/chart/pmtiles"
)

// Store gives access to the current pack under DATA_DIR. It is safe for concurrent use.
type Store struct {
	directory    packDirectory
	manifestPath string
	blocks       *cache.Cache[string, *pmtiles.Archive]
	empty        *Pack

	current     atomic.Pointer[Pack]
	reloadMutex sync.Mutex
}

// NewStore returns a store that keeps up to cacheBytes of blocks in memory. dataDirectory need not hold a pack.
func NewStore(dataDirectory string, cacheBytes int) *Store {
	directory := newPackDirectory(dataDirectory)
	store := &Store{
		directory: directory, manifestPath: directory.getManifestPath(),
		blocks: cache.New[string](cacheBytes, (*pmtiles.Archive).GetSizeBytes),
	}
	store.empty = &Pack{store: store}
	return store
}

// GetCurrent returns the pack that was committed last: the same pointer until it is replaced.
// Before the first import it returns a pack with an empty ID, no tiles and no files.
func (s *Store) GetCurrent() (*Pack, error) {
	info, err := os.Stat(s.manifestPath)
	if errors.Is(err, fs.ErrNotExist) {
		return s.empty, nil
	}
	if err != nil {
		return nil, err
	}
	if current := s.current.Load(); current.isFrom(info) {
		return current, nil
	}
	s.reloadMutex.Lock()
	defer s.reloadMutex.Unlock()
	if current := s.current.Load(); current.isFrom(info) {
		return current, nil
	}
	manifest, err := s.directory.readManifest()
	if err != nil {
		return nil, err
	}
	loaded := &Pack{Manifest: *manifest, store: s, manifestInfo: info, blockHashes: map[blockKey]string{}}
	for name, tileSet := range manifest.TileSets {
		for _, block := range tileSet.Blocks {
			root := maptile.New(uint32(block.X), uint32(block.Y), maptile.Zoom(block.Z))
			loaded.blockHashes[blockKey{tileSet: name, root: root}] = block.SHA256
		}
	}
	s.current.Store(loaded)
	return loaded, nil
}

// Pack is one immutable result of an import.
type Pack struct {
	Manifest
	store        *Store
	manifestInfo fs.FileInfo
	blockHashes  map[blockKey]string
}

type blockKey struct {
	tileSet string
	root    maptile.Tile
}

func (p *Pack) isFrom(info fs.FileInfo) bool {
	return p != nil && os.SameFile(p.manifestInfo, info) && p.manifestInfo.ModTime().Equal(info.ModTime())
}

// ReadTile returns the stored content of tile, or nil if there is none. The caller must not change it.
func (p *Pack) ReadTile(tileSet string, tile maptile.Tile) ([]byte, error) {
	root, isInRange := p.TileSets[tileSet].findRoot(tile)
	hash, isStored := p.blockHashes[blockKey{tileSet: tileSet, root: root}]
	if !isInRange || !isStored {
		return nil, nil
	}
	archive, err := p.store.blocks.Get(hash, func() (*pmtiles.Archive, error) {
		content, err := os.ReadFile(p.store.directory.getObjectPath(hash))
		if err != nil {
			return nil, err
		}
		return pmtiles.Decode(content)
	})
	if err != nil {
		return nil, fmt.Errorf("read block %s: %w", hash, err)
	}
	return archive.FindTile(tile), nil
}

// FindBlocks returns the blocks of tileSet that intersect bounds, at every zoom.
func (p *Pack) FindBlocks(tileSet string, bounds orb.Bound) []Block {
	var blocks []Block
	for _, block := range p.TileSets[tileSet].Blocks {
		if block.Bounds.ToBound().Intersects(bounds) {
			blocks = append(blocks, block)
		}
	}
	return blocks
}

// GetObjectPath returns the path of a block or file that the manifest lists.
func (p *Pack) GetObjectPath(object Object) string {
	return p.store.directory.getObjectPath(object.SHA256)
}

// OpenFile opens the file called name. The error wraps fs.ErrNotExist if the pack has no such file.
func (p *Pack) OpenFile(name string) (*os.File, error) {
	path, err := p.findFilePath(name)
	if err != nil {
		return nil, err
	}
	return os.Open(path)
}

// ReadFile returns the content of the file called name. The error wraps fs.ErrNotExist if the pack has no such file.
func (p *Pack) ReadFile(name string) ([]byte, error) {
	path, err := p.findFilePath(name)
	if err != nil {
		return nil, err
	}
	return os.ReadFile(path)
}

func (p *Pack) findFilePath(name string) (string, error) {
	object, isStored := p.Files[name]
	if !isStored {
		return "", fmt.Errorf("pack file %q: %w", name, fs.ErrNotExist)
	}
	return p.GetObjectPath(object), nil
}
